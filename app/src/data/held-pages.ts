import type { Page } from "@orbit/contract/route";
import type { InfiniteData } from "@tanstack/react-query";

/** How much of a list outlasts its screen, in memory and on disk. */
export const KEPT_PAGES = 4;

export interface HeldPage<Item> extends Page<Item> {
  /** A refresh passed it over, so it must be read again before it is shown. */
  stale?: boolean;
}

export interface Place {
  index: number;
  cursor?: string;
}

export type HeldPages<Item = unknown> = InfiniteData<HeldPage<Item>, Place>;

export function isNear(index: number, inView: number): boolean {
  return Math.abs(index - inView) <= 1;
}

/** A list cut down to its top. Any other reply comes back as it is. */
export function topOf(reply: unknown): unknown {
  const { pages, pageParams } = (reply ?? {}) as Partial<HeldPages>;
  if (!pages || !pageParams) return reply;
  const end = pages.findIndex(({ stale }, index) => stale || index === KEPT_PAGES);
  return end < 0 ? reply : { pages: pages.slice(0, end), pageParams: pageParams.slice(0, end) };
}
