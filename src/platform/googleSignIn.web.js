import { maybeCompleteAuthSession } from 'expo-web-browser';
import { requestIdToken } from './googleRequest';

export function askGoogle(attempt) {
  const signInPage = `${window.location.origin}/sign-in`;
  return requestIdToken(attempt, { redirectUri: signInPage, endsAt: signInPage });
}

/** Google's pop-up lands on a second copy of Sign-in, which hands the answer to the first. */
export function passAnswerToOpener() {
  if (window.location.hash.includes('state=')) maybeCompleteAuthSession();
}
