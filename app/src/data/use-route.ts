import { accountRoutes, type Me } from "@orbit/contract/api/accounts";
import { type ServerConfig, serviceRoutes } from "@orbit/contract/api/service";
import type { CallArguments, CallInput } from "@orbit/contract/client";
import type { Reply, Route } from "@orbit/contract/route";
import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { breathe } from "@/device/breathe";
import { replyKey } from "./cached-replies";
import { useSession } from "./use-session";

export interface ReadOptions {
  enabled?: boolean;
  /** How long a reply counts as fresh. By default each mount shows the cache and fetches again. */
  staleTime?: number;
  refetchInterval?: number;
  /** Keeps the last input's reply on screen while the next one loads, as in a search. */
  keepPrevious?: boolean;
  /** False keeps the reply off the device's disk. */
  persist?: boolean;
}

export type ReadArguments<R extends Route, Options> =
  object extends CallInput<R>
    ? [input?: CallInput<R>, options?: Options]
    : [input: CallInput<R>, options?: Options];

interface Read<R extends Route> {
  settings: Omit<ReadOptions, "keepPrevious" | "persist"> & {
    meta: { persist: boolean };
    placeholderData: typeof keepPreviousData | undefined;
  };
  call(input: object): Promise<Reply<R>>;
}

/** What `useRoute` and `usePages` have in common. */
export function useRead<R extends Route>(
  route: R,
  { enabled = true, keepPrevious, persist = true, ...timing }: ReadOptions = {},
): Read<R> {
  const { api, account } = useSession();
  return {
    settings: {
      ...timing,
      enabled: enabled && (route.access === "public" || account !== null),
      meta: { persist },
      placeholderData: keepPrevious ? keepPreviousData : undefined,
    },
    async call(input): Promise<Reply<R>> {
      // Starting a request takes a while, and what the screen already has should not wait for it.
      await breathe();
      return api(route, ...([input] as CallArguments<R>));
    },
  };
}

/** Reads a route: the cached reply at once, then the server's. */
export function useRoute<R extends Route>(
  route: R,
  ...[input, options]: ReadArguments<R, ReadOptions>
): UseQueryResult<Reply<R>> {
  const { settings, call } = useRead(route, options);
  return useQuery<unknown>({
    ...settings,
    queryKey: replyKey(route, "one", input),
    queryFn: ({ signal }) => call({ ...input, signal }),
  }) as UseQueryResult<Reply<R>>;
}

export function useConfig(): UseQueryResult<ServerConfig> {
  return useRoute(serviceRoutes.config);
}

export function useMe(): UseQueryResult<Me> {
  return useRoute(accountRoutes.me);
}
