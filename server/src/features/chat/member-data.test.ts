import { chatRoutes } from "@orbit/contract/api/chat";
import { expect, test } from "vitest";
import { sever } from "#features/connections/ties";
import { inboxOf, say, startChat, threadOf } from "#testing/chat";
import { deleteMe } from "#testing/contacts";
import { uploadSample } from "#testing/photos";
import { listen } from "#testing/sockets";
import { connect } from "#testing/ties";
import { exportChats } from "./member-data.ts";

test("a deleted member's thread stays for the other, read-only, until both have gone", async () => {
  const { server, ana, ben, id } = await startChat();
  await say(ben, ana, "Bye", { photo: (await uploadSample(ben)).handle });
  await Promise.all(Array.from({ length: 199 }, () => say(ana, ben, "Wait")));
  await ben.call(chatRoutes.saveSettings, { body: { typing: true } });
  const socket = await listen(ana);
  await deleteMe(ben);

  const shown = { deleted: true, firstName: "Deleted user", avatarUrl: null };
  expect(await socket.next("conversation")).toMatchObject({ conversation: shown });
  expect(await inboxOf(ana)).toMatchObject([shown]);
  expect((await threadOf(ana, id))[0]).toMatchObject({ text: "Bye", photo: null });
  await expect(say(ana, ben, "Hello?")).rejects.toMatchObject({ code: "conversationClosed" });
  expect(JSON.stringify((await listen(ana, 0)).frames)).not.toContain("Ben");

  await deleteMe(ana);
  for (const table of ["conversations", "messages", "chatSettings"] as const)
    expect(await server.context.db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test("an export has what the member wrote or can still read, and nothing unsent", async () => {
  const { server, ana, ben, id } = await startChat();
  const old = await say(ben, ana, "Ben's old");
  await say(ana, ben, "Ana's old", { replyTo: old.id });
  await server.context.write([ana.id, ben.id], (tx) => sever(tx, ana.id, ben.id));
  await connect(ana, ben);
  await say(ben, ana, "Ben's new");
  const { id: uuid } = await say(ben, ana, "Taken back");
  await ben.call(chatRoutes.unsend, { params: { id, uuid } });

  expect(await Array.fromAsync(exportChats(server.context, ana.id).messages!)).toMatchObject([
    { text: "Ana's old", replyTo: null },
    { text: "Ben's new" },
    { text: "", unsent: true },
  ]);
});
