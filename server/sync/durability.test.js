import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aSession } from '../../core/testing/sampleRecords.js';
import { freshDatabase } from '../testing/freshDatabase.js';
import { changeOf, seedAccount } from '../testing/seedAccount.js';
import { serverProcess } from '../testing/serverProcess.js';
import { callerOf } from '../testing/startServer.js';

const BATCH = 20;

/** Returns a function that starts one more process on the same fresh database. */
async function oneDatabase(context) {
  const database = await freshDatabase();
  const started = [];
  context.after(async () => {
    await Promise.all(started.map((server) => server.kill()));
    await database.remove();
  });
  return async () => started[started.push(await serverProcess(database.env)) - 1];
}

async function sync(server, { token }, body) {
  const answer = await callerOf(server.url)('POST', '/sync', { token, body });
  assert.equal(answer.status, 200);
  return answer.body;
}

const batchOf = (name) =>
  Array.from({ length: BATCH }, (_, index) => changeOf('session', aSession(`${name}/${index}`)));

/** Follows a cursor until the pages end and `isLast()` held before the last one was asked for. */
async function pullIds(serverFor, athlete, isLast = () => true) {
  const ids = [];
  for (let cursor = null, turn = 0; ; turn++) {
    const last = isLast();
    const page = await sync(serverFor(turn), athlete, { cursor });
    assert.equal(page.reset, false);
    ids.push(...page.changes.filter(({ kind }) => kind === 'session').map(({ id }) => id));
    cursor = page.cursor;
    if (last && !page.more) return ids;
  }
}

test('a server killed during writes keeps all that it confirmed, and no half of a request', async (context) => {
  const start = await oneDatabase(context);
  const doomed = await start();
  const athlete = await seedAccount(doomed.url);
  const confirmed = [];

  async function writeUntilKilled(writer) {
    for (let turn = 0; ; turn++) {
      await sync(doomed, athlete, { changes: batchOf(`${writer}.${turn}`) });
      if (confirmed.push(`${writer}.${turn}`) === 25) doomed.kill();
    }
  }
  await Promise.allSettled([1, 2, 3, 4, 5, 6].map(writeUntilKilled));
  assert.ok(confirmed.length >= 25);

  const restarted = await start();
  const stored = new Map();
  for (const id of await pullIds(() => restarted, athlete))
    stored.set(id.split('/')[0], (stored.get(id.split('/')[0]) ?? 0) + 1);
  assert.deepEqual(
    confirmed.filter((name) => !stored.has(name)),
    [],
  );
  assert.deepEqual(new Set(stored.values()), new Set([BATCH]));
});

test('with two processes writing at once, a cursor misses no change and sees none twice', async (context) => {
  const start = await oneDatabase(context);
  const servers = [await start(), await start()];
  const athlete = await seedAccount(servers[0].url);
  const written = [];
  let finished = false;

  async function write(writer) {
    for (let turn = 0; turn < 10; turn++) {
      // Short and long requests, so that a later one could commit first.
      const changes = batchOf(`${writer}.${turn}`).slice(0, (writer + turn) % 2 ? 1 : BATCH);
      await sync(servers[writer % 2], athlete, { changes });
      written.push(...changes.map(({ id }) => id));
    }
  }
  const [seen] = await Promise.all([
    pullIds(
      (turn) => servers[turn % 2],
      athlete,
      () => finished,
    ),
    Promise.all([0, 1, 2, 3, 4, 5, 6, 7].map(write)).finally(() => (finished = true)),
  ]);
  assert.deepEqual(seen.sort(), written.sort());
});
