import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { ApiError } from "@orbit/contract/errors";
import { expect, test } from "vitest";
import { startPostgres } from "../../scripts/services/postgres.ts";
import { openSocket, type TestSocket } from "../../server/src/testing/sockets.ts";
import { keepDoing, say, thread } from "../support/chat.ts";
import { connect, join, type Member, through } from "../support/members.ts";
import type { Server } from "../support/server.ts";
import { type Cluster, startCluster } from "./cluster.ts";

/** Sends as the app does: the same uuid until some process acknowledges it. */
async function sendSurely(nodes: Server[], from: Member, id: string, first: number) {
  const uuid = randomUUID();
  for (let attempt = first; ; attempt++) {
    try {
      return await say(through(nodes[attempt % nodes.length]!, from), id, "under load", uuid);
    } catch (error) {
      if (error instanceof ApiError && error.status < 500) throw error;
      await setTimeout(20);
    }
  }
}

/** Listens as the app does: when its socket closes, it goes to the next process with its cursor. */
async function follow(nodes: Server[], { token }: Member) {
  const sockets: TestSocket[] = [];
  const frames = () => sockets.flatMap((socket) => socket.frames);
  const stop = keepDoing(async (count) => {
    const after = frames()
      .flatMap((frame) => ("cursor" in frame ? frame.cursor : []))
      .at(-1);
    const socket = await openSocket(nodes[count % nodes.length]!.url, { token, after }).catch(
      () => {},
    );
    if (socket) sockets.push(socket);
    await socket?.closed;
    await setTimeout(20);
  });
  await expect.poll(() => frames().some((frame) => frame.type === "ready")).toBe(true);
  return {
    received: () => frames().flatMap((frame) => (frame.type === "message" ? frame.message : [])),
    [Symbol.dispose]: () => void stop(),
  };
}

async function expectEveryMessageOnce({ nodes }: Cluster, faults: (() => Promise<unknown>)[]) {
  const ben = await join(nodes[0], "Ben");
  const senders: { member: Member; id: string; acknowledged: string[] }[] = [];
  for (const node of [...nodes, ...nodes]) {
    const member = await join(node, "Ana");
    senders.push({ member, id: await connect(member, ben), acknowledged: [] });
  }
  using listener = await follow(nodes, ben);
  const stops = senders.map(({ member, id, acknowledged }) =>
    keepDoing(async (count) => acknowledged.push((await sendSurely(nodes, member, id, count)).id)),
  );
  const total = () => senders.flatMap((sender) => sender.acknowledged).length;
  for (const fault of [...faults, async () => {}]) {
    await expect.poll(total).toBeGreaterThan(total() + 100);
    await fault();
  }
  await Promise.all(stops.map((stop) => stop()));

  await expect.poll(() => listener.received().length).toBeGreaterThanOrEqual(total());
  for (const { id, acknowledged } of senders) {
    const received = listener.received().filter((message) => message.conversationId === id);
    expect(received.map((message) => message.id)).toEqual(acknowledged);
    expect((await thread(ben, id)).map((message) => message.id)).toEqual(acknowledged);
  }
}

test("killing each process under load loses and repeats no acknowledged message", async () => {
  await using cluster = await startCluster();
  const kills = cluster.nodes.map((node) => () => node.stop("SIGKILL").then(() => node.start()));
  await expectEveryMessageOnce(cluster, kills);
});

test("a crash of PostgreSQL under load loses and repeats no acknowledged message", async () => {
  await using postgres = await startPostgres();
  await using cluster = await startCluster(postgres.url);
  const statuses = (path: string) =>
    Promise.all(cluster.nodes.map(async (node) => (await fetch(node.url + path)).status));
  async function outage() {
    await postgres.crash();
    expect(await statuses("/readyz")).toEqual([503, 503, 503]);
    expect(await statuses("/healthz")).toEqual([200, 200, 200]);
    await postgres.recover();
  }
  await expectEveryMessageOnce(cluster, [outage, outage]);
  expect(await statuses("/readyz")).toEqual([200, 200, 200]);
});
