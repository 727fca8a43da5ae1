import type { Locator } from "@playwright/test";
import { bubble, composerIn, pair, storedTexts } from "./support/chat-screen.ts";
import { button, cards, openInbox, openTab, row } from "./support/orbit.ts";
import { report } from "./support/safety.ts";
import { signInByPhone } from "./support/sign-in.ts";
import { expect, shareContacts, test } from "./support/test.ts";

const WIDTH = 1440;
test.use({ viewport: { width: WIDTH, height: 700 } });

const boxOf = (part: Locator) => part.evaluate((self) => self.getBoundingClientRect().toJSON());

test("a screen is a centred column", async ({ people }) => {
  const page = await (await people.join("Ana")).open("/settings");
  const { left, right, width } = await boxOf(button(page, "Notifications"));
  expect(width).toBeLessThanOrEqual(640);
  expect(left).toBeCloseTo(WIDTH - right, 0);
});

test("the browser's Back and Forward retrace tabs and screens", async ({ people }) => {
  const { ana, chat } = await pair(people);
  const page = await ana.open();
  await expect(cards(page, "Ben")).toBeVisible();
  await openInbox(page, "Messages");
  await page.getByRole("button", { name: /^Ben(?!, \d+,)/ }).click();
  await expect(page).toHaveURL(chat);

  await page.goBack();
  await expect(page.getByRole("tab", { name: /^Messages/ })).toHaveAttribute(
    "aria-selected",
    "true",
  );
  await page.goForward();
  await expect(composerIn(page)).toBeVisible();
  await page.goBack();
  await expect(composerIn(page)).toBeHidden();
  await page.getByRole("tab", { name: "My profile" }).click();
  await expect(page).toHaveURL("/me");
  await page.goBack();
  await expect(page).toHaveURL(/inbox/);
  await page.goBack();
  await expect(page).toHaveURL("/");
  await expect(page.getByRole("tab", { name: "Orbit" })).toHaveAttribute("aria-selected", "true");
});

test("the browser's Back takes an open sheet away with its screen", async ({ people }) => {
  const page = await (await pair(people)).ana.open();
  await cards(page, "Ben").click();
  await button(page, "More options for Ben").click();
  await page.getByRole("button", { name: /^Block/ }).click();
  await expect(page.getByRole("dialog", { name: /^Block/ })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL("/");
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a link opens its screen after sign-in, with a way back into the app", async ({
  people,
  server,
}) => {
  const { ana, chat } = await pair(people);
  const page = await people.visit(chat);
  await signInByPhone(page, server, ana.phone);
  await expect(page).toHaveURL(chat);
  await page.reload();
  await expect(composerIn(page)).toBeVisible();
  await button(page, "Back").click();
  await expect(page.getByRole("navigation")).toBeVisible();
});

test("the grid is where it was left after Back", async ({ privateServer }) => {
  const { people } = await privateServer({ command: "demo" });
  const page = await people.visit();
  await page.getByRole("button", { name: /demo/i }).click();
  await cards(page).first().hover();
  await page.mouse.wheel(0, 1500);
  await expect(cards(page, "Theo")).not.toBeInViewport();
  const nameInView = () =>
    page.evaluate(
      () => document.elementFromPoint(600, 350)?.closest("[role=button], button")?.ariaLabel,
    );
  await expect.poll(nameInView).toBeTruthy();
  const card = button(page, (await nameInView())!);
  await card.scrollIntoViewIfNeeded();
  const before = await boxOf(card);

  for (const back of [() => page.goBack(), () => button(page, "Back").click()]) {
    await card.click();
    await expect(button(page, "Next photo")).toBeVisible();
    await expect(page.locator("nav")).toBeHidden();
    await back();
    await expect(card).toBeVisible();
    await expect.poll(() => boxOf(card)).toEqual(before);
  }
  await openTab(page, "Inbox");
  await expect(page).toHaveURL(/inbox/);
  await openTab(page, "Orbit");
  await expect.poll(() => boxOf(card)).toEqual(before);
});

test("Enter sends, and Shift and Enter starts a new line", async ({ people }) => {
  const { ana, ben, id, chat } = await pair(people);
  const page = await ana.open(chat);
  await expect(composerIn(page)).toBeFocused();
  await page.keyboard.type("One");
  await page.keyboard.press("Shift+Enter");
  await page.keyboard.type("Two");
  await page.keyboard.press("Enter");
  await expect(bubble(page, "One Two")).toBeVisible();
  await expect(composerIn(page)).toHaveValue("");
  await expect.poll(() => storedTexts(ben, id)).toEqual(["One\nTwo"]);
});

test("the queue sets person, matter and actions side by side", async ({ privateServer }) => {
  const { server, people } = await privateServer();
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  const mo = await people.join("Mo");
  await shareContacts(ana, ben);
  await report(ana, ben, { note: "He sells watches." });
  await server.grantModerator(mo.phone);
  const queued = row(await mo.open("/moderation"), "Ben");
  const [person, matter, action] = [
    await boxOf(queued.getByRole("heading")),
    await boxOf(queued.getByText("He sells watches.")),
    await boxOf(button(queued, "Review")),
  ];
  expect((await boxOf(queued)).width).toBeGreaterThan(1000);
  expect(person.right).toBeLessThanOrEqual(matter.left);
  expect(matter.right).toBeLessThanOrEqual(action.left);
});
