import { moderationRoutes } from "@orbit/contract/api/moderation";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { pair, say } from "./support/chat-screen.ts";
import { button, cards, row } from "./support/orbit.ts";
import { dialog, openSetting, report } from "./support/safety.ts";
import { test as base, expect, screenshot } from "./support/test.ts";

const desktop = { viewport: { width: 1280, height: 800 } };

async function openCase(privateServer) {
  const { server, people } = await privateServer({});
  const { ana, ben } = await pair(people);
  const mo = await people.join("Mo");
  await server.grantModerator(mo.phone);
  await say(ana, ben, "Please stop writing to me.");
  await say(ben, ana, "I know where you work.");
  const params = await report(ana, ben, { reason: "harassment", note: "He won't stop." });
  return { ana, ben, mo, params };
}

// The queue is the whole server's, so each test has a server of its own.
const test = base.extend<{ reported: Awaited<ReturnType<typeof openCase>> }>({
  reported: async ({ privateServer }, use) => use(await openCase(privateServer)),
});

test("a moderator reads the evidence and warns, and each side is told its part", async ({
  reported,
}) => {
  const { ana, ben, mo } = reported;
  const [mos, bens] = [await mo.open("/moderation", desktop), await ben.open()];
  await expect(row(mos, "Ben")).toContainText("He won't stop.");
  await screenshot(mos, "wide-queue");
  await button(mos, "Review").click();
  await expect(mos.getByText("I know where you work.")).toBeVisible();
  await screenshot(mos, "wide-report");
  await button(mos, "Warn").click();
  await mos.getByRole("textbox", { name: "Message to the member" }).fill("No threats.");
  await button(mos, "Send warning").click();
  await expect(mos.getByText("No open reports")).toBeVisible();
  await button(mos, "Audit log").click();
  await expect(mos.getByText("Mo warned Ben")).toBeVisible();

  const warning = dialog(bens, "A warning");
  await expect(warning).toContainText("No threats.");
  await expect(warning).not.toContainText("Ana");
  await screenshot(bens, "warning");
  await button(bens, "Got it").click();
  await expect(warning).toBeHidden();

  const anas = await ana.open("/settings/notices");
  await expect(anas.getByText("We acted on your report")).toBeVisible();
});

test("Refresh takes a report that was decided elsewhere off the queue", async ({ reported }) => {
  const { mo, params } = reported;
  const page = await mo.open("/moderation");
  await expect(row(page, "Ben")).toBeVisible();
  await mo.call(moderationRoutes.dismiss, { params });
  await button(page, "Refresh").click();
  await expect(page.getByText("No open reports")).toBeVisible();
});

test("a warning comes as a sheet, with no toast besides", async ({ reported }) => {
  const { ana, ben, mo, params } = reported;
  const page = await ben.open();
  const toasts = page.locator("[data-sonner-toast][data-removed=false]");
  await expect(cards(page, "Ana")).toBeVisible();
  await mo.call(moderationRoutes.warn, { params, body: { message: "No threats." } });
  await expect(dialog(page, "A warning")).toBeVisible();

  // Toasts come in order, so one for the warning would be up by the time that this one is.
  await expect(async () => {
    await say(ana, ben, "Goodbye.");
    await expect(toasts.filter({ hasText: "Goodbye." })).toBeAttached({ timeout: 3000 });
  }).toPass();
  expect(await toasts.filter({ hasText: "You have a new notice" }).count()).toBe(0);
});

test("a photo is removed, and the next report shows it and is dismissed", async ({ reported }) => {
  const { ana, ben, mo } = reported;
  const page = await mo.open("/moderation");
  await button(page, "Review").click();
  await expect(button(page, "Remove a photo")).toBeVisible();
  await screenshot(page, "report");
  await button(page, "Remove a photo").click();
  await page.getByRole("checkbox", { name: "Photo 2" }).click();
  await screenshot(page, "remove-photo");
  await button(page, "Remove").click();
  await expect(page.getByText("No open reports")).toBeVisible();
  expect((await ben.call(profileRoutes.own)).photos).toHaveLength(3);

  await report(ana, ben);
  await expect(row(page, "Ben")).toContainText("1 earlier action");
  await screenshot(page, "queue");
  await button(page, "Dismiss").click();
  await button(dialog(page, "Dismiss this report?"), "Dismiss").click();
  await expect(page.getByText("No open reports")).toBeVisible();
  const anas = await ana.open();
  await openSetting(anas, "From the moderators, 2 new");
  await expect(anas.getByText("Your report was reviewed")).toBeVisible();
  await screenshot(anas, "notices");
});

test("a suspended member appeals once, hears the answer, and is let back in", async ({
  reported,
}) => {
  const { ben, mo } = reported;
  const [mos, bens] = [await mo.open("/moderation"), await ben.open()];
  await expect(cards(bens, "Ana")).toBeVisible();
  await button(mos, "Suspend target").click();
  await mos.getByRole("radio", { name: "7 days" }).click();
  await screenshot(mos, "suspend-sheet");
  await button(mos, "Suspend").click();

  await expect(bens.getByText(/^Nobody can see or message you until/)).toBeVisible();
  await screenshot(bens, "suspended");
  await button(bens, "Appeal").click();
  await bens.getByRole("textbox").fill("I am sorry.");
  await button(bens, "Send appeal").click();
  await expect(bens.getByText("Your appeal is waiting for an answer")).toBeVisible();

  await mos.getByRole("tab", { name: /^Appeals/ }).click();
  await expect(row(mos, "Ben")).toContainText("I am sorry.");
  await screenshot(mos, "appeals");
  await button(mos, "Refuse appeal").click();
  await mos.getByRole("textbox").fill("The week stands.");
  await button(mos, "Send answer").click();
  await expect(mos.getByText("No appeals")).toBeVisible();
  await bens.reload();
  await expect(bens.getByText("The week stands.")).toBeVisible();
  await expect(button(bens, "Appeal")).toBeHidden();

  await mos.getByRole("tab", { name: "Suspended" }).click();
  await button(mos, "Unsuspend").click();
  await button(dialog(mos, "Unsuspend Ben"), "Unsuspend").click();
  await expect(mos.getByText("Nobody is suspended")).toBeVisible();
  await bens.reload();
  await expect(cards(bens, "Ana")).toBeVisible();
});

test("the suspended notice offers the member's data and deletion", async ({ reported }) => {
  const { ben, mo, params } = reported;
  await mo.call(moderationRoutes.suspend, { params, body: {} });
  const page = await ben.open();
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Download/ }).click();
  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
  await button(page, "Delete account").click();
  await expect(page.getByRole("textbox", { name: /DELETE/ })).toBeVisible();
});
