import { bubble, composerIn, pair, storedTexts, threadIn, write } from "../support/chat-screen.ts";
import { expect, screenshot, test } from "../support/test.ts";

test("a message written offline shows sending, then sent, and arrives once", async ({ people }) => {
  const { ana, ben, id, chat } = await pair(people);
  const [anas, bens] = [await ana.open(chat), await ben.open(chat)];
  await expect(composerIn(anas)).toBeVisible();

  await anas.context().setOffline(true);
  await expect(anas.getByText(/^Offline/).last()).toBeVisible();
  await write(anas, "hi");
  await expect(bubble(anas, "hi")).toBeVisible();
  await expect(threadIn(anas).getByText("Sending")).toBeVisible();
  await screenshot(anas, "chat-offline");
  expect(await storedTexts(ben, id)).toEqual([]);

  await anas.context().setOffline(false);
  await expect(threadIn(anas).getByText(/· Sent$/)).toBeVisible();
  await expect(threadIn(anas).getByText("Sending")).toBeHidden();
  await expect(bubble(anas, "hi")).toHaveCount(1);
  await expect(bubble(bens, "hi")).toHaveCount(1);
  expect(await storedTexts(ben, id)).toEqual(["hi"]);
});
