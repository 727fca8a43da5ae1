import { connectionRoutes } from "@orbit/contract/api/connections";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import type { Page } from "@playwright/test";
import { pair } from "./support/chat-screen.ts";
import { button, cards } from "./support/orbit.ts";
import type { People } from "./support/people.ts";
import { expect, type Person, request, shareContacts, test } from "./support/test.ts";

/** Waits for a request from Cy to reach the grid, which shows that the socket has caught up. */
async function openLiveGrid(people: People, viewer: Person): Promise<Page> {
  const page = await viewer.open();
  await cards(page).first().waitFor();
  await request(await people.join("Cy"), viewer);
  await cards(page, "Cy").waitFor();
  return page;
}

test("an answer that overtakes a profile's first load is shown on it", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  const id = await request(ana, ben);
  const page = await openLiveGrid(people, ana);

  const [read, released] = [Promise.withResolvers<void>(), Promise.withResolvers<void>()];
  await page.route("**/v1/people/*", async (route) => {
    const response = await route.fetch();
    read.resolve();
    await released.promise;
    await route.fulfill({ response });
  });
  await cards(page, "Ben").click();
  await read.promise;
  await ben.call(connectionRoutes.accept, { params: { id }, body: {} });
  await expect(page.getByText(/are now connected/)).toBeVisible();
  released.resolve();

  await expect(button(page, "Message")).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("a card goes once its profile turns out to be gone", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await shareContacts(ana, ben);
  const page = await openLiveGrid(people, ana);

  await ben.call(privacyRoutes.update, { body: { paused: true } });
  await cards(page, "Ben").click();
  await button(page, "Back to Orbit").click();

  await expect(cards(page, "Cy")).toBeVisible();
  await expect(cards(page, "Ben")).toHaveCount(0);
});

test("a refresh says that the server is down, and a screen loads once it is back", async ({
  privateServer,
}) => {
  const { server, people } = await privateServer();
  const page = await (await pair(people)).ana.open();
  await cards(page, "Ben").waitFor();

  await server.stop();
  await button(page, "Refresh").click();
  await expect(page.getByText("The server can't be reached")).toBeVisible();

  await cards(page, "Ben").click();
  await expect(page.getByText("This didn't load")).toBeVisible();
  await server.start();
  // The socket may wait longer between tries than an assertion does.
  await expect(button(page, "Message")).toBeVisible({ timeout: 60_000 });
});
