import { chatRoutes } from "@orbit/contract/api/chat";
import type { Page } from "@playwright/test";
import { bubble, choose, composerIn, pair, say, threadIn, write } from "./support/chat-screen.ts";
import { expect, photoFiles, screenshot, test } from "./support/test.ts";

test("a reply quotes its message, and unsending removes both texts", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  await say(ana, ben, "My secret");
  const [anas, bens] = [await ana.open(chat), await ben.open(chat)];
  await choose(bens, "My secret", "Reply");
  await expect(bens.getByText("Replying to Ana")).toBeVisible();
  await expect(composerIn(bens)).toBeFocused();
  await screenshot(bens, "chat-replying");
  await write(bens, "Safe with me");
  await expect(anas.getByRole("button", { name: "In reply to You: My secret" })).toBeVisible();

  await choose(anas, "My secret", "Unsend");
  await expect(anas.getByText(/Moderators can still see it .* within 7 days/)).toBeVisible();
  await anas.getByRole("dialog").getByRole("button", { name: "Unsend" }).click();
  for (const page of [anas, bens]) {
    await expect(bubble(page, "Message unsent")).toHaveCount(2);
    await expect(page.getByText("My secret")).toHaveCount(0);
  }
  await screenshot(bens, "chat-unsent");
});

test("a tap on a touch screen reacts, and the reaction can be taken back", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  await say(ana, ben, "I got the job");
  const [anas, bens] = [
    await ana.open(chat),
    await ben.open(chat, { hasTouch: true, isMobile: true }),
  ];
  await bubble(bens, "I got the job").tap();
  await screenshot(bens, "chat-actions");
  await bens.getByRole("button", { name: "React with ❤️" }).tap();
  const reaction = anas.getByRole("img", { name: "Ben reacted with ❤️" });
  await expect(reaction).toBeVisible();
  await choose(bens, "I got the job", "Remove your ❤️");
  await expect(reaction).toBeHidden();
});

test("text is copied, and only web addresses become links", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  const text = "See example.com/menu, not javascript:alert(1) or file:///etc";
  await write(await ana.open(chat), text);
  const page = await ben.open(chat, { permissions: ["clipboard-read", "clipboard-write"] });
  await expect(threadIn(page).getByRole("link")).toHaveAttribute(
    "href",
    "https://example.com/menu",
  );
  await choose(page, text, "Copy text");
  await expect.poll(() => page.evaluate("navigator.clipboard.readText()")).toBe(text);
});

test("a draft is kept through leaving and a reload, and nobody else sees it", async ({
  people,
}) => {
  const { ana, ben, chat } = await pair(people);
  const [anas, bens] = [await ana.open(chat), await ben.open("/inbox?tab=messages")];
  await composerIn(anas).fill("Half a thought");
  await anas.getByRole("button", { name: "Back" }).click();
  await anas.goto("/inbox?tab=messages");
  await anas.getByRole("button", { name: /^Ben, .*Draft: Half a thought/ }).click();
  await expect(composerIn(anas)).toHaveValue("Half a thought");
  await expect(bens.getByRole("button", { name: /^Ana, .*You're connected/ })).toBeVisible();
});

test("a draft that is sent from one tab leaves the other's composer", async ({ people }) => {
  const { ana, chat } = await pair(people);
  const one = await ana.open(chat);
  await composerIn(one).fill("Only once");
  const two = await ana.open(chat);
  await expect(composerIn(two)).toHaveValue("Only once");
  await two.getByRole("button", { name: "Send", exact: true }).click();
  await expect(bubble(one, "Only once")).toBeVisible();
  await expect(composerIn(one)).toHaveValue("");
});

test("a muted chat still receives, and leaves the badge alone", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  const page = await ben.open(chat);
  await page.getByRole("button", { name: /Ana/ }).click();
  await page.getByRole("button", { name: /^Mute/ }).click();
  await expect
    .poll(async () => (await ben.call(chatRoutes.conversations)).items)
    .toMatchObject([{ muted: true }]);
  await page.goto("/inbox?tab=messages");
  await write(await ana.open(chat), "Still here");
  await expect(
    page.getByRole("button", { name: /^Ana, .+, Still here.*, 1 unread, Muted$/ }),
  ).toBeVisible();
  await expect(page.getByRole("tab", { name: "Messages", exact: true })).toBeVisible();
});

async function sendPhoto(page: Page, caption: string) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add a photo" }).click();
  await (await chooser).setFiles(await photoFiles(1));
  await expect(page.getByRole("button", { name: "Remove the photo" })).toBeVisible();
  await write(page, caption);
}

test("a person's photos are blurred until the first is tapped", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  const [anas, bens] = [await ana.open(chat), await ben.open(chat)];
  await sendPhoto(anas, "From the top of the hill");
  const blurred = bens.getByRole("button", { name: "Show the photo from Ana" });
  await expect(blurred.locator("img")).toHaveCSS("filter", /blur/);
  await screenshot(bens, "chat-photo-blurred");

  await blurred.click();
  await sendPhoto(anas, "");
  const shown = bens.getByRole("button", { name: "Photo from Ana", exact: true });
  await expect(shown).toHaveCount(2);
  await screenshot(anas, "chat-photos");
  await shown.last().click();
  await expect(bens.getByRole("dialog").locator("img")).toHaveJSProperty("complete", true);
  await screenshot(bens, "chat-photo-viewer");
});

test("typing and read receipts show only once both have turned them on", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  async function turnOn(page: Page) {
    for (const name of [/^Typing indicators/, /^Read receipts/]) {
      await page.getByRole("switch", { name }).click();
      await expect(page.getByRole("switch", { name })).toBeChecked();
    }
    await screenshot(page, "chat-settings");
    await page.goto(chat);
  }
  const [anas, bens] = [await ana.open("/settings/chat"), await ben.open(chat)];
  await turnOn(anas);
  await write(anas, "Anyone there?");
  await expect(bubble(bens, "Anyone there?")).toBeVisible();
  await write(bens, "Here");
  await expect(bubble(anas, "Here")).toBeVisible();
  await expect(anas.getByText(/Seen$/)).toBeHidden();

  await bens.goto("/settings/chat");
  await turnOn(bens);
  await write(anas, "And now?");
  await expect(anas.getByText(/· Seen$/)).toBeVisible();
  await expect(async () => {
    await composerIn(bens).press("a");
    await expect(anas.getByText("Ben is typing")).toBeVisible({ timeout: 1000 });
  }).toPass();
  await screenshot(anas, "chat-typing");
});
