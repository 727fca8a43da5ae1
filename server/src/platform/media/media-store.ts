/** Files by key. A key is made by the server and is safe as a file name. */
export interface MediaStore {
  /** Resolves once the bytes would survive a crash. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array | undefined>;
  /** Removing a missing key is no error. */
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
}

export function memoryMediaStore(): MediaStore {
  const files = new Map<string, Uint8Array>();
  return {
    put: async (key, bytes) => void files.set(key, bytes),
    get: async (key) => files.get(key),
    remove: async (key) => void files.delete(key),
    async *keys(): AsyncIterable<string> {
      yield* files.keys();
    },
  };
}
