import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { generateKeyPair } from 'jose';
import { startLocalIssuer } from '../../testing/localIssuer.js';
import { startServer } from '../../testing/startServer.js';

async function startWithGoogle(t) {
  const issuer = await startLocalIssuer();
  t.after(issuer.stop);
  const server = await startServer(t, { env: issuer.env });
  const begin = async () => (await server.call('POST', '/auth/google/start')).body;
  const post = (idToken, proof) => server.call('POST', '/auth/google', { body: { idToken, proof } });
  async function signIn(claims, key) {
    const { nonce, proof } = await begin();
    return post(await issuer.idToken({ nonce, ...claims }, key), proof);
  }
  return { issuer, server, begin, post, signIn };
}

test('with no client ID, the server says so and refuses the calls', async (t) => {
  const server = await startServer(t);
  assert.deepEqual((await server.call('GET', '/auth/google')).body, { configured: false });
  assert.equal((await server.call('POST', '/auth/google/start')).status, 404);
  assert.equal((await server.call('POST', '/auth/google', { body: { idToken: 'a', proof: 'b' } })).status, 404);
});

test('the first Google sign-in makes an account, which later ones find even under a new email', async (t) => {
  const { server, issuer, signIn } = await startWithGoogle(t);
  const { body: first } = await signIn();
  const { body: me } = await server.call('GET', '/me', first);
  assert.deepEqual([me.displayName, me.email, me.hasPassword], ['Google Athlete', 'athlete@example.com', false]);

  const { body: later } = await signIn({ email: 'moved@example.com', iss: new URL(issuer.env.GOOGLE_ISSUER).host });
  assert.equal(later.userId, first.userId);
  const byPassword = await server.call('POST', '/auth/login', { body: { email: me.email, password: 'anything' } });
  assert.equal(byPassword.status, 401);
});

test('a token that fails any one check signs nobody in', async (t) => {
  const { server, begin, post, signIn } = await startWithGoogle(t);
  const { privateKey: otherKey } = await generateKeyPair('RS256');
  const answers = {
    signature: await signIn({}, otherKey),
    audience: await signIn({ aud: 'another-app' }),
    issuer: await signIn({ iss: 'https://issuer.example' }),
    expired: await signIn({ exp: Date.now() / 1000 - 120 }),
    noExpiry: await signIn({ exp: undefined }),
    otherNonce: await signIn({ nonce: (await begin()).nonce }),
    noNonce: await signIn({ nonce: undefined }),
    unverifiedEmail: await signIn({ email_verified: false }),
    notAToken: await post('not.a.token', (await begin()).proof),
  };
  for (const [fault, { status }] of Object.entries(answers)) assert.equal(status, 401, fault);
  assert.deepEqual(await server.db.selectFrom('users').select('id').execute(), []);
});

test('a token works once, with its proof, for ten minutes', async (t) => {
  const { server, issuer, begin, post } = await startWithGoogle(t);
  const [attempt, slow] = [await begin(), await begin()];
  const idToken = await issuer.idToken({ nonce: attempt.nonce });
  assert.equal((await post(idToken, attempt.nonce)).status, 401);
  assert.equal((await post(idToken, attempt.proof)).status, 200);
  assert.equal((await post(idToken, attempt.proof)).status, 401);

  server.advance(10 * 60_000);
  assert.equal((await post(await issuer.idToken({ nonce: slow.nonce }), slow.proof)).status, 401);
});

test('a Google account is not handed the password account that has its email', async (t) => {
  const { server, signIn } = await startWithGoogle(t);
  await server.register({ email: 'athlete@example.com' });
  const { status, body } = await signIn({ email: 'Athlete@example.com' });
  assert.deepEqual([status, body.error.code], [409, 'usePassword']);
});

test('when Google is down the athlete is told so', async (t) => {
  const { server, issuer } = await startWithGoogle(t);
  await issuer.stop();
  const { status, body } = await server.call('POST', '/auth/google/start');
  assert.deepEqual([status, body.error.code], [502, 'googleDown']);
});

test("the return page passes Google's answer on to the phone app", async (t) => {
  const { server, begin } = await startWithGoogle(t);
  const { body: page } = await server.call('GET', new URL((await begin()).returnUrl).pathname);
  const { body: script } = await server.call('GET', /<script src="(.+?)"/.exec(page)[1]);
  const link = { href: /<a href="(.+?)"/.exec(page)[1] };
  const location = { hash: '#state=s&id_token=t', replace: t.mock.fn() };
  runInNewContext(script, { location, document: { querySelector: () => link } });
  assert.equal(location.replace.mock.calls[0].arguments[0], 'workouttimerlog://google#state=s&id_token=t');
});
