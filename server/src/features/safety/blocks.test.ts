import { connectionRoutes } from "@orbit/contract/api/connections";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { newId } from "#platform/ids";
import { inboxOf, say } from "#testing/chat";
import { deleteMe, gridOf, hide, share } from "#testing/contacts";
import type { TestMember } from "#testing/members";
import { block, report, startCase, suspend, unblock } from "#testing/safety";
import { listen } from "#testing/sockets";
import { connect } from "#testing/ties";

const blockedBy = async (member: TestMember) => (await member.call(safetyRoutes.blocked)).items;
const pastOf = async (member: TestMember) => (await member.call(safetyRoutes.past)).items;

test("a block ends the connection, the thread and messaging for both", async () => {
  const { ana, ben } = await startCase();
  await block(ana, ben);
  for (const member of [ana, ben]) {
    expect(await gridOf(member)).toEqual([]);
    expect(await inboxOf(member)).toEqual([]);
  }
  await expect(say(ben, ana, "Hello?")).rejects.toMatchObject({ code: expect.any(String) });
  expect(await blockedBy(ana)).toMatchObject([{ personId: ben.id, firstName: "Ben" }]);
  expect(await blockedBy(ben)).toEqual([]);
});

test("repeating a block or an unblock changes nothing", async () => {
  const { ana, ben } = await startCase();
  await block(ana, ben);
  const once = await blockedBy(ana);
  await Promise.all([block(ana, ben), block(ana, ben)]);
  expect(await blockedBy(ana)).toEqual(once);
  await unblock(ana, ben);
  await unblock(ana, ben);
  expect(await blockedBy(ana)).toEqual([]);
});

test("unblocking restores a contact but not the connection, and not past the other's block", async () => {
  const { ana, ben } = await startCase();
  await share(ana, ben.phone);
  await block(ana, ben);
  await block(ben, ana);
  await unblock(ana, ben);
  expect(await gridOf(ana)).toEqual([]);
  await unblock(ben, ana);
  expect(await gridOf(ana)).toEqual(["Ben:contact"]);
});

test("a block cancels a pending request for good", async () => {
  const { server, ana } = await startCase();
  const cy = await server.join("Cy");
  await share(cy, ana.phone);
  await cy.call(connectionRoutes.request, { body: { toId: ana.id } });
  await block(ana, cy);
  await unblock(ana, cy);
  expect((await ana.call(connectionRoutes.incoming)).items).toEqual([]);
});

test("strangers, hidden contacts, missing people and oneself are alike", async () => {
  const { server, ana, mo } = await startCase();
  const cy = await server.join("Cy");
  await share(ana, cy.phone);
  await hide(cy, ana.phone);
  for (const person of [mo, cy, { id: "0123456789abcdef" }, ana]) {
    for (const act of [block, report])
      await expect(act(ana, person)).rejects.toMatchObject({ code: "notFound", field: undefined });
  }
});

test("past connections look the same whatever happened, and each can be reported and blocked", async () => {
  const { server, ana, ben, mo } = await startCase();
  const [left, suspended, withdrew, paused, deleted] = await server.joinAll(
    "Cy",
    "Di",
    "Ed",
    "Flo",
    "Gus",
  );
  await connect(ana, left);
  await connect(ana, suspended);
  const ask = async (member: TestMember) => {
    await share(member, ana.phone);
    return member.call(connectionRoutes.request, { body: { toId: ana.id } });
  };
  await ask(paused);
  await ask(deleted);
  const { id } = await ask(withdrew);
  expect(await pastOf(ana)).toEqual([]);

  await block(ben, ana);
  await left.call(connectionRoutes.disconnect, { params: { personId: ana.id } });
  await suspend(mo, await report(ana, suspended));
  await withdrew.call(connectionRoutes.cancel, { params: { id } });
  await paused.call(privacyRoutes.update, { body: { paused: true } });
  await deleteMe(deleted);

  const newestFirst = [deleted, paused, withdrew, suspended, left, ben];
  const rows = newestFirst.map(({ id, firstName }) => ({ personId: id, firstName }));
  expect(await pastOf(ana)).toEqual(rows.map((row) => ({ ...row, blocked: false })));
  for (const person of newestFirst.toReversed()) {
    await report(ana, person);
    await block(ana, person);
  }
  expect(await blockedBy(ana)).toMatchObject(rows);
  expect((await pastOf(ana)).every((row) => row.blocked)).toBe(true);
});

test("a past connection leaves the list on reconnecting, or after a year", async () => {
  const { server, ana, ben } = await startCase();
  const disconnect = () => ben.call(connectionRoutes.disconnect, { params: { personId: ana.id } });
  await disconnect();
  await connect(ana, ben);
  expect(await pastOf(ana)).toEqual([]);
  await disconnect();
  server.clock.advance(364 * DAY);
  await server.jobs.drain();
  expect(await pastOf(ana)).toHaveLength(1);
  server.clock.advance(2 * DAY);
  await server.jobs.drain();
  expect(await pastOf(ana)).toEqual([]);
});

test("a deleted connection can be blocked from their thread, which then goes", async () => {
  const { ana, ben } = await startCase();
  await say(ben, ana, "Bye");
  await deleteMe(ben);
  await block(ana, ben);
  expect(await blockedBy(ana)).toMatchObject([{ personId: ben.id, firstName: null }]);
  expect(await inboxOf(ana)).toEqual([]);
});

test("a suspended hub reaches everyone's past connections, a chunk to a write", async () => {
  const { server, ana, ben, mo } = await startCase();
  const { db, write } = server.context;
  const ties = Array.from({ length: 1200 }, () => ({
    userId: ben.id,
    otherId: newId(),
    quiet: 0 as const,
    otherQuiet: 0 as const,
    createdAt: 1,
  }));
  await write([ben.id], (tx) => tx.db.insertInto("connections").values(ties).execute());
  await suspend(mo, await report(ana, ben));
  await server.jobs.drain();

  const remembered = await db.selectFrom("pastTies").select("endedAt").execute();
  const writes = Map.groupBy(remembered, (tie) => tie.endedAt).values();
  expect([...writes].map((rows) => rows.length).sort()).toEqual([201, 500, 500]);
  expect(await pastOf(ana)).toMatchObject([{ personId: ben.id }]);
});

test("someone with no connection gets no event from a block, as from hiding", async () => {
  const { server, ana } = await startCase();
  const cy = await server.join("Cy");
  await share(cy, ana.phone);
  await cy.call(connectionRoutes.request, { body: { toId: ana.id } });
  const eventsOfCy = async () =>
    (await listen(cy, 0)).frames.filter(({ type }) => type !== "ready");
  const before = await eventsOfCy();
  await block(ana, cy);
  expect((await eventsOfCy()).slice(before.length)).toEqual([]);
});
