import * as SecureStore from "expo-secure-store";
import type { KeyValueStore } from "./key-value";

// Readable when a notification wakes a locked phone, and never copied to another by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Omit<KeyValueStore, "keys"> = {
  get: (key) => SecureStore.getItemAsync(key, options),
  set: (key, value) => SecureStore.setItemAsync(key, value, options),
  remove: (key) => SecureStore.deleteItemAsync(key, options),
};

/** A phone runs one copy of the app, so nothing else changes its secrets. */
export function watchSecrets(_listener: () => void): void {}
