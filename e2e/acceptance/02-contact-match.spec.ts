import { chooseContacts, vcards } from "../support/address-book.ts";
import { expect, test } from "../support/test.ts";

test("a saved number shows its member as In your contacts", async ({ people }) => {
  const ana = await people.join("Ana");
  const ben = await people.join("Ben");
  const asSaved = ben.phone.replace(/^\+1(\d{3})(\d{3})/, "($1) $2-");

  const page = await ana.open();
  await page.getByRole("button", { name: "Share contacts" }).click();
  await expect(page.getByRole("heading", { name: "Contacts" })).toBeVisible();
  await chooseContacts(page, "Share contacts", vcards({ "Ben from work": asSaved }));
  await page.getByRole("button", { name: "Share 1 contact" }).click();
  await expect(page.getByText("1 contact shared")).toBeVisible();

  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByLabel(/^Ben\b.*In your contacts/)).toBeVisible();
});
