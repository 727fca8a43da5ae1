import { accountLimits, accountRoutes as routes } from "@orbit/contract/api/accounts";
import { type Client, createClient } from "@orbit/contract/client";
import { expect, test } from "vitest";
import { verify } from "#testing/contacts";
import { nextPhone } from "#testing/members";
import { anotherCode, confirmed, enterByCode, PASSWORD, printedCode } from "#testing/sign-in";
import { startTestServer, type TestServer } from "#testing/test-server";
import { restoreAccount } from "./operator.ts";

const email = "ana@example.com";
const refused = Array(3).fill("confirmationNeeded");
let emailsGiven = 0;

/** Tries to replace the number, the email and the password, with good codes for the new ones. */
async function takeOver(server: TestServer, { call }: { call: Client }, confirmation?: string) {
  const [phone, email] = [nextPhone(), `new${emailsGiven++}@example.com`];
  const byPhone = { phone, code: await printedCode(server, { phone }), confirmation };
  const byEmail = { email, code: await printedCode(server, { email }), confirmation };
  const changes = await Promise.allSettled([
    call(routes.setPhone, { body: byPhone }),
    call(routes.setEmail, { body: byEmail }),
    call(routes.setPassword, { body: { password: "a kettle full of stars", confirmation } }),
  ]);
  return changes.map((change) => (change.status === "rejected" ? change.reason.code : "ok"));
}

async function anaWithEmail() {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  await verify(ana, email);
  return { server, ana };
}

test("holding a signed-in device is not enough to change a way in", async () => {
  const { server, ana } = await anaWithEmail();
  for (const forged of [undefined, "", "junk", ana.token])
    expect(await takeOver(server, ana, forged)).toEqual(refused);
  expect((await enterByCode(server, { phone: ana.phone })).id).toBe(ana.id);
});

test.each(["number", "email", "password"])("the account's %s alone is enough", async (way) => {
  const { server, ana } = await anaWithEmail();
  const device = await enterByCode(server, { email });
  const { confirmation } = await (way === "password"
    ? device.call(routes.confirm, { body: { password: PASSWORD } })
    : confirmed(server, device, way === "email" ? { email } : { phone: ana.phone }));
  expect(await takeOver(server, device, confirmation)).toEqual(["ok", "ok", "ok"]);
});

test("a wrong password, a wrong or used code, and a code to another address prove nothing", async () => {
  const { server, ana } = await anaWithEmail();
  const ben = await server.join("Ben");
  await expect(ana.call(routes.confirm, { body: { password: "" } })).rejects.toMatchObject({
    code: "wrongCurrentPassword",
  });
  for (const phone of [nextPhone(), ben.phone])
    await expect(confirmed(server, ana, { phone })).rejects.toMatchObject({ code: "notOnAccount" });

  const code = await printedCode(server, { email });
  const confirm = (code: string) => ana.call(routes.confirm, { body: { email, code } });
  await expect(confirm(anotherCode(code))).rejects.toMatchObject({ code: "wrongCode" });
  await confirm(code);
  await expect(confirm(code)).rejects.toMatchObject({ code: "wrongCode" });
});

test("guesses at the password are throttled here too", async () => {
  const server = await startTestServer();
  const ana = await enterByCode(server, { email });
  const guess = (password: string) =>
    ana.call(routes.confirm, { body: { password } }).catch((error) => error.code);
  await Promise.all(
    Array.from({ length: accountLimits.passwordFailuresPerPair }, () => guess("a")),
  );
  expect(await guess(PASSWORD)).toBe("passwordLimit");
});

test("a confirmation holds on one device, for a short time, and signs nobody in", async () => {
  const { server, ana } = await anaWithEmail();
  const other = await enterByCode(server, { phone: ana.phone });
  const { confirmation } = await confirmed(server, ana, { email });
  expect(await takeOver(server, other, confirmation)).toEqual(refused);
  await expect(
    createClient({ serverUrl: server.url, token: confirmation })(routes.me),
  ).rejects.toMatchObject({ code: "unauthorized" });
  server.clock.advance(accountLimits.confirmationLifeMs);
  expect(await takeOver(server, ana, confirmation)).toEqual(refused);
});

test("onboarding's first number needs none, and nothing else is let off", async () => {
  const server = await startTestServer();
  const ana = await enterByCode(server, { email });
  expect(await takeOver(server, ana)).toEqual(["ok", ...refused.slice(1)]);
  expect(await takeOver(server, ana)).toEqual(refused);

  const ben = await enterByCode(server, { email: "ben@example.com" });
  await server.context.write([ben.id], ({ db }) =>
    db.updateTable("users").set({ profileComplete: 1 }).where("id", "=", ben.id).execute(),
  );
  expect(await takeOver(server, ben)).toEqual(refused);
});

test("the operator moves an account whose only way in was a lost number", async () => {
  const { server, ana } = await anaWithEmail();
  const ben = await server.join("Ben");
  const phone = nextPhone();
  const move = (lost: string, to: string) =>
    restoreAccount(server.context, lost, to, { stillHeld: true });
  await expect(restoreAccount(server.context, ben.phone, phone)).rejects.toThrow("--still-held");
  await expect(move(ana.phone, phone)).rejects.toThrow("has an email");
  await expect(move(ben.phone, ana.phone)).rejects.toThrow("has an account");
  await ben.call(routes.me);

  await move(ben.phone, phone);
  await expect(ben.call(routes.me)).rejects.toMatchObject({ code: "unauthorized" });
  expect((await enterByCode(server, { phone: ben.phone })).id).not.toBe(ben.id);
  expect((await enterByCode(server, { phone })).id).toBe(ben.id);
});
