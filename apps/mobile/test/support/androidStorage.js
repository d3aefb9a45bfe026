/** AsyncStorage with Android's limits: it reads no value over 2 MB, and holds 6 MB in all. */
export function androidStorage() {
  const values = new Map();
  const sizeOf = (key, value) => (value === undefined ? 0 : 2 * key.length + value.length);
  const storage = {
    values,
    usedBytes: 0,
    roomBytes: 6 * 2 ** 20,
    async getItem(key) {
      if (values.get(key)?.length > 2 * 2 ** 20) throw new Error('Row too big to fit into CursorWindow');
      return values.get(key) ?? null;
    },
    async multiSet(pairs) {
      const growth = pairs.reduce(
        (sum, [key, value]) => sum + sizeOf(key, value) - sizeOf(key, values.get(key)),
        0,
      );
      if (growth > 0 && storage.usedBytes + growth > storage.roomBytes)
        throw new Error('database or disk is full');
      storage.usedBytes += growth;
      for (const [key, value] of pairs) values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        storage.usedBytes -= sizeOf(key, values.get(key));
        values.delete(key);
      }
    },
    getAllKeys: async () => [...values.keys()],
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
  };
  return storage;
}
