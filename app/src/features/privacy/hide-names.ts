import { type KeyValueStore, within } from "@/device/key-value";

/** Who each hide is about, by its id. The server never learns this. */
export function hideNames(storage: KeyValueStore): KeyValueStore {
  return within(storage, "hideName.");
}
