import type { RawInput } from "@orbit/contract/client";
import type { Page, Route } from "@orbit/contract/route";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { type ItemOf, replyKey } from "./cached-replies";
import { type HeldPage, type HeldPages, isNear, type Place } from "./held-pages";
import { showFailure } from "./show-failure";
import { type ReadArguments, type ReadOptions, useRead } from "./use-route";

export interface Pages<Item> {
  /** Undefined until the first page has come from the cache or the server. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  loadMore(): void;
  refetch(): Promise<unknown>;
  /** Says where the member is in the list. Until it is called, a refresh reads every page held. */
  reportInView?(item: Item): void;
}

/** How many are under way. One pull can refresh several lists, and a failure is said once. */
let refreshes = 0;

/** An item's `id`, or else its `personId`. */
export function itemKey(item: unknown): string {
  const { id, personId } = item as { id?: string; personId?: string };
  return id ?? personId ?? JSON.stringify(item);
}

function withoutRepeats<Item>(pages: Page<Item>[] | undefined): {
  items: Item[] | undefined;
  pageOf: Map<string, number>;
} {
  const pageOf = new Map<string, number>();
  const items = pages?.flatMap((page, index) =>
    page.items.filter((item) => !pageOf.has(itemKey(item)) && pageOf.set(itemKey(item), index)),
  );
  return { items, pageOf };
}

/**
 * Reads a list. Ranks can change between pages, so an item that comes twice is shown once. A refresh
 * reads the first page and those around the one in view, and the others as they are scrolled to.
 */
export function usePages<R extends Route>(
  route: R,
  ...[input, options]: ReadArguments<R, ReadOptions>
): Pages<ItemOf<R>> {
  const { settings, call } = useRead(route, options);
  const { params, query } = (input ?? {}) as RawInput;
  const [inView, setInView] = useState<number>();
  const result = useInfiniteQuery({
    ...settings,
    queryKey: replyKey(route, "pages", input),
    async queryFn({ client, queryKey, signal, pageParam }): Promise<HeldPage<ItemOf<R>>> {
      const { index, cursor } = pageParam;
      const held = client.getQueryData<HeldPages<ItemOf<R>>>(queryKey)?.pages[index];
      if (held && index > 0 && !isNear(index, inView ?? index)) return { ...held, stale: true };
      return (await call({ params, query: { ...query, cursor }, signal })) as Page<ItemOf<R>>;
    },
    initialPageParam: { index: 0 } as Place,
    getNextPageParam: ({ nextCursor }, _pages, { index }) =>
      nextCursor === null ? null : { index: index + 1, cursor: nextCursor },
  });
  const { data, refetch } = result;
  const { items, pageOf } = useMemo(() => withoutRepeats(data?.pages), [data]);

  const staleInView = data?.pages.some(({ stale }, index) => stale && isNear(index, inView ?? 0));
  const due = staleInView && !result.error && result.fetchStatus === "idle";
  useEffect(() => {
    if (due) void refetch();
  }, [due, refetch]);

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
    async refetch(): Promise<void> {
      refreshes++;
      const { error, isRefetchError } = await refetch();
      refreshes--;
      // The list stays on screen, so nothing else would say that it is out of date.
      if (isRefetchError && refreshes === 0) showFailure(error);
    },
    reportInView(item): void {
      const index = pageOf.get(itemKey(item));
      if (index !== undefined) setInView(index);
    },
  };
}
