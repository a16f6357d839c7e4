import type { KeyValueBackend } from '@/storage/key-value-store';

export function createMemoryKeyValueBackend(): KeyValueBackend {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    setItem: async (key, value) => void values.set(key, value),
  };
}
