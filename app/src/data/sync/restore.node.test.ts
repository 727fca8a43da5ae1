import { rmSync } from "node:fs";
import { expect, test } from "vitest";
import { say, thread } from "../../../../e2e/support/chat.ts";
import { connect, join } from "../../../../e2e/support/members.ts";
import { Server } from "../../../../e2e/support/server.ts";
import { Device } from "../../../testing/faults/device.ts";

test("after a restore the app drops what the server has lost, and sends what it had queued", async () => {
  await using server = await Server.start();
  const [ana, ben] = [await join(server, "Ana"), await join(server, "Ben")];
  const id = await connect(ana, ben);
  await say(ben, id, "Backed up");
  const backup = `${server.folder}/backup`;
  await server.orbit("backup", backup);
  for (const text of ["Lost", "Lost too"]) await say(ben, id, text);
  const lostChat = await connect(ana, await join(server, "Cy"));

  using device = new Device({ serverUrl: server.url, pickFault: () => undefined, count() {} }, ana);
  const { replica, calls, outbox } = (await device.start()).sync;
  const texts = (messages) => messages.map(({ text }) => text);
  await expect.poll(() => device.connections).toBeGreaterThan(0);
  await calls.loadInbox();
  await calls.loadNewest(id);
  expect(texts(replica.chats.threads[id])).toContain("Lost too");
  expect(replica.chats.conversations).toHaveProperty(lostChat);
  device.setOnline(false);
  await device.write(id, { text: "Queued" });

  await server.stop();
  rmSync(server.data, { recursive: true });
  await server.orbit("restore", backup);
  await server.start();
  device.setOnline(true);

  await expect.poll(() => Object.keys(replica.chats.conversations!)).toEqual([id]);
  await expect.poll(() => outbox.messages).toEqual([]);
  await calls.loadNewest(id);
  expect(texts(replica.chats.threads[id])).toEqual(["Backed up", "Queued"]);
  expect(texts(await thread(ben, id))).toEqual(["Backed up", "Queued"]);
});
