import { button, cards, openInbox, openTab } from "../support/orbit.ts";
import { expect, shareContacts, test } from "../support/test.ts";

test("3. an accepted request gives both people Message and a conversation", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await shareContacts(ana, ben);
  const [anas, bens] = [await ana.open(), await ben.open()];
  await cards(anas, "Ben").click();
  await button(anas, "Request").click();
  await expect(button(anas, "Requested")).toBeVisible();

  await openInbox(bens, "Requests");
  await button(bens, "Accept Ana's request").click();
  await expect(bens.getByText("No requests")).toBeVisible();

  await openTab(bens, "Orbit");
  await cards(bens, "Ana").click();
  for (const [page, other] of [
    [anas, /^Ben/],
    [bens, /^Ana/],
  ] as const) {
    await expect(button(page, "Message")).toBeVisible();
    await button(page, "Back").click();
    await openInbox(page, "Messages");
    await page.getByRole("button", { name: other }).click();
    await expect(page.getByRole("textbox", { name: "Message" })).toBeVisible();
  }
});
