import { chatRoutes } from "@orbit/contract/api/chat";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { safetyRoutes } from "@orbit/contract/api/safety";
import {
  bubble,
  composerIn,
  pair,
  say,
  storedTexts,
  threadIn,
  write,
} from "./support/chat-screen.ts";
import { expect, screenshot, test } from "./support/test.ts";

const INBOX = "/inbox?tab=messages";

test("two people chat, and reading clears the unread mark", async ({ people }) => {
  const { ana, ben, id, chat } = await pair(people);
  const [anas, bens] = [await ana.open(chat), await ben.open(INBOX)];
  await expect(anas.getByText("You and Ben are connected")).toBeVisible();
  await screenshot(anas, "chat-empty");

  await composerIn(anas).fill("Lunch?");
  await anas.keyboard.press("Shift+Enter");
  await anas.keyboard.type("<b>At one</b>");
  await anas.keyboard.press("Enter");
  await expect(composerIn(anas)).toBeEmpty();
  await expect.poll(() => storedTexts(ana, id)).toEqual(["Lunch?\n<b>At one</b>"]);

  const row = bens.getByRole("button", { name: /^Ana, .+, Lunch\? <b>At one<\/b>.*, 1 unread$/ });
  await expect(row).toBeVisible();
  await screenshot(bens, "inbox-messages");
  await row.click();
  await write(bens, "Yes");
  await expect(bubble(anas, "Yes")).toBeVisible();
  await expect(anas.getByRole("status", { name: "New messages" })).toHaveText("Ben: Yes");
  await expect(composerIn(anas)).toBeFocused();

  await bens.getByRole("button", { name: "Back" }).click();
  await expect(bens.getByRole("button", { name: /^Ana, .*You: Yes/ })).toBeVisible();
  await expect
    .poll(() => ben.call(chatRoutes.conversation, { params: { id } }))
    .toMatchObject({ unread: 0 });
});

test("a text past the limit is kept, explained and not sent", async ({ people }) => {
  const { ana, chat } = await pair(people);
  const page = await ana.open(chat, { viewport: { width: 320, height: 568 } });
  await composerIn(page).fill(`${"word ".repeat(400)}end`);
  await expect(page.getByText("3 characters too long")).toBeVisible();
  await page.keyboard.press("Enter");
  await expect(page.getByRole("button", { name: "Send", exact: true })).toBeDisabled();
  await expect(composerIn(page)).toHaveValue(/end$/);
  await screenshot(page, "chat-too-long");
});

test("a refused message fails, and can be retried", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  const [anas, bens] = [await ana.open(chat), await ben.open(chat)];
  // With no socket, sends go over HTTP.
  await anas.routeWebSocket(/realtime/, (socket) => socket.close());
  await anas.reload();
  const json = { code: "forbidden", message: "Action not allowed" };
  await anas.route("**/messages/*", (route) => route.fulfill({ status: 403, json }), { times: 1 });
  await write(anas, "First");
  await expect(anas.getByText("Not sent. Action not allowed")).toBeVisible();
  await write(anas, "Second");
  await expect(bubble(bens, "Second")).toBeVisible();
  await screenshot(anas, "chat-failed");

  await anas.getByRole("button", { name: "Retry" }).click();
  await expect(bubble(bens, "First")).toBeVisible();
  await expect(anas.getByText("Not sent.")).toBeHidden();
});

test("two tabs keep each other's outbox, through a reload with no network", async ({ people }) => {
  const { ana, ben, id, chat } = await pair(people);
  await say(ben, ana, "Saved for later");
  const [one, two] = [await ana.open(chat, { serviceWorkers: "allow" }), await ana.open(chat)];
  for (const tab of [one, two]) await expect(bubble(tab, "Saved for later")).toBeVisible();
  await one.evaluate("navigator.serviceWorker.ready.then(() => true)");
  await one.context().setOffline(true);
  for (const tab of [one, two]) await expect(tab.getByText(/^Offline/).last()).toBeVisible();
  await write(one, "From one");
  await write(two, "From two");
  await write(one, "From one again");

  await expect(async () => {
    await two.reload();
    for (const text of ["Saved for later", "From one", "From two", "From one again"])
      await expect(bubble(two, text)).toBeVisible({ timeout: 5000 });
  }).toPass();
  await one.close();
  await two.context().setOffline(false);
  await expect
    .poll(() => storedTexts(ben, id))
    .toEqual(["Saved for later", "From one", "From two", "From one again"]);
});

test("a block closes the chat, and what was queued is shown as not sent", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  await say(ben, ana, "Before the block");
  const page = await ana.open(chat);
  await expect(bubble(page, "Before the block")).toBeVisible();
  await page.context().setOffline(true);
  await write(page, "Too late");
  await ben.call(safetyRoutes.block, { params: { personId: ana.id } });
  await page.context().setOffline(false);

  await expect(page.getByText("Not sent. This conversation is closed.")).toBeVisible();
  await expect(bubble(page, "Before the block")).toBeHidden();
  await expect(composerIn(page)).toBeHidden();
  await page.getByRole("button", { name: "Delete" }).click();
  await expect(page.getByRole("heading", { name: "This chat isn't available" })).toBeVisible();
});

test("a deleted account leaves its thread, read-only", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  await say(ben, ana, "Goodbye");
  const page = await ana.open(chat);
  await expect(composerIn(page)).toBeVisible();
  await ben.call(privacyRoutes.deleteAccount, { body: { confirm: "DELETE" } });

  await expect(page.getByRole("heading", { name: "Deleted user" })).toBeVisible();
  await expect(bubble(page, "Goodbye")).toBeVisible();
  await expect(composerIn(page)).toBeHidden();
  await screenshot(page, "chat-deleted");
});

test("a long thread opens at its end, pages back and draws only what is near", async ({
  people,
}) => {
  const { ana, ben, chat } = await pair(people);
  await say(ben, ana, "The very first");
  await Promise.all(Array.from({ length: 400 }, (_, index) => say(ben, ana, `Number ${index}`)));
  await say(ana, ben, "The latest");
  const page = await ana.open(chat);
  await expect(bubble(page, "The latest")).toBeInViewport();

  await threadIn(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -4000);
    await expect(bubble(page, "The very first")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await threadIn(page).getByRole("group").count()).toBeLessThan(150);

  await say(ben, ana, "Meanwhile");
  const toNew = page.getByRole("button", { name: "Go to the new messages" });
  await expect(toNew).toBeVisible();
  await expect(bubble(page, "The very first")).toBeInViewport();
  await toNew.click();
  await expect(bubble(page, "Meanwhile")).toBeInViewport();
  await say(ben, ana, "And then");
  await expect(bubble(page, "And then")).toBeInViewport();
});
