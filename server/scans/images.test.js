import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aWorkout } from '../../core/testing/sampleRecords.js';
import { changeOf } from '../testing/seedAccount.js';
import { startServer } from '../testing/startServer.js';
import { storeImage } from './images.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a full account loses old photos that no workout uses, and never one that a workout does', async (context) => {
  const server = await startServer(context);
  const [athlete, other] = [await server.register(), await server.register()];
  const store = ({ userId }, day) =>
    storeImage(server.db, { userId, jpeg: Buffer.alloc(100), now: day * DAY_MS, allowedBytes: 200 });
  const statusOf = async (imageUrl, { token } = athlete) => (await server.call('GET', imageUrl, { token })).status;

  const [used, unused, theirs] = [await store(athlete, 0), await store(athlete, 0), await store(other, 0)];
  const changes = [changeOf('workout', aWorkout('fran', '2025-01-06', { imageUrl: used }))];
  await server.call('POST', '/sync', { token: athlete.token, body: { changes } });

  assert.equal(await store(athlete, 29), null, 'a phone may yet send a workout that uses it');
  const newest = await store(athlete, 31);
  assert.deepEqual(await Promise.all([used, unused, newest].map((url) => statusOf(url))), [200, 404, 200]);
  assert.equal(await statusOf(theirs, other), 200);
});
