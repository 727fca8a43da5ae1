import { safetyRoutes } from "@orbit/contract/api/safety";
import { pair } from "./support/chat-screen.ts";
import { button, chooseFromMenu } from "./support/orbit.ts";
import { openSetting } from "./support/safety.ts";
import { field } from "./support/sign-in.ts";
import { expect, screenshot, test } from "./support/test.ts";

test("someone who blocked first is reported and blocked from Past connections", async ({
  people,
}) => {
  const { ana, ben } = await pair(people);
  await ben.call(safetyRoutes.block, { params: { personId: ana.id } });
  const page = await ana.open();
  await openSetting(page, "Past connections");
  await expect(button(page, "More options for Ben")).toBeVisible();
  await expect(page.getByText("Blocked by you")).toBeHidden();
  await screenshot(page, "past");

  await chooseFromMenu(page, "Ben", "Report");
  await page.getByRole("radio", { name: "Harassment" }).click();
  await page.getByRole("checkbox", { name: "Also block Ben" }).click();
  await button(page, "Send report").click();
  await expect(page.getByText("Blocked by you")).toBeVisible();
  expect((await ana.call(safetyRoutes.blocked)).items).toMatchObject([{ personId: ben.id }]);
});

test("every row of Settings opens its screen, and Back returns", async ({ people }) => {
  const page = await (await people.join("Ana")).open("/settings");
  await expect(button(page, "Account")).toBeVisible();
  await screenshot(page, "settings");
  for (const [name, path] of Object.entries({
    Account: "settings/account",
    "Signed-in devices": "settings/devices",
    Notifications: "settings/notifications",
    Chat: "settings/chat",
    Contacts: "settings/contacts",
    Invitations: "invitations",
    "Who can find you": "settings/privacy",
    "Hide from people": "settings/hidden",
    Blocked: "settings/blocked",
    "Past connections": "settings/past",
    "From the moderators": "settings/notices",
    "Download your data": "settings/data",
    "Privacy notice": "privacy",
    Terms: "terms",
    "Delete account": "delete-account",
  })) {
    await button(page, name).click();
    await expect(page).toHaveURL((url) => url.pathname === `/${path}`);
    await expect(button(page, "Past connections")).toBeHidden();
    await button(page, "Back").click();
    await expect(page).toHaveURL(/settings$/);
  }
});

test("the terms and privacy notice open signed out, with the operator's contact", async ({
  privateServer,
}) => {
  const { people } = await privateServer({ env: { ORBIT_OPERATOR_CONTACT: "help@example.com" } });
  for (const [name, heading] of [
    ["terms", "Who can join"],
    ["privacy", "What is stored"],
  ]) {
    const page = await people.visit(`/${name}`);
    await expect(page.getByRole("heading", { name: heading })).toBeVisible();
    await expect(page.getByText("help@example.com", { exact: true })).toBeVisible();
    await screenshot(page, name);
  }
});

test("a report that is being written in a chat outlasts a block", async ({ people }) => {
  const { ana, ben, chat } = await pair(people);
  const page = await ana.open(chat);
  await chooseFromMenu(page, "Ben", "Report");
  const note = field(page, "Anything to add? (optional)");
  await note.fill("He threatened me");

  await ben.call(safetyRoutes.block, { params: { personId: ana.id } });

  await expect(page.getByText("This chat isn't available")).toBeAttached();
  await expect(note).toHaveValue("He threatened me");
});
