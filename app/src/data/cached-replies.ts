import type { CallArguments, RawInput } from "@orbit/contract/client";
import type { Page, Reply, Route } from "@orbit/contract/route";
import type { QueryKey } from "@tanstack/react-query";
import type { HeldPages } from "./held-pages";
import { keyOf, readAgain } from "./query-cache";
import { queryClient, session } from "./session";

export type ItemOf<R extends Route> = Reply<R> extends Page<infer Item> ? Item : never;

export function replyKey(route: Route, shape: "one" | "pages", input: unknown): QueryKey {
  const { params = {}, query = {} } = (input ?? {}) as RawInput;
  return keyOf(session.getState().owner, route, shape, { params, query });
}

/** Fetches again whatever is on screen from these routes, and marks the rest of them stale. */
export async function invalidate(...routes: Route[]): Promise<void> {
  const { owner } = session.getState();
  await Promise.all(routes.map((route) => readAgain(queryClient, keyOf(owner, route))));
}

/** What the device holds of a list, without a fetch. */
export function heldItems<R extends Route>(route: R, ...[input]: CallArguments<R>): ItemOf<R>[] {
  const held = queryClient.getQueryData<HeldPages<ItemOf<R>>>(replyKey(route, "pages", input));
  return held?.pages.flatMap((page) => page.items) ?? [];
}

/** Changes what `useRoute` shows, without a fetch. */
export function updateReply<R extends Route>(
  route: R,
  update: (reply: Reply<R>) => Reply<R>,
  ...[input]: CallArguments<R>
): void {
  queryClient.setQueryData<unknown>(replyKey(route, "one", input), (reply: unknown) =>
    reply === undefined ? undefined : update(reply as Reply<R>),
  );
}
