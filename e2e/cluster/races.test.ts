import { chatRoutes } from "@orbit/contract/api/chat";
import { connectionLimits, connectionRoutes } from "@orbit/contract/api/connections";
import { safetyRoutes } from "@orbit/contract/api/safety";
import pg from "pg";
import { afterAll, beforeAll, expect, test } from "vitest";
import { listen } from "../../server/src/testing/sockets.ts";
import { say } from "../support/chat.ts";
import { connect, join, type Member, request, shareContacts, through } from "../support/members.ts";
import { startCluster } from "./cluster.ts";

const cluster = await startCluster();
const db = await new pg.Client(cluster.databaseUrl).connect();
afterAll(async () => {
  await db.end();
  await cluster[Symbol.asyncDispose]();
});
const { nodes } = cluster;

const crowd: Member[] = [];
/** A race is run against each of these, since any one run may happen not to overlap. */
const rivals: Member[] = [];
beforeAll(async () => {
  while (crowd.length < connectionLimits.requestsPerDay + 5) {
    crowd.push(...(await Promise.all(nodes.map((node) => join(node, "Someone")))));
  }
  rivals.push(...crowd.slice(0, 20).map((member) => through(nodes[1], member)));
});

const ask = (from: Member, to: Member) =>
  from.call(connectionRoutes.request, { body: { toId: to.id } });

test("crossing requests make one connection and leave no request", async () => {
  const ana = await join(nodes[0], "Ana");
  await shareContacts(ana, ...rivals);
  for (const rival of rivals) {
    await shareContacts(rival, ana);
    const [hers, theirs] = await Promise.all([ask(ana, rival), ask(rival, ana)]);
    expect([hers.state, theirs.state].sort()).toEqual(["accepted", "pending"]);
    expect(hers.id).toBe(theirs.id);
    expect((await rival.call(connectionRoutes.incoming)).items).toEqual([]);
  }
  expect((await ana.call(connectionRoutes.incoming)).items).toEqual([]);
  expect((await ana.call(chatRoutes.conversations)).items).toHaveLength(rivals.length);
});

test("a request accepted on three processes at once connects and notifies once", async () => {
  const ana = await join(nodes[0], "Ana");
  const socket = await listen({ token: ana.token, server: nodes[2] });
  for (const rival of rivals) {
    const input = { params: { id: await request(ana, rival) }, body: {} };
    const outcomes = await Promise.all(
      nodes.map((node) => through(node, rival).call(connectionRoutes.accept, input)),
    );
    expect(outcomes.map(({ state }) => state)).toEqual(["accepted", "accepted", "accepted"]);
  }
  const { items } = await ana.call(chatRoutes.conversations);
  expect(items).toHaveLength(rivals.length);
  // Events come in order, so once this one is here all the others are.
  await say(ana, items[0]!.id, "last");
  await socket.next("message");
  expect(socket.frames.filter((frame) => frame.type === "accepted")).toHaveLength(rivals.length);
});

test("a send that races a block is stored before it or refused", async () => {
  const ana = await join(nodes[0], "Ana");
  for (const rival of rivals) {
    const id = await connect(ana, rival);
    const stored = async () =>
      (await db.query(`select id from messages where "conversationId" = $1`, [id])).rows
        .map((row) => row.id)
        .sort();
    const sends = [...nodes, ...nodes].map((node) =>
      say(through(node, rival), id, "racing").catch((error) => {
        expect(error.code).toMatch(/conversationClosed|notFound/);
      }),
    );
    await ana.call(safetyRoutes.block, { params: { personId: rival.id } });
    const atBlock = await stored();
    const acknowledged = (await Promise.all(sends)).flatMap((message) => message?.id ?? []);
    expect(await stored()).toEqual(atBlock);
    expect(acknowledged.sort()).toEqual(atBlock);
  }
  expect((await ana.call(chatRoutes.conversations)).items).toEqual([]);
});

test("only one of several requests racing to be the 50th is sent", async () => {
  const last = connectionLimits.requestsPerDay - 1;
  for (let round = 0; round < 3; round++) {
    const ana = await join(nodes[0], "Ana");
    await shareContacts(ana, ...crowd);
    await Promise.all(
      crowd.slice(0, last).map((to, index) => ask(through(nodes[index % 3]!, ana), to)),
    );
    const outcomes = await Promise.all(
      crowd.slice(last).map((to, index) =>
        ask(through(nodes[index % 3]!, ana), to).then(
          ({ state }) => state,
          ({ code }) => code,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual(["pending", ...outcomes.slice(1).fill("requestLimit")]);
  }
});
