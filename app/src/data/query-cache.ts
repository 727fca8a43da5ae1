import { orbitRoutes } from "@orbit/contract/api/orbit";
import { profileRoutes } from "@orbit/contract/api/profiles";
import type { Route } from "@orbit/contract/route";
import { DAY } from "@orbit/contract/time";
import {
  type DehydratedState,
  dehydrate,
  hydrate,
  type Query,
  QueryCache,
  QueryClient,
  type QueryKey,
} from "@tanstack/react-query";
import type { KeyValueStore } from "../device/key-value.ts";
import { isTransient } from "./api.ts";
import { topOf } from "./held-pages.ts";

const KEEP_MS = 14 * DAY;
export const SAVED_REPLIES = 200;
const SAVE_DELAY_MS = 250;
/** Raise its number when a reply's shape changes, so that no screen is given the old one. */
const STORAGE_KEY = "replies/2";

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({
      // No event says that a contact or a friend's friend has gone, but their refused profile does.
      onError(error, { queryKey: [owner, path] }): void {
        if (path === profileRoutes.person.path && !isTransient(error))
          void readAgain(queryClient, keyOf(String(owner), orbitRoutes.list));
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: KEEP_MS,
        retry: (failures, error) => failures < 2 && isTransient(error),
      },
      mutations: { networkMode: "always" },
      hydrate: { queries: { gcTime: KEEP_MS } },
    },
  });
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "observerRemoved" || query.getObserversCount() > 0) return;
    const data = topOf(query.state.data);
    if (data !== query.state.data) query.setState({ data });
  });
  return queryClient;
}

/** Every key starts with its owner, so one account's replies can never be shown to another. */
export function keyOf(owner: string, route: Route, ...rest: unknown[]): QueryKey {
  return [owner, route.path, ...rest];
}

/** Fetches again what is on screen under this key, and marks the rest stale. */
export async function readAgain(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // TanStack Query lets a first load finish instead of restarting it, and its reply may predate the change.
  const firstLoads = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: "fetching",
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** A reply is kept through a failed refresh, but not once the server has refused it. */
function worthKeeping({ state, meta }: Query): boolean {
  return (
    meta?.persist !== false &&
    state.data !== undefined &&
    state.dataUpdatedAt > Date.now() - KEEP_MS &&
    (!state.error || isTransient(state.error))
  );
}

function shownThenNewest(one: Query, other: Query): number {
  return (
    Number(other.isActive()) - Number(one.isActive()) ||
    other.state.dataUpdatedAt - one.state.dataUpdatedAt
  );
}

/** Bounded, since it is written after each change and read before the first screen. */
function snapshot(queryClient: QueryClient, owner: string): DehydratedState {
  const worthy = queryClient
    .getQueryCache()
    .findAll({ queryKey: [owner], predicate: worthKeeping });
  const kept = new Set(worthy.sort(shownThenNewest).slice(0, SAVED_REPLIES));
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: (query) => kept.has(query),
    serializeData: topOf,
  });
  const settled = { status: "success", fetchStatus: "idle", error: null } as const;
  return {
    mutations: [],
    queries: queries.map((query) => ({ ...query, state: { ...query.state, ...settled } })),
  };
}

export function removeReplies(storage: KeyValueStore): Promise<void> {
  return storage.remove(STORAGE_KEY);
}

/** Loads an owner's saved replies, and keeps saving them until the returned function is called. */
export async function persistReplies(
  queryClient: QueryClient,
  owner: string,
  storage: KeyValueStore,
): Promise<() => void> {
  // A cache that cannot be read or written costs only a fetch.
  const ignore = (): void => {};
  await storage
    .get(STORAGE_KEY)
    .then((saved) => saved && hydrate(queryClient, JSON.parse(saved)))
    .catch(ignore);

  let timer: ReturnType<typeof setTimeout> | undefined;
  function save(): void {
    timer = undefined;
    storage.set(STORAGE_KEY, JSON.stringify(snapshot(queryClient, owner))).catch(ignore);
  }
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === "updated" || type === "removed") timer ??= setTimeout(save, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
