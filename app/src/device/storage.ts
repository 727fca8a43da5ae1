import { Storage } from "expo-sqlite/kv-store";
import type { KeyValueStore } from "./key-value";

/** Outlives sign-out. What belongs to a member goes in `account.storage`. */
export const deviceStorage: KeyValueStore = {
  get: (key) => Storage.getItem(key),
  set: (key, value) => Storage.setItem(key, value),
  remove: (key) => Storage.removeItem(key),
  keys: () => Storage.getAllKeys(),
};
