import { readFile } from "node:fs/promises";
import { accountRoutes } from "@orbit/contract/api/accounts";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { unzipSync } from "fflate";
import { chooseContacts, vcards } from "./support/address-book.ts";
import { connect, expect, newNumber, screenshot, shareContacts, test } from "./support/test.ts";

const namesSeenBy = async (member) =>
  (await member.call(orbitRoutes.list)).items.map((card) => card.firstName);

test("choosing who finds you, and pausing", async ({ people }) => {
  const [ana, ben, cy] = [
    await people.join("Ana"),
    await people.join("Ben"),
    await people.join("Cy"),
  ];
  await shareContacts(ben, ana);
  await connect(cy, ana);
  const page = await ana.open("/settings/privacy");
  await expect(page.getByRole("radio", { name: "Anyone who saved it" })).toBeChecked();
  await screenshot(page, "privacy");

  await page.getByRole("radio", { name: "Only people I saved too" }).click();
  await expect(page.getByRole("radio", { name: "Only people I saved too" })).toBeChecked();
  expect(await namesSeenBy(ben)).toEqual([]);
  await shareContacts(ana, ben);
  expect(await namesSeenBy(ben)).toEqual(["Ana"]);

  await page.getByRole("switch", { name: "Pause my profile" }).click();
  await expect(page.getByRole("switch", { name: "Pause my profile" })).toBeChecked();
  expect(await namesSeenBy(ben)).toEqual([]);
  expect(await namesSeenBy(cy)).toEqual(["Ana"]);
});

test("hiding from a contact and from a typed number whose owner joins later", async ({
  people,
}) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await shareContacts(ben, ana);
  const later = newNumber();
  const page = await ana.open("/settings/hidden");
  await expect(page.getByText("You aren't hiding from anyone")).toBeVisible();
  await screenshot(page, "hidden-empty");

  await page.getByRole("button", { name: "Hide from someone" }).click();
  await page.getByLabel("Their number or email").fill("555");
  await page.getByRole("button", { name: "Hide from 1 person" }).click();
  await expect(page.getByText("Enter a full phone number or an email")).toBeVisible();
  await page.getByLabel("Their number or email").fill(later.slice(2));
  await chooseContacts(
    page,
    "Choose from contacts",
    vcards({ "My ex": ben.phone, Mum: newNumber() }),
  );
  await page.getByRole("checkbox", { name: "My ex" }).click();
  await screenshot(page, "hide-sheet");
  await page.getByRole("button", { name: "Hide from 2 people" }).click();
  await expect(page.getByRole("button", { name: /^Unhide/ })).toHaveCount(2);
  await screenshot(page, "hidden-list");

  const cy = await people.join("Cy", { phone: later });
  await shareContacts(cy, ana);
  expect([await namesSeenBy(ben), await namesSeenBy(cy)]).toEqual([[], []]);

  await page.reload();
  await page.getByRole("button", { name: /^Unhide.*My ex/ }).click();
  await page.getByRole("button", { name: "Stop hiding" }).click();
  await expect(page.getByRole("button", { name: /^Unhide/ })).toHaveCount(1);
  expect([await namesSeenBy(ben), await namesSeenBy(cy)]).toEqual([["Ana"], []]);
});

test("downloading your data", async ({ people }) => {
  const ana = await people.join("Ana", { bio: "Keeps bees" });
  const page = await ana.open("/settings/data");
  const held = Promise.withResolvers<void>();
  await page.route("**/v1/me/export", (route) => held.promise.then(() => route.continue()));
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download my data" }).click();
  await expect(page.getByText(/Downloading: .*MB so far/)).toBeVisible();
  await screenshot(page, "export");
  held.resolve();

  const files = unzipSync(await readFile(await (await download).path()));
  expect(Object.keys(files).filter((name) => name.endsWith(".jpg"))).toHaveLength(4);
  expect(Buffer.from(files["profile.json"]).toString()).toContain("Keeps bees");
});

test("deleting the account takes a typed word, and leaves nothing in the browser", async ({
  people,
}) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await connect(ana, ben);
  const page = await ana.open("/delete-account");
  const button = page.getByRole("button", { name: "Delete my account" });
  await page.getByLabel(/Type .*DELETE/).fill("DELET");
  await expect(button).toBeDisabled();
  await page.getByLabel(/Type .*DELETE/).fill("delete ");
  await screenshot(page, "delete");
  await button.click();

  await expect(page).toHaveURL(/welcome/);
  await expect(page.getByText("Your account has been deleted")).toBeVisible();
  expect(await namesSeenBy(ben)).toEqual([]);
  await expect(ana.call(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(
    ana.id,
  );
});

test("the deletion page opens signed out, and leads to sign-in", async ({ people }) => {
  const page = await people.visit("/delete-account");
  await expect(page.getByText("What stays for safety")).toBeVisible();
  await page.getByRole("button", { name: "Sign in to delete" }).click();
  await expect(page).toHaveURL(/welcome/);
});

test("a suspended member can download their data and delete their account", async ({
  people,
  server,
}) => {
  const [ana, ben, mo] = [
    await people.join("Ana"),
    await people.join("Ben"),
    await people.join("Mo"),
  ];
  await server.grantModerator(mo.phone);
  await connect(ben, ana);
  const { id } = await ben.call(safetyRoutes.report, {
    body: { targetId: ana.id, reason: "spam" },
  });
  await mo.call(moderationRoutes.suspend, { params: { id }, body: {} });

  const page = await ana.open("/delete-account");
  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: "Download my data" }).click();
  expect((await download).suggestedFilename()).toBe("orbit-data.zip");
  await page.getByLabel(/Type .*DELETE/).fill("DELETE");
  await page.getByRole("button", { name: "Delete my account" }).click();
  await expect(page).toHaveURL(/welcome/);
  await expect(ana.call(accountRoutes.me)).rejects.toMatchObject({ status: 401 });
});

test("offline, the privacy choices are shown but cannot seem to change", async ({ people }) => {
  const page = await (await people.join("Ana")).open("/settings/privacy");
  await expect(page.getByRole("radio", { name: "Nobody" })).toBeEnabled();
  await page.context().setOffline(true);
  await expect(page.getByRole("radio", { name: "Nobody" })).toBeDisabled();
  await expect(page.getByRole("switch", { name: "Pause my profile" })).toBeDisabled();
  await expect(page.getByRole("radio", { name: "Anyone who saved it" })).toBeChecked();
  await screenshot(page, "privacy-offline");
});
