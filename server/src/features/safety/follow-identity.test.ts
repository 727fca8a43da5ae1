import { accountRoutes } from "@orbit/contract/api/accounts";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { identityHash } from "#features/accounts/identities";
import { deleteMe, gridOf, share, verify } from "#testing/contacts";
import { nextPhone, type TestMember } from "#testing/members";
import { block, report, returnAs, startCase, suspend, unblock } from "#testing/safety";
import { enterByCode } from "#testing/sign-in";
import { connect } from "#testing/ties";
import { accountsKnownBy } from "./lineage.ts";

async function findEachOther(one: TestMember, other: TestMember) {
  await share(one, other.phone);
  await share(other, one.phone);
  return [...(await gridOf(one)), ...(await gridOf(other))].length;
}
const statusOf = async (member: TestMember) => (await member.call(accountRoutes.me)).status;

test("a block follows someone who returns, and nothing tells the blocker", async () => {
  const { server, ana, ben } = await startCase();
  await block(ana, ben);
  const known = () =>
    Promise.all([
      ana.call(safetyRoutes.blocked),
      ana.call(safetyRoutes.past),
      server.context.db.selectFrom("events").select("seq").where("userId", "=", ana.id).execute(),
    ]);
  const before = await known();
  await deleteMe(ben);
  const again = await returnAs(server, "Bea", ben.phone);
  expect(await known()).toEqual(before);
  expect(await findEachOther(ana, again)).toBe(0);
  await expect(block(ana, again)).rejects.toMatchObject({ code: "notFound" });

  await deleteMe(again);
  const third = await returnAs(server, "Bo", ben.phone);
  expect(await findEachOther(ana, third)).toBe(0);
  await unblock(ana, ben);
  expect(await findEachOther(ana, third)).toBe(2);
});

test("deleting and returning before anyone acts escapes neither block nor suspension", async () => {
  const { server, ana, ben, mo } = await startCase();
  await deleteMe(ben);
  const again = await returnAs(server, "Bea", ben.phone);
  await block(ana, ben);
  expect(await findEachOther(ana, again)).toBe(0);
  await suspend(mo, await report(ana, ben));
  expect(await statusOf(again)).toBe("suspended");
});

test("a blocker who returns is still protected, by a list with no names", async () => {
  const { server, ana, ben } = await startCase();
  await block(ana, ben);
  await deleteMe(ana);
  expect(await server.context.db.selectFrom("blocks").selectAll().execute()).toEqual([]);
  await deleteMe(ben);
  const benAgain = await returnAs(server, "Bea", ben.phone);
  const anaAgain = await returnAs(server, "Ann", ana.phone);
  expect(await findEachOther(anaAgain, benAgain)).toBe(0);
  const { items } = await anaAgain.call(safetyRoutes.blocked);
  expect(items).toMatchObject([{ personId: ben.id, firstName: null }]);
  await unblock(anaAgain, ben);
  expect(await findEachOther(anaAgain, benAgain)).toBe(2);
});

test("a block that a returning blocker lifts is not brought back by their old email", async () => {
  const { server, ana, ben } = await startCase();
  await verify(ana, "ana@example.com");
  await block(ana, ben);
  await deleteMe(ana);
  const again = await returnAs(server, "Ann", ana.phone);
  await unblock(again, ben);
  await connect(again, ben);
  await verify(again, "ana@example.com");
  expect(await gridOf(again)).toEqual(["Ben:connected"]);
});

test("an account that was made ready with a cast-off email escapes nothing", async () => {
  const { server, ana, ben, mo } = await startCase();
  await verify(ben, "first@example.com");
  await verify(ben, "second@example.com", "first@example.com");
  const spare = await server.join("Bea");
  await verify(spare, "first@example.com");
  await block(ana, ben);
  await suspend(mo, await report(ana, ben));
  await deleteMe(ben);

  await verify(spare, ben.phone, spare.phone);
  expect(await statusOf(spare)).toBe("suspended");
  await mo.call(moderationRoutes.unsuspend, { params: { personId: spare.id }, body: {} });
  expect(await findEachOther(ana, { ...spare, phone: ben.phone })).toBe(0);
});

test("after a change of number, both numbers stay blocked, and later acts spare the old one", async () => {
  const { server, ana, ben, mo } = await startCase();
  await block(ana, ben);
  const phone = nextPhone();
  await verify(ben, phone, ben.phone);
  const newHolder = await returnAs(server, "Bea", ben.phone);
  expect(await findEachOther(ana, { ...ben, phone })).toBe(0);
  expect(await findEachOther(ana, newHolder)).toBe(0);
  await suspend(mo, await report(ana, ben));
  expect(await statusOf(newHolder)).toBe("active");
});

test("adding a blocked email to another account ends that account's connection", async () => {
  const { server, ana, ben } = await startCase();
  await verify(ben, "ben@example.com");
  await block(ana, ben);
  await deleteMe(ben);
  const second = await server.join("Bea");
  await connect(ana, second);
  await verify(second, "ben@example.com");
  await unblock(ana, ben);
  expect(await gridOf(ana)).toEqual([]);
});

test("a suspension follows without its message, and once lifted stays lifted", async () => {
  const { server, ana, ben, mo } = await startCase();
  await verify(ben, "ben@example.com");
  await suspend(mo, await report(ana, ben), { message: "For Ben only" });
  await deleteMe(ben);
  const again = await returnAs(server, "Bea", ben.phone);
  expect(await statusOf(again)).toBe("suspended");
  const { suspension } = await again.call(moderationRoutes.ownSuspension);
  expect(suspension).toMatchObject({ inherited: true, message: null, appeal: null });
  await mo.call(moderationRoutes.unsuspend, { params: { personId: again.id }, body: {} });
  await verify(again, "ben@example.com");
  expect(await statusOf(again)).toBe("active");
});

test("an inherited suspension ends when the first would have", async () => {
  const { server, ana, ben, mo } = await startCase();
  await suspend(mo, await report(ana, ben), { days: 7 });
  await deleteMe(ben);
  server.clock.advance(6 * DAY);
  const again = await returnAs(server, "Bea", ben.phone);
  expect(await statusOf(again)).toBe("suspended");
  server.clock.advance(DAY);
  await server.jobs.drain();
  expect(await statusOf(again)).toBe("active");
});

test.each([
  [364, "suspended"],
  [366, "active"],
])("after %i days a returning number is %s", async (days, status) => {
  const { server, ana, ben, mo } = await startCase();
  await suspend(mo, await report(ana, ben));
  await deleteMe(ben);
  server.clock.advance(days * DAY);
  await server.jobs.drain();
  expect(await statusOf(await returnAs(server, "Bea", ben.phone))).toBe(status);
});

test("after a year no block follows, in either direction", async () => {
  const { server, ana, ben } = await startCase();
  await block(ana, ben);
  await block(ben, ana);
  await deleteMe(ben);
  server.clock.advance(366 * DAY);
  await server.jobs.drain();
  for (const table of ["formerIdentities", "keptBlocks"] as const)
    expect(await server.context.db.selectFrom(table).selectAll().execute()).toEqual([]);
  expect(await findEachOther(ana, await returnAs(server, "Bea", ben.phone))).toBe(2);
});

test("disowning an idle account escapes no later suspension", async () => {
  const { server, ana, ben, mo } = await startCase();
  await block(ben, ana);
  server.clock.advance(91 * DAY);
  const returned = await enterByCode(server, { phone: ben.phone }, { notMine: true });
  await suspend(mo, await report(ana, ben));
  expect(await statusOf(returned)).toBe("suspended");
});

test("a number's earlier accounts are each visited once, however often it returned", async () => {
  const { server, ben } = await startCase();
  await deleteMe(ben);
  const second = await returnAs(server, "Bea", ben.phone);
  await deleteMe(second);
  const third = await returnAs(server, "Bo", ben.phone);
  const { db, keys } = server.context;
  const known = await accountsKnownBy(db, [identityHash(keys, ben.phone)]);
  expect(known.sort()).toEqual([ben.id, second.id, third.id].sort());
});
