import { randomUUID } from "node:crypto";
import { closeCodes, realtimeLimits } from "@orbit/contract/events";
import { expect, test } from "vitest";
import { conversationChanged } from "#features/chat/events";
import { startChat } from "#testing/chat";
import { listen } from "#testing/sockets";
import { EVENTS_PER_FILING, MEMBERS_PER_FILING } from "../database/file-events.ts";
import { meChanged } from "./kinds.ts";

function call(socket, params, body: unknown = { text: "hi" }, name = "send") {
  socket.ws.send(JSON.stringify({ type: "call", id: 7, name, params, body }));
  return socket.next("answer");
}

test("a send on the socket is stored once and delivered", async () => {
  const { ana, ben, id } = await startChat();
  const [anas, bens] = [await listen(ana), await listen(ben)];
  const params = { id, uuid: randomUUID() };
  const first = await call(anas, params);
  expect(first).toMatchObject({ id: 7, reply: { seq: 1, text: "hi" } });
  expect(await call(anas, params)).toEqual(first);
  expect((await bens.next("message")).message).toEqual(first.reply);
});

test("a call meets the checks that HTTP has", async () => {
  const { server, ana, id } = await startChat();
  const [anas, strangers] = [await listen(ana), await listen(await server.join("Cy"))];
  const params = { id, uuid: randomUUID() };
  expect((await call(anas, params, { text: " " })).error).toMatchObject({ field: "text" });
  expect((await call(anas, { uuid: params.uuid })).error).toMatchObject({ field: "id" });
  expect((await call(anas, params, {}, "block")).error).toMatchObject({ field: "name" });
  expect((await call(strangers, params)).error).toMatchObject({ code: "notFound" });

  // The sign-in ends, and the socket has not heard of it yet.
  await server.context.write([ana.id], ({ db }) =>
    db.deleteFrom("signIns").where("id", "=", ana.signInId).execute(),
  );
  expect((await call(anas, params)).error).toMatchObject({ code: "unauthorized" });
});

test("a flood of calls is cut off", async () => {
  const { ana, id } = await startChat();
  const socket = await listen(ana);
  for (let count = 0; count < 2 * realtimeLimits.openCalls; count++) {
    const params = { id, uuid: randomUUID() };
    socket.ws.send(
      JSON.stringify({ type: "call", id: count, name: "send", params, body: { text: "hi" } }),
    );
  }
  expect(await socket.closed).toBe(closeCodes.tooMuch);
});

test.each([1, MEMBERS_PER_FILING])(
  "among %i others, catching up crosses from filed events to the latest with none lost or repeated",
  async (others) => {
    const { server, ana } = await startChat();
    const { cursor } = (await listen(ana)).frames[0];
    for (let round = 0; round < 100; round++) {
      await server.context.write([], async (tx) => {
        tx.publish(meChanged, ana.id, null);
        for (let other = 0; other < EVENTS_PER_FILING / 40; other++)
          tx.publish(conversationChanged, `other${(round * 50 + other) % others}`, `chat${other}`);
      });
    }
    const { frames } = await listen(ana, cursor);
    expect(frames.map(({ type }) => type)).toEqual([...Array(100).fill("me"), "ready"]);
    expect(new Set(frames.map((frame) => frame.cursor)).size).toBe(101);
  },
);
