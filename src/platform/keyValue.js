import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text by key. One key's write is atomic; a write of several is not, on iOS. */
export const keyValue = {
  keys: () => AsyncStorage.getAllKeys(),

  /** The text under each key, or null. */
  async read(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },

  /** Takes [key, text] pairs; a null text removes the key. */
  async write(entries) {
    const kept = entries.filter(([, text]) => text !== null);
    const removed = entries.filter(([, text]) => text === null).map(([key]) => key);
    if (kept.length) await AsyncStorage.multiSet(kept);
    if (removed.length) await AsyncStorage.multiRemove(removed);
  },

  /** A phone never evicts an app's storage. */
  askToKeep() {},
};
