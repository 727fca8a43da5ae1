import { gzipSync } from "node:zlib";
import { accountRoutes } from "@orbit/contract/api/accounts";
import type { Page } from "@playwright/test";
import { expect, screenshot, shareContacts, test } from "./support/test.ts";

const SCRIPT_BUDGET_BYTES = 700_000;

const shownPhotos = (page: Page) => page.locator('img[src^="blob:"]');

test("the first load's script is within its budget", async ({ page, request }) => {
  const scripts: string[] = [];
  page.on("request", (sent) => sent.resourceType() === "script" && scripts.push(sent.url()));
  await page.goto("/");
  await expect(page.getByRole("heading").first()).toBeVisible();

  let bytes = 0;
  for (const url of scripts) bytes += gzipSync(await (await request.get(url)).body()).length;
  expect(scripts).not.toEqual([]);
  expect(bytes).toBeLessThanOrEqual(SCRIPT_BUDGET_BYTES);
});

test("after a reload with no network, the orbit and its photos are still there", async ({
  people,
}) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await shareContacts(ana, ben);
  const page = await ana.open("/", { serviceWorkers: "allow" });
  await expect(shownPhotos(page)).toHaveCount(1);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await expect.poll(() => savedOn(page)).toContain("Ben");

  await page.context().setOffline(true);
  // Chromium 150 forgets to report the emulated state to a page that a service worker loads.
  await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
  await page.reload();

  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
  await expect(page.getByText(/Ben/)).toBeVisible();
  await expect(shownPhotos(page)).toHaveCount(1);
  await screenshot(page, "offline-reload");
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
  });
  expect(cached.filter((url) => url.includes("/v1/"))).toEqual([]);
});

test("a sign-out in one tab reaches the other, and leaves no replies behind", async ({
  people,
}) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await shareContacts(ana, ben);
  const first = await ana.open();
  const second = await ana.open();
  await expect.poll(() => savedOn(first)).toContain("/orbit");

  await ana.call(accountRoutes.signOut);
  await first.reload();

  await expect(first).toHaveURL("/welcome");
  await expect(second).toHaveURL("/welcome");
  await expect.poll(() => savedOn(first)).not.toContain("/orbit");
});

test("a sign-out that was cut short is finished at the next launch", async ({ people }) => {
  const page = await (await people.join("Ana")).open();
  await expect.poll(() => savedOn(page)).toContain("/orbit");
  await page.goto("/healthz");
  await page.evaluate(() => localStorage.removeItem("orbit.session"));

  await page.goto("/");
  await expect.poll(() => savedOn(page)).not.toContain("/orbit");
});

test("the pseudo-language runs right to left and leaves no English on the tabs", async ({
  people,
}) => {
  const page = await (await people.join("ליאת")).open("/", { locale: "ar-XB" });
  const tabs = page.getByRole("navigation").getByRole("tab");
  await expect(tabs).toHaveCount(3);
  const [first, last] = [await tabs.first().boundingBox(), await tabs.last().boundingBox()];
  expect(first!.x).toBeGreaterThan(last!.x);

  for (const tab of await tabs.all()) {
    await tab.click();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
    expect(await page.locator("#root").innerText()).not.toMatch(/[a-z]/i);
  }
  await screenshot(page, "pseudo-language");
});

test("an unknown address offers a way back", async ({ people }) => {
  const page = await (await people.join("Ana")).open("/no/such/screen");
  await page.getByRole("button", { name: "Back to Orbit" }).click();

  await expect(page.getByRole("tab", { name: "Orbit" })).toHaveAttribute("aria-selected", "true");
});

async function savedOn(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test("a render error shows a screen with a way back", async ({ people }) => {
  const page = await (await people.join("Ana")).open();
  await page.route("**/v1/me/profile", (route) => route.fulfill({ json: { photos: 7 } }));
  await page.goto("/me");
  await expect(page.getByText("Something broke")).toBeVisible();
  await page.unroute("**/v1/me/profile");
  await page.getByRole("button", { name: "Back to Orbit" }).click();
  await expect(page.getByText("Your orbit is empty")).toBeVisible();
});
