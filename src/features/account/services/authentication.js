import { callApi, signedIn } from '@/state';

/** Posts credentials to one of the `/auth` calls and, if they are accepted, opens the account on this device. */
export const authenticate = (path, body) => async (dispatch) => {
  const answer = await dispatch(callApi({ method: 'POST', path, body }));
  if (answer.ok) await dispatch(signedIn(answer.data));
  return answer;
};
