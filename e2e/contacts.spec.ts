import { contactRoutes } from "@orbit/contract/api/contacts";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { chooseContacts, vcards } from "./support/address-book.ts";
import { expect, newNumber, screenshot, shareContacts, test } from "./support/test.ts";

const namesSeenBy = async (member) =>
  (await member.call(orbitRoutes.list)).items.map((card) => card.firstName).sort();

const crowd = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `Person ${index}`,
      `07400 1${String(index).padStart(5, "0")}`.replace(/^0/, "+44 "),
    ]),
  );

test("uploads only hashes, and remembers who was left out", async ({ people }) => {
  const ana = await people.join("Ana");
  const [ben, cy] = [await people.join("Ben"), await people.join("Cy")];
  const book = vcards({
    "Benedict Okafor": ben.phone,
    "Cyrus Vane": cy.phone,
    "Zoë Quill": "zoe.quill@example.com",
    Emergency: "911",
  });
  const page = await ana.open("/settings/contacts");
  const sent: string[] = [];
  page.on("request", (request) =>
    sent.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  await expect(page.getByText("Names never leave this device")).toBeVisible();
  await screenshot(page, "contacts-empty");

  await chooseContacts(page, "Share contacts", book);
  await page.getByRole("checkbox", { name: "Cyrus Vane" }).click();
  await screenshot(page, "contacts-review");
  await page.getByRole("button", { name: "Share 2 contacts" }).click();
  await expect(page.getByText("2 numbers and emails")).toBeVisible();
  await screenshot(page, "contacts-shared");
  expect(await namesSeenBy(ana)).toEqual(["Ben"]);
  expect(sent.join()).toContain("hashes");
  for (const secret of ["Okafor", "Vane", "Quill", "zoe.q", ben.phone.slice(2), cy.phone.slice(2)])
    expect(sent.join()).not.toContain(secret);

  await page.reload();
  await chooseContacts(page, "Re-sync contacts", book);
  await expect(page.getByRole("checkbox", { name: "Cyrus Vane" })).not.toBeChecked();
  await page.getByLabel("Search contacts").fill("zoe");
  await expect(page.getByRole("checkbox")).toHaveCount(1);
});

test("a re-sync replaces the file's set once complete, and never the phone's", async ({
  people,
}) => {
  const ana = await people.join("Ana");
  const [ben, cy, dee] = [
    await people.join("Ben"),
    await people.join("Cy"),
    await people.join("Dee"),
  ];
  await shareContacts(ana, ben);
  const page = await ana.open("/settings/contacts");
  await chooseContacts(page, "Share contacts", `Name;Mobile\nCy;${cy.phone}\n`);
  await page.getByRole("button", { name: "Share 1 contact" }).click();

  let batches = 0;
  await page.route("**/v1/contacts", (route) =>
    route.request().method() === "POST" && ++batches === 2 ? route.abort() : route.continue(),
  );
  await chooseContacts(page, "Re-sync contacts", vcards({ Dee: dee.phone, ...crowd(700) }));
  await page.getByRole("button", { name: "Share 701 contacts" }).click();
  await expect(page.getByText("What you shared before is still there.")).toBeVisible();
  expect(await namesSeenBy(ana)).toEqual(expect.arrayContaining(["Ben", "Cy"]));

  await page.getByRole("button", { name: "Share 701 contacts" }).click();
  await expect(page.getByText("701 contacts shared")).toBeVisible();
  expect(await namesSeenBy(ana)).toEqual(["Ben", "Dee"]);

  await page.getByRole("button", { name: "Remove shared contacts" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await expect(page.getByRole("button", { name: "Share contacts" })).toBeVisible();
  expect(await namesSeenBy(ana)).toEqual([]);
});

test("10,000 contacts sync with progress", async ({ people }) => {
  const ana = await people.join("Ana");
  const page = await ana.open("/settings/contacts");
  const held = Promise.withResolvers<void>();
  let batches = 0;
  await page.route("**/v1/contacts", async (route) => {
    if (route.request().method() === "POST" && ++batches === 11) await held.promise;
    await route.continue();
  });
  await chooseContacts(page, "Share contacts", vcards(crowd(10_000)));
  await page.getByRole("button", { name: "Share 10,000 contacts" }).click();
  const progress = page.getByRole("progressbar", { name: "Uploading hashes" });
  await expect(progress).toHaveAttribute("aria-valuenow", "50");
  held.resolve();
  await expect(page.getByText("10,000 numbers and emails")).toBeVisible();
  expect((await ana.call(contactRoutes.summary)).allowance).toBe(15_000);
});

test("a file that holds no contacts says why, and changes nothing", async ({ people }) => {
  const ana = await people.join("Ana");
  const page = await ana.open("/settings/contacts");
  await chooseContacts(page, "Share contacts", vcards({ Sam: newNumber() }));
  await page.getByRole("button", { name: "Share 1 contact" }).click();

  await chooseContacts(page, "Re-sync contacts", "Dear diary");
  await expect(page.getByText("That isn't a contacts file")).toBeVisible();
  await screenshot(page, "contacts-problem");
  await chooseContacts(page, "Re-sync contacts", vcards({ Voicemail: "*86" }));
  await expect(page.getByText("No numbers or emails found")).toBeVisible();
  await expect(page.getByText("1 number or email")).toBeVisible();
});
