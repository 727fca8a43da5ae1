import { chatLimits, chatRoutes, type Message, type Reaction } from "@orbit/contract/api/chat";
import { photoRoutes } from "@orbit/contract/api/photos";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { sever } from "#features/connections/ties";
import { photosOf } from "#features/photos/own-photos";
import { inboxOf, say, startChat, threadOf } from "#testing/chat";
import type { TestMember } from "#testing/members";
import { uploadSample } from "#testing/photos";
import { listen } from "#testing/sockets";
import { connect } from "#testing/ties";
import { recentMessages } from "./evidence.ts";

const paramsOf = ({ conversationId, id }: Message) => ({ id: conversationId, uuid: id });
const unsend = (member: TestMember, message: Message) =>
  member.call(chatRoutes.unsend, { params: paramsOf(message) });
const react = (member: TestMember, message: Message, emoji: Reaction | null) =>
  member.call(chatRoutes.react, { params: paramsOf(message), body: { emoji } });
const sees = (member: TestMember, handle: string) =>
  member.call(photoRoutes.fetch, { params: { handle, size: "card" } }).then(
    () => true,
    () => false,
  );

test("each person has one reaction to a message", async () => {
  const { ana, ben, id } = await startChat();
  const message = await say(ana, ben, "News");
  const socket = await listen(ana);
  await react(ben, message, "👍");
  expect(await socket.next("messageChanged")).toMatchObject({ message: { id: message.id } });
  await react(ben, message, "❤️");
  expect((await react(ana, message, "😂")).reactions).toHaveLength(2);
  await react(ana, message, null);

  expect(await threadOf(ana, id)).toMatchObject([
    { reactions: [{ personId: ben.id, emoji: "❤️" }] },
  ]);
  await expect(react(ben, message, "x" as Reaction)).rejects.toMatchObject({ field: "emoji" });
});

test("an unsent text is left in no thread, quote, inbox, repeat or event", async () => {
  const { ana, ben, id } = await startChat();
  const first = await say(ana, ben, "Secret one");
  const reply = await say(ben, ana, "Really?", { replyTo: first.id });
  const last = await say(ana, ben, "Secret two");
  expect(reply.replyTo).toMatchObject({ id: first.id, text: "Secret one" });
  await ben.call(chatRoutes.markRead, { params: { id }, body: { upTo: first.seq } });
  await say(ana, ben, "Kept").then(() => unsend(ana, first));
  await expect(unsend(ben, last)).rejects.toMatchObject({ code: "forbidden" });
  await unsend(ana, last);
  await unsend(ana, last);
  expect(await inboxOf(ben)).toMatchObject([{ unread: 1 }]);
  await unsend(ana, await say(ana, ben, "Secret three"));

  await expect(react(ben, last, "👍")).rejects.toMatchObject({ code: "messageUnsent" });
  const seen = [
    await threadOf(ben, id),
    await threadOf(ana, id),
    await inboxOf(ben),
    await say(ana, ben, "Again", { uuid: first.id }),
    (await listen(ben, 0)).frames,
  ];
  expect(JSON.stringify(seen)).not.toContain("Secret");
  expect(seen[2]).toMatchObject([{ unread: 1, lastMessage: { unsent: true } }]);
});

test("moderators keep an unsent message for the stated time, and then nobody does", async () => {
  const { server, ana, ben } = await startChat();
  const { handle: photo } = await uploadSample(ana);
  await unsend(ana, await say(ana, ben, "Threat", { photo }));
  const evidenceAfter = async (ms: number) => {
    server.clock.advance(ms);
    await server.jobs.drain();
    return recentMessages(server.context.db, ana.id, ben.id, 50);
  };

  expect([await sees(ana, photo), await sees(ben, photo)]).toEqual([false, false]);
  const exported = await Array.fromAsync(photosOf(server.context, ana.id));
  expect(exported.map(({ handle }) => handle).sort()).toEqual(ana.photos.toSorted());
  expect(await evidenceAfter((chatLimits.unsentKeptDays - 1) * DAY)).toMatchObject([
    { text: "Threat", photo, unsent: true },
  ]);
  expect(await evidenceAfter(DAY)).toMatchObject([{ text: "", photo: null, unsent: true }]);
  const photos = server.context.db.selectFrom("photos").selectAll().where("handle", "=", photo);
  expect(await photos.execute()).toEqual([]);
});

test("a photo is for the two people, while they are connected", async () => {
  const { server, ana, ben } = await startChat();
  const cy = await server.join("Cy");
  await connect(ana, cy);
  const { handle: photo } = await uploadSample(ana);
  await expect(say(ben, ana, "", { photo })).rejects.toMatchObject({ field: "photo" });
  await say(ana, ben, "", { photo });
  expect(await Promise.all([ana, ben, cy].map((member) => sees(member, photo)))).toEqual([
    true,
    true,
    false,
  ]);

  await server.context.write([ana.id, ben.id], (tx) => sever(tx, ana.id, ben.id));
  expect(await sees(ben, photo)).toBe(false);
  await connect(ana, ben);
  expect(await sees(ben, photo)).toBe(false);
});
