import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shareIdIn } from '../../core/boards/links.js';
import { startServer } from '../testing/startServer.js';

const WORKOUT = {
  title: 'Squats, then burpees',
  blocks: [
    { id: 'lift', order: 0, format: 'strength', rounds: 5, lines: [{ movement: 'back squat', reps: 5, pctLow: 75 }] },
    { id: 'metcon', order: 1, format: 'fortime', lines: [{ movement: 'burpee', reps: 100 }] },
  ],
};
const time = (scoreValue) => ({ blockId: 'metcon', scoreType: 'time', scoreValue, rx: true });

async function boardOfTwo(context, workout = WORKOUT, guestName = 'Guest') {
  const server = await startServer(context, { env: { PUBLIC_URL: 'https://gym.example' } });
  const [owner, guest] = [
    await server.register({ displayName: 'Owner' }),
    await server.register({ displayName: guestName }),
  ];
  const { body: link } = await server.call('POST', '/shares', { token: owner.token, body: { workout } });
  const path = `/shares/${link.shareId}`;
  const read = async () => (await server.call('GET', path)).body;
  const post = (athlete, body) => server.call('POST', `${path}/entries`, { token: athlete.token, body });
  const remove = (by, athlete, query = '') =>
    server.call('DELETE', `${path}/entries/${athlete.userId}${query}`, { token: by.token });
  return { server, owner, guest, link, path, read, post, remove };
}

test('a link shows a visitor the workout and nothing else of its owner', async (context) => {
  const secrets = { imageUrl: '/scans/secret', note: 'secret', sourceText: 'secret', maxes: ['secret'] };
  const { link, read, owner } = await boardOfTwo(context, { ...WORKOUT, ...secrets });
  assert.equal(link.url, `https://gym.example/s/${link.shareId}`);
  assert.equal(shareIdIn(link.url), link.shareId);
  const board = await read();
  assert.deepEqual(board.workoutSnapshot, WORKOUT);
  assert.ok(!JSON.stringify(board).includes('secret') && !JSON.stringify(board).includes(owner.email));
});

test('an importer appears before scoring, and a new post replaces the last', async (context) => {
  const { server, guest, path, read, post } = await boardOfTwo(context);
  await server.call('POST', `${path}/members`, { token: guest.token });
  assert.deepEqual((await read()).members.map((member) => member.displayName).sort(), ['Guest', 'Owner']);
  await post(guest, time(600));
  await post(guest, { scoreType: 'time', scoreValue: 510, rx: true });
  await post(guest, { scoreType: 'load', scoreValue: 90, rx: true });
  assert.deepEqual((await read()).entries.map((entry) => `${entry.blockId} ${entry.scoreValue}`).sort(), [
    'lift 90',
    'metcon 510',
  ]);
});

test('who posted comes from the token, whatever the body says', async (context) => {
  const { owner, guest, read, post } = await boardOfTwo(context);
  await post(guest, { ...time(510), userId: owner.userId, displayName: 'Owner' });
  assert.deepEqual(
    (await read()).entries.map(({ userId, displayName }) => [userId, displayName]),
    [[guest.userId, 'Guest']],
  );
});

test('the owner removes anyone, an athlete only themselves', async (context) => {
  const { owner, guest, read, post, remove } = await boardOfTwo(context);
  await Promise.all([post(owner, time(500)), post(guest, time(510))]);
  assert.equal((await remove(guest, owner)).status, 403);
  assert.equal((await read()).entries.length, 2);

  await remove(guest, guest, '?blockId=metcon');
  assert.deepEqual([(await read()).entries.length, (await read()).members.length], [1, 2]);
  await post(guest, time(510));
  await remove(owner, guest);
  assert.deepEqual([(await read()).entries.length, (await read()).members.length], [1, 1]);
});

test('the signed-out can only read, and bad posts are refused by cause', async (context) => {
  const { server, guest, path, post } = await boardOfTwo(context);
  for (const [method, to] of [
    ['POST', '/shares'],
    ['POST', `${path}/members`],
    ['POST', `${path}/entries`],
    ['DELETE', `${path}/entries/${guest.userId}`],
  ])
    assert.equal((await server.call(method, to)).status, 401, to);
  assert.equal((await server.call('GET', '/shares/nothing-here')).body.error.code, 'noSuchBoard');
  assert.equal((await post(guest, { ...time(510), blockId: 'lift' })).body.error.code, 'noSuchBlock');
  assert.equal((await post(guest, time(-1))).status, 400);
});

test('deleting an account takes its entries off every board, and its own boards with it', async (context) => {
  const { server, owner, guest, path, read, post } = await boardOfTwo(context);
  await post(guest, time(510));
  await server.call('DELETE', '/me', { token: guest.token });
  assert.deepEqual([(await read()).entries, (await read()).members.length], [[], 1]);
  await server.call('DELETE', '/me', { token: owner.token });
  assert.equal((await server.call('GET', path)).status, 404);
});

test('markup in a name or a title comes back as the same text, labelled as JSON', async (context) => {
  const markup = `<img src=x onerror="alert(1)">'); --`;
  const { server, guest, path, post } = await boardOfTwo(context, { ...WORKOUT, title: markup }, markup);
  await post(guest, time(510));
  const { headers, body } = await server.call('GET', path);
  assert.deepEqual([body.workoutSnapshot.title, body.entries[0].displayName], [markup, markup]);
  assert.match(headers.get('content-type'), /^application\/json/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});

test('a signed-in reader of a board is limited by account, not by the gym’s address', async (context) => {
  const { server, guest, path } = await boardOfTwo(context);
  const limitFor = async (token) => (await server.call('GET', path, { token })).headers.get('x-ratelimit-limit');
  assert.deepEqual(
    [await limitFor(guest.token), await limitFor(), await limitFor('expired')],
    ['3000', '1200', '1200'],
  );
});
