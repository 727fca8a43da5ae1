import { useStore } from "zustand";
import { syncOf } from "./live";
import type { Chats } from "./sync/chats";
import type { Sync } from "./sync/sync";
import { useAccount } from "./use-session";

export function useSync(): Sync {
  return syncOf(useAccount());
}

/** Part of the device's copy of the chats. `select` must not build a new object. */
export function useChats<Part>(select: (chats: Chats) => Part): Part {
  return useStore(useSync().replica.store, select);
}
