import { chatRoutes, conversationIdOf } from "@orbit/contract/api/chat";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { expect, test } from "vitest";
import { everyRow } from "#platform/database/paging";
import { newId } from "#platform/ids";
import { say } from "#testing/chat";
import { block, report, startCase, suspend } from "#testing/safety";
import { listen } from "#testing/sockets";
import { startTestServer } from "#testing/test-server";
import { connect } from "#testing/ties";
import { loadEmptyConversations, loadMembers } from "../../demo/bulk-load.ts";

test("a large inbox pages whole, newest first and then by id", async () => {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  const sides = Array.from({ length: 400 }, (_, index) => ({
    userId: ana.id,
    otherId: newId(),
    createdAt: index % 7,
  }));
  const profile = { firstName: "Ben", birthDate: "1990-01-01" };
  await loadMembers(
    server.context,
    sides.map(({ otherId: id }) => ({ id, joinedAt: 0, profile, photoFileKeys: [] })),
  );
  await loadEmptyConversations(server.context, sides);

  const inbox = await Array.fromAsync(
    everyRow(({ cursor }) => ana.call(chatRoutes.conversations, { query: { cursor, limit: 150 } })),
  );
  const expected = sides.map((side) => side.createdAt + conversationIdOf(ana.id, side.otherId));
  expect(inbox.map((row) => row.lastMessageAt + row.id)).toEqual(expected.sort().reverse());
});

test("a suspended person's thread leaves no more of a gap than a blocker's", async () => {
  const { server, ana, ben, mo } = await startCase();
  const [cy, di] = await server.joinAll("Cy", "Di");
  for (const other of [cy, di]) await connect(ana, other);
  for (const other of [ben, di]) {
    server.clock.advance(1);
    await say(other, ana, "Hello");
  }
  await block(di, ana);
  await suspend(mo, await report(ana, ben));
  expect(await ana.call(chatRoutes.conversations, { query: { limit: 1 } })).toMatchObject({
    items: [{ firstName: "Cy" }],
    nextCursor: null,
  });
});

test("an open app hears that a suspended person's thread has gone, and that it is back", async () => {
  const { server, ana, ben, mo } = await startCase();
  await say(ben, ana, "Hello");
  const socket = await listen(ana);
  await suspend(mo, await report(ana, ben));
  await server.jobs.drain();
  expect(await socket.next("conversation")).toMatchObject({ conversation: null });
  await socket.next("ties");

  await mo.call(moderationRoutes.unsuspend, { params: { personId: ben.id }, body: {} });
  await server.jobs.drain();
  expect(await socket.next("conversation")).toMatchObject({
    conversation: { firstName: "Ben", unread: 1 },
  });
});
