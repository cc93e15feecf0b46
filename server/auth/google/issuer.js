import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../../errors.js';

const TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SEC = 30;

export const googleRefused = () => new ApiError(401, 'googleRefused', 'Google did not sign you in. Try again.');
const googleDown = () => new ApiError(502, 'googleDown', 'The server could not reach Google. Try again.');

// These mean that the keys could not be fetched. Any other JOSE error is the token's fault.
const KEY_FETCH_FAILURES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

async function discover(issuer) {
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const { authorization_endpoint: authorizationEndpoint, jwks_uri: keysUrl } = await response.json();
  // jose fetches the keys again as Google rotates them.
  return { authorizationEndpoint, keys: createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: TIMEOUT_MS }) };
}

/** Google as an OpenID issuer. Nothing is fetched until somebody signs in, and a failed fetch is tried again. */
export function connectIssuer({ clientId, issuer }) {
  let discovered;
  const discovery = () =>
    (discovered ??= discover(issuer).catch(() => {
      discovered = null;
      throw googleDown();
    }));

  /** The claims of an ID token whose signature, issuer, audience and expiry all hold at `now`. */
  async function claimsOf(idToken, now) {
    const { keys } = await discovery();
    try {
      const { payload } = await jwtVerify(idToken, keys, {
        algorithms: ['RS256'],
        // Google writes its name with or without the scheme.
        issuer: [issuer, new URL(issuer).host],
        audience: clientId,
        requiredClaims: ['exp', 'sub', 'nonce', 'email'],
        currentDate: new Date(now),
        clockTolerance: CLOCK_TOLERANCE_SEC,
      });
      return payload;
    } catch (error) {
      const tokenAtFault = error instanceof errors.JOSEError && !KEY_FETCH_FAILURES.includes(error.code);
      throw tokenAtFault ? googleRefused() : googleDown();
    }
  }

  return { claimsOf, authorizationEndpoint: async () => (await discovery()).authorizationEndpoint };
}
