/** A store of strings. A write is on disk once its promise resolves. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** In no particular order. */
  keys(): Promise<string[]>;
}

/** The part of a store under one prefix, as a store of its own. */
export function within(store: KeyValueStore, prefix: string): KeyValueStore {
  return {
    get: (key) => store.get(prefix + key),
    set: (key, value) => store.set(prefix + key, value),
    remove: (key) => store.remove(prefix + key),
    keys: async () =>
      (await store.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export async function wipe(store: KeyValueStore): Promise<void> {
  await Promise.all((await store.keys()).map((key) => store.remove(key)));
}
