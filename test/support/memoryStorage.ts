const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

/** AsyncStorage as a Map, with the faults that a phone can have. */
export function createMemoryStorage(texts: Record<string, string> = {}) {
  const values = new Map(Object.entries(texts));
  const storage = {
    values,
    /** What each setMany was given. */
    writes: [] as Record<string, string>[],
    failNextWrite: false,
    failRemovals: false,
    failReads: false,

    async getAllKeys() {
      return [...values.keys()];
    },

    async getMany(keys: string[]) {
      const found = keys.map(key => [key, values.get(key) ?? null]);
      if (
        storage.failReads ||
        found.some(
          ([, text]) => Buffer.byteLength(text ?? '') > ANDROID_READ_LIMIT,
        )
      ) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return Object.fromEntries(found);
    },

    async setMany(entries: Record<string, string>) {
      if (storage.failNextWrite) {
        storage.failNextWrite = false;
        throw new Error('Database or disk is full');
      }
      storage.writes.push(entries);
      Object.entries(entries).forEach(([key, text]) => values.set(key, text));
    },

    async removeMany(keys: string[]) {
      if (storage.failRemovals) {
        throw new Error('Database is locked');
      }
      keys.forEach(key => values.delete(key));
    },
  };
  return storage;
}
