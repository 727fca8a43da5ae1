import { QueryObserver } from "@tanstack/react-query";
import { expect, test } from "vitest";
import { KEPT_PAGES } from "./held-pages.ts";
import { createQueryClient, persistReplies, SAVED_REPLIES } from "./query-cache.ts";

const listKey = ["ana", "/orbit"];

function listOf(length: number, staleAt?: number) {
  const pageParams = Array.from({ length }, (_, index) => ({ index }));
  const pages = pageParams.map(({ index }) => ({
    items: [index],
    nextCursor: `${index + 1}`,
    stale: index === staleAt,
  }));
  return { pages, pageParams };
}

/** What the next launch finds of all that `use` put in the cache. */
async function afterRelaunch(use: (queries: ReturnType<typeof createQueryClient>) => void) {
  const saved = Promise.withResolvers<string>();
  const storage = {
    get: async (): Promise<string | null> => null,
    set: async (_key: string, value: string) => saved.resolve(value),
    remove: async () => {},
    keys: async () => [],
  };
  const [before, after] = [createQueryClient(), createQueryClient()];
  const stop = await persistReplies(before, "ana", storage);
  use(before);
  (await persistReplies(after, "ana", { ...storage, get: () => saved.promise }))();
  stop();
  return after;
}

test.each([
  ["a short list whole", listOf(2), 2],
  ["the top of a long list", listOf(60), KEPT_PAGES],
  ["no page that a refresh passed over", listOf(60, 1), 1],
])("the device keeps %s", async (_, list, kept) => {
  const queries = await afterRelaunch((before) => before.setQueryData(listKey, list));
  expect(queries.getQueryData(listKey)).toEqual(listOf(kept));
});

test("the device keeps the replies on screen, and the newest of the rest", async () => {
  const queries = await afterRelaunch((before) => {
    for (let index = 0; index <= SAVED_REPLIES; index++)
      before.setQueryData(["ana", index], index, { updatedAt: Date.now() - 1e6 + index * 1000 });
    new QueryObserver(before, { queryKey: ["ana", 0], staleTime: Infinity }).subscribe(() => {});
  });
  expect(queries.getQueryCache().getAll()).toHaveLength(SAVED_REPLIES);
  expect([0, 1, 2].map((index) => queries.getQueryData(["ana", index]))).toEqual([0, undefined, 2]);
});

test("a long list is cut to its top when the last screen that shows it closes", () => {
  const queries = createQueryClient();
  queries.setQueryData(listKey, listOf(60));
  const show = () =>
    new QueryObserver(queries, { queryKey: listKey, staleTime: Infinity }).subscribe(() => {});
  const [closeOne, closeOther] = [show(), show()];
  closeOne();
  expect(queries.getQueryData(listKey)).toEqual(listOf(60));
  closeOther();
  expect(queries.getQueryData(listKey)).toEqual(listOf(KEPT_PAGES));
});
