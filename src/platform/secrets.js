import * as SecureStore from 'expo-secure-store';

const KEY = 'sign-in';
// The timer runs, and syncs, while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** The one secret on the device: the text that holds the sign-in token. */
export const secrets = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
