import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../testing/startServer.js';

const NOW = Date.parse('2025-01-06T06:00:00Z');
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

async function athleteOn(t, grantedTier) {
  const server = await startServer(t, { now: () => NOW });
  const { token } = await server.register();
  await server.db.updateTable('users').set({ grantedTier }).execute();
  return {
    server,
    trial: (tier) => server.call('POST', '/billing/trial', { token, body: { tier } }),
    tier: async () => (await server.call('GET', '/me', { token })).body.tier,
  };
}

test("a trial lasts seven days by the server's clock, and is not given again", async (t) => {
  const { server, trial, tier } = await athleteOn(t, 'free');
  const { body } = await trial('pro');
  assert.deepEqual(body, { tier: 'pro', trialEndsAt: '2025-01-13T06:00:00.000Z', tierAfterTrial: 'free' });
  server.advance(WEEK_MS - 1);
  assert.equal(await tier(), 'pro');
  server.advance(1);
  assert.equal(await tier(), 'free');
  const second = await trial('plus');
  assert.deepEqual([second.status, second.body.error.code, await tier()], [409, 'trialUsed', 'free']);
});

test('two taps at once start one trial', async (t) => {
  const { trial } = await athleteOn(t, 'free');
  const answers = await Promise.all([trial('plus'), trial('pro')]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test('a Plus athlete cannot waste the trial on Plus, and is Plus again after trying Pro', async (t) => {
  const { server, trial, tier } = await athleteOn(t, 'plus');
  assert.equal((await trial('plus')).body.error.code, 'tierHeld');
  assert.equal((await trial('free')).status, 400);
  assert.equal((await trial('pro')).body.tier, 'pro');
  server.advance(WEEK_MS);
  assert.equal(await tier(), 'plus');
});

test('Pro granted during a Plus trial applies at once', async (t) => {
  const { server, trial, tier } = await athleteOn(t, 'free');
  await trial('plus');
  await server.db.updateTable('users').set({ grantedTier: 'pro' }).execute();
  assert.equal(await tier(), 'pro');
});
