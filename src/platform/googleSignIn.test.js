import { openAuthSessionAsync } from 'expo-web-browser';
import { askGoogle } from './googleSignIn';

jest.mock('expo-web-browser');

const ATTEMPT = {
  clientId: 'client',
  authorizationEndpoint: 'https://issuer.example/authorize',
  returnUrl: 'https://gym.example/auth/google/return',
  nonce: 'the-nonce',
  proof: 'the-proof',
};

const googleAnswers = (fragmentFor) =>
  openAuthSessionAsync.mockImplementation(async (url, endsAt) => ({
    type: 'success',
    url: `${endsAt}#${fragmentFor(new URL(url).searchParams.get('state'))}`,
  }));

test("a phone asks Google for an ID token by way of the server's page, and keeps the proof to itself", async () => {
  googleAnswers((state) => `state=${state}&id_token=signed`);
  expect(await askGoogle(ATTEMPT)).toEqual({ idToken: 'signed' });

  const [url, endsAt] = openAuthSessionAsync.mock.lastCall;
  expect(endsAt).toBe('workouttimerlog://google');
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
    client_id: 'client',
    redirect_uri: ATTEMPT.returnUrl,
    response_type: 'id_token',
    scope: 'openid email profile',
    prompt: 'select_account',
    nonce: 'the-nonce',
    state: expect.any(String),
  });
});

test('an answer to some other request is refused', async () => {
  googleAnswers(() => 'state=another&id_token=signed');
  expect(await askGoogle(ATTEMPT)).toEqual({ problem: 'googleRefused' });
});

test('closing the browser or saying no to Google is not an error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await askGoogle(ATTEMPT)).toEqual({ cancelled: true });
  googleAnswers((state) => `state=${state}&error=access_denied`);
  expect(await askGoogle(ATTEMPT)).toEqual({ cancelled: true });
});
