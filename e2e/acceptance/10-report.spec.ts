import { button, cards, chooseFromMenu, row } from "../support/orbit.ts";
import { expect, screenshot, shareContacts, test } from "../support/test.ts";

test("10. a report of spam is open in the moderation queue", async ({ privateServer }) => {
  const { server, people } = await privateServer({});
  const [ana, ben, mo] = [
    await people.join("Ana"),
    await people.join("Ben"),
    await people.join("Mo"),
  ];
  await server.grantModerator(mo.phone);
  await shareContacts(ana, ben);
  const [anas, mos] = [await ana.open(), await mo.open()];
  await mos.getByRole("tab", { name: /^Moderation/ }).click();
  await expect(mos.getByText("No open reports")).toBeVisible();

  await cards(anas, "Ben").click();
  await chooseFromMenu(anas, "Ben", "Report");
  await anas.getByRole("radio", { name: "Spam" }).click();
  await screenshot(anas, "report-sheet");
  await button(anas, "Send report").click();

  for (const text of [/^Spam$/, /^Open$/, /^Reported by Ana/])
    await expect(row(mos, "Ben").getByText(text)).toBeVisible();
  await anas.goto(`${server.url}/moderation`);
  await expect(anas.getByRole("tab", { name: /^Inbox/ })).toBeVisible();
  await expect(anas.getByRole("tab", { name: /^Moderation/ })).toBeHidden();
});
