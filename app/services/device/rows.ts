import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RowStore } from './types';

export const rows: RowStore = {
  async read(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },
  async write(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  // A phone runs one copy of the app, so nothing else writes.
  watch: () => () => undefined,
};
