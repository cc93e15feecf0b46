import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../config.js';
import { drawBoard, formWith } from '../scans/testing/drawBoard.js';
import { freshDatabase } from '../testing/freshDatabase.js';
import { callerOf, startServer } from '../testing/startServer.js';
import { standIns } from './command.js';
import { FIXED_ACCOUNT } from './fakeAuth.js';

const body = formWith(await drawBoard('Anything'));
const { token } = FIXED_ACCOUNT;

async function start(context, env, options) {
  const app = await standIns.run({
    config: readConfig({ ...env, PORT: '0' }),
    options: { 'scan-delay-ms': '0', ...options },
  });
  context.after(() => app.close());
  const call = callerOf(app.listeningOrigin);
  return { call, signedIn: await call('POST', '/auth/login', { body: { email: 'any', password: '' } }) };
}

test('any credentials sign in and any picture is the canned workout, apart from the real database', async (context) => {
  const real = await startServer(context);
  const { call, signedIn } = await start(context, real.env);
  assert.deepEqual(signedIn.body, FIXED_ACCOUNT);
  assert.equal((await call('POST', '/scans', { token, body })).body.workouts[0].blocks[0].capSec, 720);
  assert.equal((await real.call('GET', '/me', { token })).status, 401);
});

test('the canned scan can be set to fail', async (context) => {
  const database = await freshDatabase();
  const { call } = await start(context, database.env, { 'fail-scans': true });
  context.after(database.remove);
  assert.equal((await call('POST', '/scans', { token, body })).body.error.code, 'unreadable');
});

test('the stand-ins refuse to serve a network', () => {
  for (const env of [{ HOST: '0.0.0.0' }, { PUBLIC_URL: 'https://gym.example.com' }]) {
    assert.throws(() => standIns.run({ config: readConfig(env), options: {} }), /this computer only/);
  }
});
