import * as SecureStore from "expo-secure-store";
import { type KeyValueStore, within } from "./key-value";
import { deviceStorage } from "./storage";

// Readable when a notification wakes a locked phone, and never copied to another by a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** An iPhone's keychain outlives the app, so a secret counts only if this installation stored it. */
const stored = within(deviceStorage, "hasSecret/");

export const secrets: Omit<KeyValueStore, "keys"> = {
  async get(key: string): Promise<string | null> {
    if (await stored.get(key)) return SecureStore.getItemAsync(key, options);
    await secrets.remove(key);
    return null;
  },

  async set(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, options);
    await stored.set(key, "yes");
  },

  remove: (key) => SecureStore.deleteItemAsync(key, options),
};

/** A phone runs one copy of the app, so nothing else changes its secrets. */
export function watchSecrets(_listener: () => void): void {}
