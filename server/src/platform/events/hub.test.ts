import { randomUUID } from "node:crypto";
import { accountRoutes } from "@orbit/contract/api/accounts";
import { closeCodes, realtimeLimits, type ServerFrame } from "@orbit/contract/events";
import { expect, test } from "vitest";
import { setStatus } from "#features/accounts/users";
import { sendMessage } from "#features/chat/send";
import { sever } from "#features/connections/ties";
import { say, startChat } from "#testing/chat";
import { deleteMe } from "#testing/contacts";
import { listen, openSocket } from "#testing/sockets";
import { EVENTS_PER_CATCH_UP } from "./event-log.ts";
import { meChanged } from "./kinds.ts";

const textsIn = (frames: ServerFrame[]) =>
  frames.flatMap((frame) => (frame.type === "message" ? frame.message.text : []));

test("a socket gets what came after its cursor, and without one starts now", async () => {
  const { ana, ben } = await startChat();
  const live = await listen(ben);
  await say(ana, ben, "1");
  const { cursor } = await live.next("message");
  await say(ana, ben, "2");

  const [resumed, fresh] = [await listen(ben, cursor), await listen(ben)];
  await say(ana, ben, "3");
  await expect.poll(() => textsIn(resumed.frames)).toEqual(["2", "3"]);
  await expect.poll(() => textsIn(fresh.frames)).toEqual(["3"]);
});

test("sockets that join while messages flow get each one once, in order", async () => {
  const { ana, ben } = await startChat();
  const texts = Array.from({ length: 150 }, (_, index) => String(index));
  const joining = [];
  for (const [index, text] of texts.entries()) {
    if (index % 10 === 0) joining.push(listen(ben, 0));
    await say(ana, ben, text);
  }
  for (const { frames } of await Promise.all(joining))
    await expect.poll(() => textsIn(frames)).toEqual(texts);
});

test("a long catch-up is not taken for a flood", async () => {
  const { server, ben } = await startChat();
  const count = 3 * realtimeLimits.framesPerMinute * EVENTS_PER_CATCH_UP;
  await Promise.all(
    Array.from({ length: count }, () =>
      server.context.write([ben.id], async (tx) => tx.publish(meChanged, ben.id, null)),
    ),
  );
  const { frames } = await openSocket(server.url, { token: ben.token, after: 0 });
  await expect.poll(() => frames.at(-1)?.type).toBe("ready");
  expect(frames.filter(({ type }) => type === "me").length).toBeGreaterThanOrEqual(count);
});

test("a cursor that is too old, or ahead of the log, gets a reset", async () => {
  const { server, ana, ben } = await startChat();
  await say(ana, ben, "Old");
  server.clock.advance(realtimeLimits.eventsKeptMs + 1);
  await server.jobs.drain();

  for (const after of [0, 10 ** 9]) {
    const socket = await listen(ben, after);
    expect(socket.frames.map(({ type }) => type)).toEqual(["reset", "ready"]);
    await say(ana, ben, "New");
    expect(await socket.next("message")).toMatchObject({ message: { text: "New" } });
  }
});

test("no event outlives the end of a connection, or reaches a third person", async () => {
  const { server, ana, ben } = await startChat();
  const cy = await server.join("Cy");
  await say(ana, ben, "Private");
  expect(textsIn((await listen(cy, 0)).frames)).toEqual([]);
  await server.context.write([ana.id, ben.id], (tx) => sever(tx, ana.id, ben.id));
  expect(JSON.stringify((await listen(ben, 0)).frames)).not.toMatch(/Private|Ana/);
});

test("sign-out, suspension and deletion close sockets and refuse new ones", async () => {
  const { server, ana, ben } = await startChat();
  const cy = await server.join("Cy");
  const endings = [
    [ana, closeCodes.unauthorized, () => ana.call(accountRoutes.signOut)],
    [cy, closeCodes.unauthorized, () => deleteMe(cy)],
    [
      ben,
      closeCodes.suspended,
      () => server.context.write([ben.id], (tx) => setStatus(tx, ben.id, "suspended")),
    ],
  ] as const;
  for (const [member, code, end] of endings) {
    const socket = await listen(member);
    await end();
    expect(await socket.closed).toBe(code);
    const again = await openSocket(server.url, { token: member.token, after: 0 });
    expect([await again.closed, again.frames]).toEqual([code, []]);
    await expect.poll(() => server.hub.subscribersOf(member.id)).toEqual([]);
  }
});

test("a member's oldest socket makes way for one too many", async () => {
  const { server, ana } = await startChat();
  const first = await listen(ana);
  for (let count = 0; count < realtimeLimits.socketsPerMember; count++) await listen(ana);
  expect(await first.closed).toBe(closeCodes.tooMuch);
  expect(server.hub.subscribersOf(ana.id)).toHaveLength(realtimeLimits.socketsPerMember);
});

test("a message's event is the same live as on catching up", async () => {
  const { ana, ben } = await startChat();
  const { id: replyTo } = await say(ben, ana, "Lunch?");
  const live = [await listen(ana), await listen(ben)];
  await say(ana, ben, "Yes", { replyTo });
  for (const [index, member] of [ana, ben].entries()) {
    const caughtUp = await listen(member, live[index].frames[0].cursor);
    expect(await live[index].next("message")).toEqual(await caughtUp.next("message"));
  }
});

test("a message is not delivered past the end of a connection in the same commit", async () => {
  const { server, ana, ben, id } = await startChat();
  const socket = await listen(ben);
  const send = { userId: ana.id, signInId: ana.signInId, conversationId: id, text: "Late" };
  await Promise.all([
    sendMessage(server.context, { ...send, id: randomUUID() }),
    server.context.write([ana.id, ben.id], (tx) => sever(tx, ben.id, ana.id)),
  ]);
  await socket.next("conversation");
  expect(textsIn(socket.frames)).toEqual([]);
});
