import type {KeyValueStorage} from '../../app/device/systemServices';

export function createFakeStorage(rows = new Map<string, string>()): KeyValueStorage {
  return {
    getItem: async key => rows.get(key) ?? null,
    async setItem(key, value) {
      rows.set(key, value);
    },
    async removeItem(key) {
      rows.delete(key);
    },
    getAllKeys: async () => [...rows.keys()],
    getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
  };
}
