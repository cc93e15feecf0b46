import Fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

const CLIENT_ID = 'gym.apps.googleusercontent.com';
const KEY_ID = 'local';
const PERSON = { sub: '1001', email: 'athlete@example.com', email_verified: true, name: 'Google Athlete' };

/** Stands for Google on loopback: discovery, keys, a consent page, and ID tokens with real signatures. */
export async function startLocalIssuer() {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const app = Fastify({ forceCloseConnections: true });

  const idToken = (claims, key = privateKey) =>
    new SignJWT({ iss: app.listeningOrigin, aud: CLIENT_ID, exp: Date.now() / 1000 + 3600, ...PERSON, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
      .sign(key);

  app.get('/.well-known/openid-configuration', async () => ({
    authorization_endpoint: `${app.listeningOrigin}/authorize`,
    jwks_uri: `${app.listeningOrigin}/keys`,
  }));
  app.get('/keys', async () => ({ keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID, alg: 'RS256' }] }));
  app.get('/authorize', async ({ query }, reply) => {
    const wellFormed = query.response_type === 'id_token' && query.scope.includes('openid') && query.nonce;
    if (!wellFormed) return reply.code(400).send('invalid_request');
    const target = new URL(query.redirect_uri);
    const token = await idToken({ aud: query.client_id, nonce: query.nonce });
    target.hash = new URLSearchParams({ state: query.state, id_token: token });
    return reply.type('text/html').send(`<a href="${target}">Allow</a>`);
  });

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { idToken, env: { GOOGLE_CLIENT_ID: CLIENT_ID, GOOGLE_ISSUER: url }, stop: () => app.close() };
}
