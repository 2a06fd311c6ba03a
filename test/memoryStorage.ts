import type { Storage } from '../src/services/Services';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  let capacity = Infinity;

  const getSize = () => [...values.values()].reduce((sum, value) => sum + value.length, 0);

  const storage: Storage = {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    removeItem: async (key) => void values.delete(key),
    setItem: async (key, value) => {
      const size = getSize() - (values.get(key)?.length ?? 0) + value.length;
      if (size > capacity) throw new Error(`storage size must be <= ${capacity}, got ${size}`);
      values.set(key, value);
    },
  };

  return { ...storage, values, markAsFull: () => void (capacity = getSize()) };
}
