import type { Pages } from "@/data/use-pages";

/** Several lists as one, newest first. It waits for all of them, so that rows do not jump in. */
export function mergePages<Item extends { createdAt: number }>(lists: Pages<Item>[]): Pages<Item> {
  const loaded = lists.every((list) => list.items);
  const items = lists.flatMap((list) => list.items ?? []);
  return {
    items: loaded ? items.sort((one, other) => other.createdAt - one.createdAt) : undefined,
    error: lists.find((list) => list.error)?.error ?? null,
    hasMore: loaded && lists.some((list) => list.hasMore),
    loadingMore: lists.some((list) => list.loadingMore),
    loadMore(): void {
      for (const list of lists) if (list.hasMore) list.loadMore();
    },
    refetch: () => Promise.all(lists.map((list) => list.refetch())),
    reportInView(item): void {
      for (const list of lists) list.reportInView?.(item);
    },
  };
}
