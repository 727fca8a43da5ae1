import type { KeyValueStore } from "../src/device/key-value.ts";

export function memoryStore(): KeyValueStore {
  const disk = new Map<string, string>();
  return {
    get: async (key) => disk.get(key) ?? null,
    set: async (key, value) => void disk.set(key, value),
    remove: async (key) => void disk.delete(key),
    keys: async () => [...disk.keys()],
  };
}
