import { configureStore } from '@reduxjs/toolkit';
import { profileSchema } from '@core/records/profile';

const profile = profileSchema.parse({ onboarded: true });
export const createAppStore = () => configureStore({ reducer: { started: () => true } });
export const startApp = () => () => {};
export const useAccount = () => ({ status: 'signedIn', userId: 'me' });
export const useProfile = () => profile;
export const useNotice = () => null;
export const dismissNotice = () => ({ type: 'notices/dismissed' });
