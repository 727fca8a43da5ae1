import { createStore, del, get, keys, set } from "idb-keyval";
import type { KeyValueStore } from "./key-value";

const database = createStore("orbit", "values");

export const deviceStorage: KeyValueStore = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  set: (key, value) => set(key, value, database),
  remove: (key) => del(key, database),
  keys: () => keys<string>(database),
};
