import { type ChatSettings, chatRoutes } from "@orbit/contract/api/chat";
import { expect, test } from "vitest";
import { readCounter } from "#platform/database/counters";
import { inboxOf, say, startChat } from "#testing/chat";
import type { TestMember } from "#testing/members";
import { listen } from "#testing/sockets";

const set = (member: TestMember, body: Partial<ChatSettings>) =>
  member.call(chatRoutes.saveSettings, { body });

test("muting stops notifications for one side only, and is not shown to the other", async () => {
  const { ana, ben, id } = await startChat();
  await ben.call(chatRoutes.choose, { params: { id }, body: { muted: true } });
  await ben.call(chatRoutes.choose, { params: { id }, body: { photosShown: true } });
  const socket = await listen(ben);
  await say(ana, ben, "Psst");

  expect(await socket.next("message")).toMatchObject({ notify: false, unread: 1 });
  expect(await inboxOf(ben)).toMatchObject([{ muted: true, photosShown: true }]);
  expect(await inboxOf(ana)).toMatchObject([{ muted: false, photosShown: false }]);
});

test("a message that was read elsewhere does not notify on catching up", async () => {
  const { ana, ben, id } = await startChat();
  await say(ana, ben, "Read");
  await ben.call(chatRoutes.markRead, { params: { id }, body: {} });
  await say(ana, ben, "Unread");
  const { frames } = await listen(ben, 0);
  expect(frames.flatMap((frame) => ("notify" in frame ? frame.notify : []))).toEqual([false, true]);
});

test("receipts need both people, and never reveal reading from while they were off", async () => {
  const { ana, ben, id } = await startChat();
  const seenAfterReading = async () => {
    await say(ana, ben, "Hello?");
    await ben.call(chatRoutes.markRead, { params: { id }, body: {} });
    return (await inboxOf(ana))[0]?.seenSeq;
  };
  expect(await ana.call(chatRoutes.settings)).toEqual({ typing: false, receipts: false });
  await set(ana, { receipts: true });
  const socket = await listen(ana);
  expect(await seenAfterReading()).toBeNull();

  await set(ben, { receipts: true });
  expect(await inboxOf(ana)).toMatchObject([{ seenSeq: 0 }]);
  expect(await seenAfterReading()).toBe(2);
  expect(await socket.next("conversation")).toMatchObject({ conversation: { seenSeq: 2 } });
  await set(ana, { receipts: false });
  expect(await seenAfterReading()).toBeNull();
});

test("typing needs both people, and is never stored", async () => {
  const { server, ana, ben, id } = await startChat();
  const socket = await listen(ben);
  const type = () => ana.call(chatRoutes.typing, { params: { id } });
  await set(ana, { typing: true });
  await type();
  await Promise.all([set(ana, { typing: false }), set(ben, { typing: true })]);
  await type();
  await set(ana, { typing: true });

  const before = await readCounter(server.context.db, "events");
  await type();
  expect(await readCounter(server.context.db, "events")).toBe(before);
  await say(ana, ben, "Done");
  await socket.next("message");
  expect(socket.frames.filter((frame) => frame.type === "typing")).toEqual([
    { type: "typing", conversationId: id },
  ]);
});
