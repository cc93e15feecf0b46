import { askGoogle } from '@/platform/googleSignIn';
import { callApi } from '@/state';
import { authenticate } from './authentication';

export const serverOffersGoogle = () => async (dispatch) => {
  const answer = await dispatch(callApi({ method: 'GET', path: '/auth/google' }));
  return answer.ok && answer.data.configured;
};

/** Resolves as `callApi` does. */
export const signInWithGoogle = () => async (dispatch) => {
  const attempt = await dispatch(callApi({ method: 'POST', path: '/auth/google/start' }));
  if (!attempt.ok) return attempt;
  const { idToken, cancelled, problem } = await askGoogle(attempt.data);
  if (!idToken) return { ok: false, kind: cancelled ? 'cancelled' : 'refused', code: problem };
  return dispatch(authenticate('/auth/google', { idToken, proof: attempt.data.proof }));
};
