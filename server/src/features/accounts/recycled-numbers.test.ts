import { accountLimits, accountRoutes } from "@orbit/contract/api/accounts";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { suspend } from "#features/moderation/suspensions";
import { gridOf, verify } from "#testing/contacts";
import { nextPhone } from "#testing/members";
import { lastCode, startTwilio } from "#testing/senders";
import { anotherCode, confirmed, enter, enterByCode, printedCode } from "#testing/sign-in";
import { startTestServer } from "#testing/test-server";
import { connect } from "#testing/ties";
import { checkSignInSettings } from "./check-settings.ts";
import { restoreAccount } from "./operator.ts";
import { statusOf } from "./users.ts";

const birthDate = "1994-05-17";
const email = "ana@example.com";

async function idleAna() {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await connect(ana, ben);
  server.clock.advance(accountLimits.idleMs);
  return { server, ana, ben, phone: ana.phone };
}

test("an account in use opens with a code, and cannot be disowned", async () => {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  server.clock.advance(89 * DAY);
  await ana.call(accountRoutes.signOut);
  server.clock.advance(89 * DAY);
  expect((await enterByCode(server, { phone: ana.phone }, { notMine: true })).id).toBe(ana.id);
});

test("an idle one needs the birth date too, and says so only after the code", async () => {
  const { server, ana, phone } = await idleAna();
  const code = await printedCode(server, { phone });
  await expect(enter(server, { phone, code: anotherCode(code), birthDate })).rejects.toMatchObject({
    code: "wrongCode",
  });
  await expect(enter(server, { phone, code })).rejects.toMatchObject({ code: "numberIdle" });
  expect((await enter(server, { phone, code, birthDate })).id).toBe(ana.id);
  expect((await enterByCode(server, { phone })).id).toBe(ana.id);
});

test("five wrong dates end the guessing, whatever the codes, but the number can still be freed", async () => {
  const { server, ana, phone } = await idleAna();
  const refusals = [];
  for (const guess of ["1990", "1991", "1992", "1993", "1995", "1994"]) {
    server.clock.advance(DAY);
    const tried = enterByCode(server, { phone }, { birthDate: `${guess}-05-17` });
    refusals.push(await tried.catch((error) => error.code));
  }
  expect(refusals).toEqual([
    ...Array(4).fill("wrongBirthDate"),
    "birthDateLimit",
    "birthDateLimit",
  ]);
  server.clock.advance(DAY);
  expect((await enterByCode(server, { phone }, { notMine: true })).id).not.toBe(ana.id);
});

test("a freed number starts afresh, and the old account is hidden until it is restored", async () => {
  const { server, ana, ben, phone } = await idleAna();
  const newcomer = await enterByCode(server, { phone }, { notMine: true });
  expect(await newcomer.call(accountRoutes.me)).toMatchObject({ profileComplete: false });
  await expect(ana.call(accountRoutes.me)).rejects.toMatchObject({ code: "unauthorized" });
  expect(await gridOf(ben)).toHaveLength(0);

  await expect(restoreAccount(server.context, phone, phone)).rejects.toThrow("has an account");
  await expect(restoreAccount(server.context, ben.phone, email)).rejects.toThrow("No account");
  const newPhone = nextPhone();
  expect(await restoreAccount(server.context, phone, newPhone)).toContain(
    "Ana gets the account back",
  );
  expect(await gridOf(ben)).toHaveLength(0);
  expect((await enterByCode(server, { phone: newPhone })).id).toBe(ana.id);
  expect(await gridOf(ben)).toHaveLength(1);

  server.clock.advance(2 * accountLimits.orphanKeptMs);
  await server.jobs.drain();
  expect(await statusOf(server.context.db, ana.id)).toBe("active");
});

test("an orphaned account that nobody claims is deleted", async () => {
  const { server, ana, phone } = await idleAna();
  await enterByCode(server, { phone }, { notMine: true });
  for (const [days, status] of [
    [89, "orphaned"],
    [2, "deleted"],
  ] as const) {
    server.clock.advance(days * DAY);
    await server.jobs.drain();
    expect(await statusOf(server.context.db, ana.id)).toBe(status);
  }
  await expect(restoreAccount(server.context, phone, email)).rejects.toThrow("No account");
});

test("restoring an account does not lift its suspension", async () => {
  const { server, ana, phone } = await idleAna();
  const terms = { reportId: "report", reason: "spam", message: null, until: null } as const;
  await server.context.write([ana.id], (tx) => suspend(tx, ana.id, terms));
  await enterByCode(server, { phone }, { notMine: true });
  await restoreAccount(server.context, phone, email);
  const restored = await enterByCode(server, { email });
  expect(await restored.call(accountRoutes.me)).toMatchObject({ id: ana.id, status: "suspended" });
});

test("a member can take an idle account's number, and one with an email lives on", async () => {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await verify(ana, email);
  server.clock.advance(accountLimits.idleMs);
  const fresh = await confirmed(server, ben, { phone: ben.phone });
  const body = {
    ...fresh,
    phone: ana.phone,
    code: await printedCode(server, { phone: ana.phone }),
  };
  await expect(ben.call(accountRoutes.setPhone, { body })).rejects.toMatchObject({
    code: "numberIdle",
  });
  await ben.call(accountRoutes.setPhone, { body: { ...body, notMine: true } });
  expect(await ana.call(accountRoutes.me)).toMatchObject({
    status: "active",
    phoneCountry: null,
    email,
  });
});

test("an email with no password and no mail sender is no way in", async () => {
  await using twilio = await startTwilio();
  const server = await startTestServer({ environment: twilio.env });
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await verify(ana, email);
  await verify(ben, "ben@example.com");
  async function enterByText(phone: string) {
    await server.anonymous(accountRoutes.sendCode, { body: { phone } });
    return enter(server, { phone, code: lastCode(twilio), notMine: true });
  }
  server.clock.advance(accountLimits.idleMs);
  await enterByText(ana.phone);
  expect(await statusOf(server.context.db, ana.id)).toBe("orphaned");
  await expect(checkSignInSettings(server.context)).resolves.toBeUndefined();

  for (const [member, stillHeld] of [
    [ana, false],
    [ben, true],
  ] as const) {
    const phone = nextPhone();
    await restoreAccount(server.context, member.phone, phone, { stillHeld });
    expect((await enterByText(phone)).id).toBe(member.id);
  }
});

test("an idle account with no birth date to ask for is not opened", async () => {
  const server = await startTestServer();
  const phone = nextPhone();
  const unfinished = await enterByCode(server, { phone });
  server.clock.advance(accountLimits.idleMs);
  expect((await enterByCode(server, { phone })).id).not.toBe(unfinished.id);
});
