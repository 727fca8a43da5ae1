import type { KeyValueStore } from "./key-value";

/** A browser has no keychain: the site's own storage is the safest place it offers. */
export const secrets: Omit<KeyValueStore, "keys"> = {
  get: async (key) => localStorage.getItem(`orbit.${key}`),
  set: async (key, value) => localStorage.setItem(`orbit.${key}`, value),
  remove: async (key) => localStorage.removeItem(`orbit.${key}`),
};

/** Tells when another tab signs in or out. */
export function watchSecrets(listener: () => void): void {
  window.addEventListener("storage", ({ key }) => {
    if (key === null || key === "orbit.session") listener();
  });
}
