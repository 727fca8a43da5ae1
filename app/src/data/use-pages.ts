import type { RawInput } from "@orbit/contract/client";
import type { Page, Route } from "@orbit/contract/route";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { type ItemOf, replyKey } from "./cached-replies";
import { type ReadArguments, type ReadOptions, useRead } from "./use-route";

export interface Pages<Item> {
  /** Undefined until the first page has come from the cache or the server. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
}

/** An item's `id`, or else its `personId`. */
export function itemKey(item: unknown): string {
  const { id, personId } = item as { id?: string; personId?: string };
  return id ?? personId ?? JSON.stringify(item);
}

/** Reads a list. Ranks can change between pages, so an item that comes twice is shown once. */
export function usePages<R extends Route>(
  route: R,
  ...[input, options]: ReadArguments<R, ReadOptions>
): Pages<ItemOf<R>> {
  const { settings, call } = useRead(route, options);
  const { params, query } = (input ?? {}) as RawInput;
  const result = useInfiniteQuery({
    ...settings,
    queryKey: replyKey(route, "pages", input),
    queryFn: ({ signal, pageParam }) =>
      call({ params, query: { ...query, cursor: pageParam ?? undefined }, signal }) as Promise<
        Page<ItemOf<R>>
      >,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { data } = result;
  const items = useMemo(() => {
    const seen = new Set<string>();
    return data?.pages
      .flatMap((page) => page.items)
      .filter((item) => !seen.has(itemKey(item)) && seen.add(itemKey(item)));
  }, [data]);
  return {
    items,
    error: result.error,
    hasMore: result.hasNextPage,
    loadingMore: result.isFetchingNextPage,
    loadMore: () => {
      // A refresh that is under way finishes first, so that the next page follows on from it.
      void result
        .fetchNextPage({ cancelRefetch: false })
        .then(({ data: latest, isError, hasNextPage, fetchNextPage }) => {
          const onlyRefreshed = !isError && latest?.pages.length === data?.pages.length;
          if (onlyRefreshed && hasNextPage) void fetchNextPage({ cancelRefetch: false });
        });
    },
    refetch: result.refetch,
  };
}
