import { orbitRoutes } from "@orbit/contract/api/orbit";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { chooseContacts, vcards } from "./support/address-book.ts";
import { expect, screenshot, shareContacts, test } from "./support/test.ts";

test("the contacts step's choices hold from the moment the profile is shown", async ({
  people,
}) => {
  const ana = await people.join("Ana", { complete: false });
  const [ben, ex, boss] = [
    await people.join("Ben"),
    await people.join("Ex"),
    await people.join("Boss"),
  ];
  for (const other of [ben, ex, boss]) await shareContacts(other, ana);

  const page = await ana.open("/", { viewport: { width: 320, height: 640 } });
  for (const step of [1, 2, 3]) {
    await expect(page.getByRole("progressbar", { name: `Step ${step} of 5` })).toBeVisible();
    await page.getByRole("button", { name: "Continue" }).click();
  }
  await expect(page.getByRole("radio", { name: "Anyone who saved it" })).toBeChecked();
  await screenshot(page, "step-start");

  await chooseContacts(page, "Share contacts", vcards({ Ben: ben.phone, "My ex": ex.phone }));
  await page.getByRole("button", { name: "Share 2 contacts" }).click();
  await page.getByRole("radio", { name: "Only people I saved too" }).click();
  await page.getByRole("button", { name: "Hide from someone" }).click();
  await page.getByRole("checkbox", { name: "My ex" }).click();
  await page.getByRole("button", { name: "Close" }).last().click();
  await page.getByRole("button", { name: "Cancel" }).click();
  await screenshot(page, "step-hide");
  await page.getByRole("button", { name: "Hide from 1 person" }).click();
  await expect(page.getByRole("button", { name: /^Unhide.*My ex/ })).toBeVisible();
  await page.getByRole("button", { name: "Continue" }).scrollIntoViewIfNeeded();
  await screenshot(page, "step-done");
  await page.getByRole("button", { name: "Continue" }).click();
  await expect(page.getByRole("progressbar", { name: "Step 5 of 5" })).toBeVisible();

  await ana.call(profileRoutes.complete, { body: { acceptTerms: true } });
  const cards = async (member) => (await member.call(orbitRoutes.list)).items.length;
  expect(await Promise.all([ana, ben, ex, boss].map(cards))).toEqual([2, 1, 0, 0]);
});
