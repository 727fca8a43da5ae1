import { existsSync } from "node:fs";
import { accountRoutes } from "@orbit/contract/api/accounts";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { closeCodes } from "@orbit/contract/events";
import pg from "pg";
import { afterAll, expect, test } from "vitest";
import { listen, openSocket } from "../../server/src/testing/sockets.ts";
import { say } from "../support/chat.ts";
import { connect, join, photoStatuses, through } from "../support/members.ts";
import { startCluster } from "./cluster.ts";

const cluster = await startCluster();
afterAll(async () => await cluster[Symbol.asyncDispose]());
const [one, two, three] = cluster.nodes;

async function connectedPair() {
  const [ana, ben] = [await join(one, "Ana"), await join(two, "Ben")];
  return { ana, ben, id: await connect(ana, ben) };
}

test("a message sent to one process reaches a socket on another", async () => {
  const { ana, ben, id } = await connectedPair();
  const socket = await listen({ token: ben.token, server: three });
  await say(ana, id, "across");
  expect((await socket.next("message")).message.text).toBe("across");
});

test("an event that no NOTIFY announces is still delivered", async () => {
  const ana = await join(one, "Ana");
  const socket = await listen({ token: ana.token, server: two });
  const client = await new pg.Client(cluster.databaseUrl).connect();
  await client.query(
    `with next as (update counters set value = value + 1 where name = 'events' returning value)
     insert into events select value, $1, 'me', 'null', $2 from next`,
    [ana.id, Date.now()],
  );
  await client.end();
  expect(await socket.next("me")).toMatchObject({ type: "me" });
});

test("a block made on one process holds on the very next request to any other", async () => {
  const { ana, ben, id } = await connectedPair();
  const bens = [two, three].map((node) => through(node, ben));
  for (const { call } of bens) expect((await call(orbitRoutes.list)).items).toHaveLength(1);

  await ana.call(safetyRoutes.block, { params: { personId: ben.id } });
  await Promise.all(
    bens.flatMap((member) => [
      expect(member.call(orbitRoutes.list)).resolves.toMatchObject({ items: [] }),
      expect(member.call(profileRoutes.person, { params: { id: ana.id } })).rejects.toMatchObject({
        status: 404,
      }),
      expect(say(member, id, "hello?")).rejects.toMatchObject({
        code: expect.stringMatching(/conversationClosed|notFound/),
      }),
    ]),
  );
});

test("signing out on one process closes the socket on another", async () => {
  const ana = await join(one, "Ana");
  const socket = await listen({ token: ana.token, server: three });
  await ana.call(accountRoutes.signOut);
  expect(await socket.closed).toBe(closeCodes.unauthorized);
});

test("photos uploaded to one process are served by another, and none keeps a file", async () => {
  expect(await photoStatuses(three, await join(one, "Ana"))).toEqual([200, 200, 200, 200]);
  expect(cluster.nodes.filter((node) => existsSync(node.data))).toEqual([]);
});

test("`orbit resync` makes a returning app reload", async () => {
  const ana = await join(one, "Ana");
  const { frames } = await listen({ token: ana.token, server: one });
  await Promise.all(cluster.nodes.map((node) => node.stop()));
  await one.orbit("resync");
  await Promise.all(cluster.nodes.map((node) => node.start()));
  const { cursor: after } = frames.find((frame) => frame.type === "ready")!;
  const socket = await openSocket(two.url, { token: ana.token, after });
  expect((await socket.next("reset")).cursor).toBeGreaterThan(after);
});
