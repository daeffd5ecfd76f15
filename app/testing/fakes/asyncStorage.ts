import storageLimit from '../../plugins/storageLimit.json';

const ROW_LIMIT = 2 * 1024 * 1024;
const sizeOf = (text: string) => Buffer.byteLength(text);

/** AsyncStorage with Android's limits: a row over 2 MB cannot be read back, and the total is what our plugin sets. */
export const storage = {
  rows: new Map<string, string>(),
  totalLimit: 0,
  reset() {
    storage.rows.clear();
    storage.totalLimit = storageLimit.megabytes * 1024 * 1024;
  },
  used: () => [...storage.rows].reduce((sum, [key, value]) => sum + sizeOf(key) + sizeOf(value), 0),

  getAllKeys: async () => [...storage.rows.keys()],
  multiGet: async (keys: string[]) =>
    keys.map((key) => {
      const value = storage.rows.get(key) ?? null;
      if (value && sizeOf(value) > ROW_LIMIT) throw new Error('Row too big to fit into CursorWindow');
      return [key, value];
    }),
  async multiSet(entries: [string, string][]) {
    const growth = entries.reduce((sum, [key, value]) => sum + sizeOf(value) - sizeOf(storage.rows.get(key) ?? ''), 0);
    if (storage.used() + growth > storage.totalLimit) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    for (const [key, value] of entries) storage.rows.set(key, value);
  },
  async multiRemove(keys: string[]) {
    for (const key of keys) storage.rows.delete(key);
  },
};
