import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import { accountRoutes } from "@orbit/contract/api/accounts";
import type { Page } from "@playwright/test";
import { databaseFile } from "../server/src/platform/data-folder.ts";
import { lastCode, startSmtp, startTwilio } from "../server/src/testing/senders.ts";
import type { Server } from "./support/server.ts";
import { field, press, prove, signInByPhone } from "./support/sign-in.ts";
import { expect, newNumber, screenshot, test } from "./support/test.ts";

const password = "seven quiet herons wading";
const atHome = (page: Page) => expect(page.getByText("Your orbit is empty")).toBeVisible();

function makeIdle(server: Server, userId: string) {
  using db = new DatabaseSync(join(server.data, databaseFile), { timeout: 10_000 });
  db.prepare("update users set lastSeenAt = 0 where id = ?").run(userId);
}

test("signing up by number, typed as people type it", async ({ page, server }) => {
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Continue with email" })).toBeVisible();
  await screenshot(page, "welcome");
  await press(page, "Continue with phone");
  await field(page, "Phone number").fill("911");
  await press(page, "Send code");
  await expect(page.getByText("That isn't a phone number")).toBeVisible();
  await screenshot(page, "phone");

  await field(page, "Phone number").fill("(٣٠١) 555-0142");
  const code = await server.codeFor("+13015550142", () => press(page, "Send code"));
  await expect(page.getByText(/\+1.301.555.0142.* is printed in the terminal/)).toBeVisible();
  await press(page, "Change number");
  await press(page, "Send code");
  await field(page, "Code").fill(code === "111111" ? "222222" : "111111");
  await expect(page.getByText("That code is wrong")).toBeVisible();
  await screenshot(page, "code");
  await field(page, "Code").fill(`${code} is your Orbit code. It works for 10 minutes.`);
  await expect(page).toHaveURL("/onboarding");
});

test("a sender that fails gives a toast and a retry", async ({ privateServer }) => {
  await using twilio = await startTwilio();
  const page = await (await privateServer({ env: twilio.env })).people.visit();
  await press(page, "Continue with phone");
  await field(page, "Phone number").fill("201 555 0123");
  twilio.failures.push({ status: 500, code: 20500 });
  await press(page, "Send code");
  await expect(page.getByText("The code couldn't be sent")).toBeVisible();
  await press(page, "Try again");
  await expect(page.getByText("We sent a code to")).toBeVisible();
  await field(page, "Code").fill(lastCode(twilio));
  await expect(page).toHaveURL("/onboarding");
});

test("past a network's share of codes, the screen says who still gets one", async ({
  privateServer,
}) => {
  await using twilio = await startTwilio();
  const { people } = await privateServer({ env: { ...twilio.env, ORBIT_CODES_PER_DAY: "2" } });
  const page = await people.visit("/sign-in/phone");
  await field(page, "Phone number").fill("201 555 0123");
  await press(page, "Send code");
  await press(page, "Change number");
  await field(page, "Phone number").fill("201 555 0124");
  await press(page, "Send code");
  await expect(page.getByText("only if it already has an account")).toBeVisible();
  expect(twilio.delivered).toHaveLength(1);
});

test("Welcome offers a retry while the server cannot be reached", async ({ people }) => {
  const page = await people.visit("/v1/config", {
    viewport: { width: 320, height: 568 },
  });
  await page.route("**/v1/config", (route) => route.abort());
  await page.goto("/");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await page.unroute("**/v1/config");
  await press(page, "Try again");
  await expect(page.getByRole("button", { name: "Continue with phone" })).toBeVisible();
  await screenshot(page, "welcome-small");
});

test("a mail-only community: signing up, and resetting a password", async ({ privateServer }) => {
  await using smtp = await startSmtp();
  const { people } = await privateServer({
    env: { ...smtp.env, ORBIT_EMAIL_DOMAINS: "example.edu" },
  });
  const page = await people.visit();
  await expect(page.getByText("an email at example.edu")).toBeVisible();
  await expect(page.getByRole("button", { name: "Continue with phone" })).toBeHidden();
  await press(page, "Continue with email");
  await press(page, "Create an account");
  await field(page, "Email").fill("Ana@Example.edu ");
  await press(page, "Send code");
  await expect(field(page, "Code")).toBeVisible();
  await field(page, "Code").fill(lastCode(smtp));
  await field(page, "New password").fill("passwordpassword");
  await press(page, "Continue");
  await expect(page.getByText("too easy to guess")).toBeVisible();
  await screenshot(page, "email-code");
  await field(page, "New password").fill(password);
  await press(page, "Continue");
  await expect(page).toHaveURL("/onboarding");
  await expect(field(page, "First name")).toBeVisible();
  await expect(field(page, "Phone number")).toBeHidden();

  const other = await people.visit("/sign-in/email");
  await field(other, "Email").fill("ana@example.edu");
  await field(other, "Password").fill("what was it again");
  await press(other, "Sign in");
  await expect(other.getByText("don't match")).toBeVisible();
  await screenshot(other, "email");
  await press(other, "Forgot your password?");
  await press(other, "Send code");
  await expect(field(other, "Code")).toBeVisible();
  await field(other, "Code").fill(lastCode(smtp));
  await field(other, "New password").fill("a kettle full of stars");
  await other.keyboard.press("Enter");
  await expect(other).toHaveURL("/onboarding");
  await page.reload();
  await expect(page).toHaveURL("/welcome");
});

test("changing the ways in, each after fresh proof", async ({ people, server }) => {
  const ana = await people.join("Ana");
  const email = `${ana.id}@example.com`;
  const page = await ana.open("/settings/account");
  await page.getByRole("button", { name: /^Email/ }).click();
  await expect(page.getByText("Lost that number?")).toBeVisible();
  await screenshot(page, "confirm-by-number");
  await field(page, "Current number").fill(ana.phone);
  const code = await server.codeFor(ana.phone, () => press(page, "Send code"));
  await field(page, "Code").fill(code.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩".charAt(+digit)));
  await prove(page, server, email);
  await page.getByRole("button", { name: /^Password/ }).click();
  await field(page, "New password").fill(password);
  await press(page, "Save");
  await page.getByRole("button", { name: /^Phone number/ }).click();
  const phone = newNumber();
  await prove(page, server, phone);
  await expect(page.getByText("Number saved")).toBeVisible();
  await screenshot(page, "account");
  expect((await people.signIn(phone)).id).toBe(ana.id);

  const other = await people.visit("/sign-in/email");
  await field(other, "Email").fill(email);
  await field(other, "Password").fill(password);
  await press(other, "Sign in");
  await atHome(other);

  await other.goto("/settings/phone");
  await field(other, "Current password").fill("what was it again");
  await press(other, "Continue");
  await expect(other.getByText("That isn't your current password")).toBeVisible();
  await screenshot(other, "confirm-by-password");
  await field(other, "Current password").fill(password);
  await press(other, "Continue");
  await expect(field(other, "Phone number")).toBeVisible();

  await other.goto("/settings/password");
  await press(other, "Get a code by email");
  await field(other, "Code").fill(await server.codeFor(email, () => press(other, "Send code")));
  await field(other, "New password").fill("a kettle full of stars");
  await press(other, "Save");
  await expect(page).toHaveURL("/welcome");
});

test("signing another device out returns it to Welcome", async ({ people, server }) => {
  const ana = await people.join("Ana");
  const laptop = await people.visit();
  await signInByPhone(laptop, server, ana.phone);
  await atHome(laptop);
  const page = await ana.open("/settings/devices");
  await expect(page.getByText("This device")).toBeVisible();
  await screenshot(page, "devices");
  await page.getByRole("button", { name: /^Sign out .*Chrome/ }).click();
  await expect(laptop).toHaveURL("/welcome");
});

test("an idle account asks for its birth date", async ({ people, server }) => {
  const ana = await people.join("Ana", { birthDate: "1990-03-04" });
  makeIdle(server, ana.id);
  const page = await people.visit();
  await signInByPhone(page, server, ana.phone);
  await field(page, "Month").fill("4");
  await field(page, "Day").fill("4");
  await field(page, "Year").fill("1990");
  await press(page, "Continue");
  await expect(page.getByText("That isn't the birth date")).toBeVisible();
  await screenshot(page, "idle");
  await field(page, "Month").fill("3");
  await press(page, "Continue");
  await atHome(page);
});

test("a number's new owner starts afresh, and the operator restores the old one", async ({
  people,
  server,
}) => {
  const ana = await people.join("Ana");
  makeIdle(server, ana.id);
  const page = await people.visit();
  await signInByPhone(page, server, ana.phone);
  await press(page, "This isn't my account");
  await press(page, "Use this number");
  await expect(page).toHaveURL("/onboarding");

  const phone = newNumber();
  expect(await server.orbit("restore-account", ana.phone, phone)).toContain(
    "Ana gets the account back",
  );
  expect((await people.signIn(phone)).id).toBe(ana.id);
});

test("the operator grants and revokes moderation while the server runs", async ({
  people,
  server,
}) => {
  const ana = await people.join("Ana");
  await server.orbit("moderator", "grant", "+1", ana.phone.slice(2));
  expect(await ana.call(accountRoutes.me)).toMatchObject({ role: "moderator" });
  await server.orbit("moderator", "revoke", ana.phone);
  expect(await ana.call(accountRoutes.me)).toMatchObject({ role: "member" });
  await expect(server.grantModerator("nobody@example.com")).rejects.toThrow("No account has");
});

test("one tap enters the demo", async ({ privateServer }) => {
  const { people } = await privateServer({ command: "demo" });
  const page = await people.visit("/", { viewport: { width: 1280, height: 800 } });
  await expect(page.getByRole("button", { name: "Explore the demo" })).toBeVisible();
  await screenshot(page, "welcome-desktop");
  await press(page, "Explore the demo");
  await expect(page.getByText("Connected").first()).toBeVisible();
});

test("a code outlives a reload, and is found in a pasted line", async ({ people, server }) => {
  const phone = newNumber();
  const page = await people.visit("/sign-in/phone");
  await field(page, "Phone number").fill(phone);
  const code = await server.codeFor(phone, () => press(page, "Send code"));
  await field(page, "Code").waitFor();

  await page.reload();
  await field(page, "Phone number").fill(phone);
  await press(page, "Send code");
  await field(page, "Code").fill(`Code for ${phone}: ${code}. It lasts 10 minutes.`);

  await expect(page).toHaveURL(/onboarding/);
});
