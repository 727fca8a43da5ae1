import { composerIn, pair, say } from "../support/chat-screen.ts";
import { button, cards, chooseFromMenu, openInbox, openTab } from "../support/orbit.ts";
import { dialog } from "../support/safety.ts";
import { expect, shareContacts, test } from "../support/test.ts";

test("8. a block takes each from the other's grid and inbox, and ends messaging", async ({
  people,
}) => {
  const { ana, ben, chat } = await pair(people);
  await shareContacts(ana, ben);
  await shareContacts(ben, ana);
  await say(ben, ana, "Hello");
  const [anas, bens] = [await ana.open(), await ben.open(chat)];
  await expect(composerIn(bens)).toBeVisible();

  await cards(anas, "Ben").click();
  await chooseFromMenu(anas, "Ben", "Block");
  await button(dialog(anas, "Block Ben?"), "Block").click();

  await expect(bens.getByText("This chat isn't available")).toBeVisible();
  await expect(composerIn(bens)).toBeHidden();
  await expect(say(ben, ana, "Still there?")).rejects.toMatchObject({ code: "notFound" });
  await button(bens, "Back").first().click();
  for (const page of [anas, bens]) {
    await openTab(page, "Orbit");
    await expect(page.getByText("Your orbit is empty")).toBeVisible();
    await openInbox(page, "Messages");
    await expect(page.getByText("No messages yet")).toBeVisible();
  }
});
