const KEY = 'workout-timer-log.sign-in';

// A browser has no keychain. The server's content security policy keeps other scripts away from this.
export const secrets = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
