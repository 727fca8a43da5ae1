import { accountRoutes, type Me, type Session } from "@orbit/contract/api/accounts";
import type { Client } from "@orbit/contract/client";
import type { ApiError } from "@orbit/contract/errors";
import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type KeyValueStore, wipe, within } from "../device/key-value.ts";
import { createApi } from "./api.ts";
import { keyOf, persistReplies, removeReplies } from "./query-cache.ts";
import { removeChats } from "./sync/replica.ts";

export interface Account extends Session {
  serverUrl: string;
  api: Client;
  /** Wiped by signing out, and kept when the server refuses the token. */
  storage: KeyValueStore;
}

export interface SessionState {
  /** False until what the device remembers has been read. */
  ready: boolean;
  serverUrl: string;
  /** Whose replies the cache holds: the member's id, or the server's address when signed out. */
  owner: string;
  api: Client;
  account: Account | null;
}

export interface SessionStore extends StoreApi<SessionState> {
  restore(): Promise<void>;
  /** Stops saving, and forgets what `restore` read. The device keeps everything. */
  close(): void;
  begin(session: Session): Promise<void>;
  /** Returns to Welcome after a refused token, keeping what the member wrote and has not sent. */
  expire(): Promise<void>;
  /** Returns to Welcome and wipes all that the device holds of the account. */
  end(account: Account): Promise<void>;
  /** Points a signed-out app at another server. */
  setServerUrl(serverUrl: string): Promise<void>;
}

export interface SessionDevice {
  storage: KeyValueStore;
  secrets: Omit<KeyValueStore, "keys">;
  defaultServerUrl: string;
  forgetPhotos(): Promise<void>;
}

export function createSessionStore(device: SessionDevice, queries: QueryClient): SessionStore {
  const store = createStore<SessionState>(() => ({
    ready: false,
    ...signedOut(device.defaultServerUrl),
  }));
  const accounts = within(device.storage, "accounts/");
  let stopPersisting = (): void => {};

  function signedOut(serverUrl: string): Omit<SessionState, "ready"> {
    return { serverUrl, owner: serverUrl, api: createApi({ serverUrl }), account: null };
  }

  function signedIn(serverUrl: string, { token, userId }: Session): Omit<SessionState, "ready"> {
    const api = createApi({ serverUrl, token, onRefusal: (error) => heed(token, error) });
    const storage = within(accounts, `${userId}/`);
    return { serverUrl, owner: userId, api, account: { token, userId, serverUrl, api, storage } };
  }

  function heed(token: string, { code }: ApiError): void {
    const { account, owner } = store.getState();
    if (account?.token !== token) return;
    if (code === "unauthorized") void expire();
    if (code === "suspended") {
      const queryKey = keyOf(owner, accountRoutes.me);
      queries.setQueriesData<Me>({ queryKey }, (me) => me && { ...me, status: "suspended" });
    }
  }

  async function enter(next: Omit<SessionState, "ready">): Promise<void> {
    const storage = next.account?.storage ?? within(device.storage, "guest/");
    const stop = await persistReplies(queries, next.owner, storage);
    stopPersisting();
    stopPersisting = stop;
    store.setState({ ready: true, ...next });
    queries.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== next.owner });
  }

  /** Removes what any account has seen, since the app may have been closed while signing out. */
  async function enterSignedOut(serverUrl: string): Promise<void> {
    await enter(signedOut(serverUrl));
    const userIds = new Set((await accounts.keys()).map((key) => key.split("/")[0]));
    const stores = Array.from(userIds, (userId) => within(accounts, `${userId}/`));
    await Promise.all([
      device.forgetPhotos(),
      ...stores.flatMap((storage) => [removeReplies(storage), removeChats(storage)]),
    ]);
  }

  async function expire(): Promise<void> {
    await device.secrets.remove("session");
    await enterSignedOut(store.getState().serverUrl);
  }

  return {
    ...store,
    expire,
    close(): void {
      stopPersisting();
      store.setState(store.getInitialState());
    },
    async restore(): Promise<void> {
      const serverUrl = (await device.storage.get("serverUrl")) ?? device.defaultServerUrl;
      const saved: (Session & { serverUrl: string }) | null = JSON.parse(
        (await device.secrets.get("session")) ?? "null",
      );
      // A token is only ever sent to the server that issued it.
      if (saved?.serverUrl === serverUrl) await enter(signedIn(serverUrl, saved));
      else await enterSignedOut(serverUrl);
    },
    async begin({ token, userId }: Session): Promise<void> {
      const { serverUrl } = store.getState();
      await device.secrets.set("session", JSON.stringify({ token, userId, serverUrl }));
      await enter(signedIn(serverUrl, { token, userId }));
    },
    async end({ storage }: Account): Promise<void> {
      // Before, in case the app is closed halfway, and after, for what was saved meanwhile.
      await wipe(storage).finally(expire);
      await wipe(storage);
    },
    async setServerUrl(serverUrl: string): Promise<void> {
      await device.storage.set("serverUrl", serverUrl);
      await enter(signedOut(serverUrl));
    },
  };
}
