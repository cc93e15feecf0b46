import { i18n } from '@/shared/copy';
import { callApi, eraseAccount, notify, signedIn } from '@/state';

/** Posts credentials to one of the `/auth` calls and, if they are accepted, opens the account on this device. */
export const authenticate = (path, body) => async (dispatch) => {
  const answer = await dispatch(callApi({ method: 'POST', path, body }));
  if (answer.ok) await dispatch(signedIn(answer.data));
  return answer;
};

/** The device's copy goes only once the server's has, so a failed call loses nothing. */
export const deleteAccount = () => async (dispatch) => {
  const answer = await dispatch(callApi({ method: 'DELETE', path: '/me' }));
  if (answer.ok) {
    await dispatch(eraseAccount());
    dispatch(notify({ message: i18n.t('account.settings.deleted') }));
  }
  return answer;
};
