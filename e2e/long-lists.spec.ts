import { writeFile } from "node:fs/promises";
import { accountRoutes } from "@orbit/contract/api/accounts";
import { createClient } from "@orbit/contract/client";
import type { Locator, Page } from "@playwright/test";
import { bubble, pair, say, threadIn } from "./support/chat-screen.ts";
import { button, cards, chooseFromMenu, namesOnGrid, openTab } from "./support/orbit.ts";
import { expect, test } from "./support/test.ts";

const PAGES = 8;
const PAGE_SIZE = 50;

/** A member of the demo who is connected to everyone else in it. */
async function hubOf(privateServer) {
  const graph = test.info().outputPath("graph.txt");
  const lines = Array.from({ length: PAGES * PAGE_SIZE }, (_, index) => `0 ${index + 1}`);
  await writeFile(graph, lines.join("\n"));
  const { server, people } = await privateServer({ command: "demo", args: ["--graph", graph] });
  const body = { email: "member0@example.com", password: "demo" };
  const { token, userId } = await createClient({ serverUrl: server.url })(accountRoutes.signIn, {
    body,
  });
  return people.withBrowser({ id: userId, token });
}

function requestsFor(page: Page, path: RegExp) {
  const urls: string[] = [];
  page.on("request", (request) => path.test(request.url()) && urls.push(request.url()));
  return urls;
}

/** Scrolls the list that holds `item`, which may since have left it, and says whether it was there already. */
async function scrollerOf(item: Locator) {
  const list = await item.evaluateHandle((element) => {
    let list = element;
    while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement!;
    return list;
  });
  return (top: number) =>
    list.evaluate((list, top) => {
      const before = list.scrollTop;
      list.scrollTop = top;
      return list.scrollTop === before;
    }, top);
}

test("a long grid keeps its place behind other screens, and refreshes only near it", async ({
  privateServer,
}) => {
  const page = await (await hubOf(privateServer)).open();
  const pages = requestsFor(page, /\/v1\/orbit\?cursor/);
  const scrollTo = await scrollerOf(cards(page).first());
  await expect
    .poll(async () => (await scrollTo(1e6)) && new Set(pages).size, {
      intervals: [100],
      timeout: 120_000,
    })
    .toBe(PAGES - 1);
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  const lastName = async () => (await namesOnGrid(page)).at(-1)!;
  await expect(async () => {
    await scrollTo(1e6);
    await expect(cards(page, await lastName())).toBeInViewport({ timeout: 1000 });
  }).toPass();
  const name = await lastName();
  const drawn = page.locator('[aria-label$=", Connected"]');
  // The list draws further ahead the faster it was scrolled, so no fixed count holds here.
  const drawnInFront = await drawn.count();

  await openTab(page, "Inbox");
  await expect(cards(page)).toHaveCount(0);
  await openTab(page, "Orbit");
  await expect(cards(page, name)).toBeInViewport();
  await cards(page, name).click();
  await expect(button(page, `More options for ${name}`)).toBeVisible();
  expect((await drawn.count()) - drawnInFront).toBeLessThan(PAGE_SIZE / 2);

  pages.length = 0;
  await chooseFromMenu(page, name, "Block");
  await button(page.getByRole("alertdialog").or(page.getByRole("dialog")), "Block").click();
  await expect(cards(page).first()).toBeVisible();
  await expect(cards(page, name)).toHaveCount(0);
  const refreshed = new Set(pages).size;
  expect(refreshed).toBeLessThanOrEqual(3);

  // A page that the refresh passed over is read when it is scrolled to.
  await scrollTo(0);
  await expect.poll(() => new Set(pages).size).toBeGreaterThan(refreshed);
});

test("a grid behind a linked screen draws a screenful, and fetches no more", async ({
  privateServer,
}) => {
  const page = await (await hubOf(privateServer)).open("/terms");
  const laterPages = requestsFor(page, /\/v1\/orbit\?cursor/);
  await page.goto("/settings");
  const drawn = page.locator('[aria-label$=", Connected"]');
  await expect(drawn).not.toHaveCount(0);
  await button(page, "Back").click({ trial: true });
  expect(await drawn.count()).toBeLessThan(PAGE_SIZE / 2);
  expect(laterPages).toEqual([]);
});

test("a thread stays where it is when older messages arrive above it", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  const texts = Array.from(
    { length: 3 * PAGE_SIZE },
    (_, index) => `${"A longer line. ".repeat(index % 7)}Number ${index}.`,
  );
  for (const text of texts) await say(ben, ana, text);
  const page = await ana.open(chat);
  const older = Promise.withResolvers<void>();
  await page.route(/\/messages\?.*cursor=/, (route) => older.promise.then(() => route.continue()));
  await expect(bubble(page, texts.at(-1)!)).toBeInViewport();
  const scrollTo = await scrollerOf(bubble(page, texts.at(-1)!));
  // Near the top, where the next page is asked for, but past the day's heading, which will move.
  await expect.poll(() => scrollTo(0)).toBe(true);
  await scrollTo(400);
  const watched = bubble(page, texts.at(6 - PAGE_SIZE)!);
  await expect(watched).toBeInViewport();
  await page.waitForTimeout(500);
  const before = await watched.boundingBox();

  older.resolve();
  await expect(threadIn(page).getByRole("progressbar")).toBeHidden();
  await page.waitForTimeout(500);
  expect(Math.abs((await watched.boundingBox())!.y - before!.y)).toBeLessThan(2);
  await scrollTo(0);
  await expect(bubble(page, texts[0]!)).toBeInViewport();
});
