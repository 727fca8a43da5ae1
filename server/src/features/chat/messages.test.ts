import { randomUUID } from "node:crypto";
import { chatLimits, chatRoutes, conversationIdOf } from "@orbit/contract/api/chat";
import { expect, test } from "vitest";
import { setStatus } from "#features/accounts/users";
import { sever } from "#features/connections/ties";
import { inboxOf, say, startChat, threadOf } from "#testing/chat";
import { listen } from "#testing/sockets";
import { connect } from "#testing/ties";
import { recentMessages } from "./evidence.ts";
import { sendMessage } from "./send.ts";

test("a message reaches both threads, both sockets and the inbox", async () => {
  const { ana, ben, id } = await startChat();
  const [anas, bens] = [await listen(ana), await listen(ben)];
  const message = await say(ana, ben, "  Hello 'there' \"Ben\" \\ 👋\u0000 ");

  expect(message).toMatchObject({ seq: 1, senderId: ana.id, text: "Hello 'there' \"Ben\" \\ 👋" });
  expect(await threadOf(ben, id)).toEqual([message]);
  expect(await bens.next("message")).toMatchObject({
    message,
    unread: 1,
    notify: true,
    title: "Ana",
    body: message.text,
  });
  expect(await anas.next("message")).toMatchObject({ message, unread: 0, notify: false });
  expect(await inboxOf(ben)).toMatchObject([
    { id, firstName: "Ana", lastText: message.text, unread: 1 },
  ]);
});

test.each(["123", "1e5", "null", '{"a":1}'])("the text %s stays text", async (text) => {
  const { ana, ben, id } = await startChat();
  await say(ana, ben, text);
  expect(await threadOf(ben, id)).toMatchObject([{ text }]);
});

test("a repeat returns the stored message, and another's id is refused", async () => {
  const { ana, ben, id } = await startChat();
  const first = await say(ana, ben, "Once");
  expect(await say(ana, ben, "Twice", { uuid: first.id.toUpperCase() })).toEqual(first);
  await expect(say(ben, ana, "Mine", { uuid: first.id })).rejects.toMatchObject({ status: 409 });
  expect(await threadOf(ben, id)).toEqual([first]);
  expect(await inboxOf(ben)).toMatchObject([{ unread: 1 }]);
});

test("one batch numbers its messages, merges its repeats and spares its refusals", async () => {
  const { server, ana, ben, id } = await startChat();
  const send = (
    { id: userId, signInId },
    text: string,
    uuid: string = randomUUID(),
    conversationId = id,
  ) =>
    sendMessage(server.context, { userId, signInId, conversationId, id: uuid, text }).then(
      ({ seq }) => seq,
      ({ code }) => code,
    );
  const uuid = randomUUID();
  const outcomes = await Promise.all([
    send(ana, "a", uuid),
    send(ana, "lost", randomUUID(), "missing"),
    send(ben, "b"),
    send(ana, "a", uuid),
    send(ana, "c"),
  ]);
  expect(outcomes).toEqual([1, "notFound", 2, 1, 3]);
  expect(await inboxOf(ben)).toMatchObject([{ unread: 2, lastText: "c" }]);
  expect(await inboxOf(ana)).toMatchObject([{ unread: 1, lastSeq: 3 }]);
});

test("bad input names its field and stores nothing", async () => {
  const { ana, ben, id } = await startChat();
  const refusals = {
    text: [() => say(ana, ben, " \u200b"), () => say(ana, ben, "a".repeat(chatLimits.text + 1))],
    uuid: [() => say(ana, ben, "Hi", { uuid: "one" })],
    replyTo: [() => say(ana, ben, "Hi", { replyTo: randomUUID() })],
    photo: [() => say(ana, ben, "Hi", { photo: "missing" })],
    cursor: [() => ana.call(chatRoutes.messages, { params: { id }, query: { cursor: "-1e12" } })],
  };
  for (const [field, calls] of Object.entries(refusals))
    for (const call of calls) await expect(call()).rejects.toMatchObject({ status: 400, field });
  expect(await threadOf(ana, id)).toEqual([]);
  await say(ana, ben, "👨‍👩‍👧".repeat(chatLimits.text));
  expect((await inboxOf(ben))[0]?.lastText).toBe(`${"👨‍👩‍👧".repeat(chatLimits.preview)}…`);
});

test("threads and inboxes page, latest first", async () => {
  const { server, ana, ben, id } = await startChat();
  await connect(ana, await server.join("Cy"));
  for (const text of ["1", "2", "3"]) await say(ben, ana, text);

  const first = await ana.call(chatRoutes.messages, { params: { id }, query: { limit: 2 } });
  const query = { limit: 2, cursor: first.nextCursor! };
  const second = await ana.call(chatRoutes.messages, { params: { id }, query });
  expect(first.items).toMatchObject([{ text: "3" }, { text: "2" }]);
  expect(second).toMatchObject({ items: [{ text: "1" }], nextCursor: null });

  const top = await ana.call(chatRoutes.conversations, { query: { limit: 1 } });
  const rest = await ana.call(chatRoutes.conversations, { query: { cursor: top.nextCursor! } });
  expect([...top.items, ...rest.items]).toMatchObject([
    { firstName: "Ben" },
    { firstName: "Cy", lastText: null },
  ]);
});

test("reading moves forward only, and reaches the member's other devices", async () => {
  const { ana, ben, id } = await startChat();
  for (const text of ["1", "2", "3"]) await say(ana, ben, text);
  const otherDevice = await listen(ben);
  const read = (upTo?: number) => ben.call(chatRoutes.markRead, { params: { id }, body: { upTo } });

  expect(await read(2)).toMatchObject({ unread: 1 });
  expect(await otherDevice.next("conversation")).toMatchObject({ conversation: { unread: 1 } });
  expect(await read(1)).toMatchObject({ unread: 1 });
  expect(await read(99)).toMatchObject({ unread: 0 });
  await say(ana, ben, "4");
  expect(await read(3)).toMatchObject({ unread: 1 });
  expect(await read()).toMatchObject({ unread: 0 });
});

test("ended, foreign and missing conversations answer alike", async () => {
  const { server, ana, ben, id } = await startChat();
  const cy = await server.join("Cy");
  const { id: uuid } = await say(ana, ben, "Hi");
  const answers = (member: typeof ana, conversationId: string) => {
    const params = { id: conversationId, uuid };
    const calls = [
      member.call(chatRoutes.conversation, { params }),
      member.call(chatRoutes.messages, { params }),
      member.call(chatRoutes.send, { params, body: { text: "Hi" } }),
      member.call(chatRoutes.markRead, { params, body: {} }),
      member.call(chatRoutes.choose, { params, body: { muted: true } }),
      member.call(chatRoutes.typing, { params }),
      member.call(chatRoutes.react, { params, body: { emoji: "👍" } }),
      member.call(chatRoutes.unsend, { params }),
    ];
    return Promise.all(calls.map((call) => call.catch((error) => error.toJSON())));
  };
  const missing = await answers(ana, conversationIdOf(ana.id, "nobody"));
  expect(new Set(missing.map(({ code }) => code))).toEqual(new Set(["notFound"]));
  expect(await answers(cy, id)).toEqual(missing);

  await server.context.write([ana.id, ben.id], (tx) => sever(tx, ben.id, ana.id));
  expect(await answers(ana, id)).toEqual(missing);
  expect([await inboxOf(ana), await inboxOf(ben)]).toEqual([[], []]);
});

test("connecting again starts an empty thread, and the old one is only evidence", async () => {
  const { server, ana, ben, id } = await startChat();
  const old = await say(ana, ben, "Old");
  await server.context.write([ana.id, ben.id], (tx) => sever(tx, ben.id, ana.id));
  await connect(ana, ben);

  expect(await inboxOf(ben)).toMatchObject([{ lastText: null, unread: 0 }]);
  await expect(say(ben, ana, "Re", { replyTo: old.id })).rejects.toMatchObject({ status: 400 });
  await say(ana, ben, "New");
  expect(await threadOf(ben, id)).toMatchObject([{ text: "New" }]);
  expect(JSON.stringify((await listen(ben, 0)).frames)).not.toContain("Old");
  expect(await recentMessages(server.context.db, ben.id, ana.id, 50)).toMatchObject([
    { text: "Old" },
    { text: "New" },
  ]);
});

test("nothing is sent to or from a suspended account, until it is back", async () => {
  const { server, ana, ben, id } = await startChat();
  const { write } = server.context;
  await say(ben, ana, "Before");
  // The suspension commits after the request's own check of the token.
  const suspension = write([ben.id], (tx) => setStatus(tx, ben.id, "suspended"));
  const late = {
    userId: ben.id,
    signInId: ben.signInId,
    conversationId: id,
    id: randomUUID(),
    text: "Late",
  };
  await expect(sendMessage(server.context, late)).rejects.toMatchObject({ code: "suspended" });
  await suspension;
  await expect(say(ana, ben, "Hi")).rejects.toMatchObject({ code: "notFound" });
  expect(await inboxOf(ana)).toEqual([]);

  await write([ben.id], (tx) => setStatus(tx, ben.id, "active"));
  expect(await threadOf(ana, id)).toMatchObject([{ text: "Before" }]);
});
