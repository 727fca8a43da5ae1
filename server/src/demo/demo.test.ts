import { accountRoutes } from "@orbit/contract/api/accounts";
import { chatRoutes } from "@orbit/contract/api/chat";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes } from "@orbit/contract/api/introductions";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { orbitKinds, orbitRoutes } from "@orbit/contract/api/orbit";
import { serviceRoutes } from "@orbit/contract/api/service";
import { createClient } from "@orbit/contract/client";
import sharp from "sharp";
import { expect, onTestFinished, test } from "vitest";
import { readSettings } from "#platform/settings";
import { startServer } from "../server.ts";
import { communityFrom, madeUpCommunity } from "./demo.ts";
import { parseGraph } from "./graph-file.ts";

async function start(community) {
  const server = await startServer({ settings: readSettings({ ORBIT_PORT: "0" }), ...community });
  onTestFinished(async () => await server[Symbol.asyncDispose]());
  const anonymous = createClient({ serverUrl: server.url });
  async function signIn(body) {
    const { token } = await anonymous(accountRoutes.signIn, { body });
    return { token, call: createClient({ serverUrl: server.url, token }) };
  }
  return { url: server.url, anonymous, signIn };
}

test("one tap enters as a member with all four badges, chats, requests and an introduction", async () => {
  const { url, anonymous, signIn } = await start(madeUpCommunity());
  const { demo } = await anonymous(serviceRoutes.config);
  const { call, token } = await signIn(demo);

  const { items } = await call(orbitRoutes.list);
  expect([...new Set(items.map((card) => card.kind))]).toEqual(orbitKinds);
  expect(
    (await call(chatRoutes.conversations)).items.map((row) => [row.firstName, row.unread]),
  ).toEqual([
    ["Priya", 1],
    ["Theo", 1],
    ["Jonah", 0],
    ["Carmen", 0],
  ]);
  expect((await call(connectionRoutes.incoming)).items).toHaveLength(2);
  expect((await call(introductionRoutes.offered)).items).toHaveLength(1);

  const jonah = (await call(chatRoutes.conversations)).items[2];
  const thread = await call(chatRoutes.messages, { params: { id: jonah.id } });
  expect(thread.items.filter((message) => message.unsent)).toMatchObject([{ text: "" }]);

  const portrait = await fetch(url + items[0].avatarUrl, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(await sharp(await portrait.bytes()).metadata()).toMatchObject({
    format: "jpeg",
    width: 540,
    height: 720,
  });

  const moderator = await signIn({ email: "moderator@example.com", password: "demo" });
  expect((await moderator.call(moderationRoutes.reports)).items).toMatchObject([
    { state: "open", reason: "spam" },
  ]);
});

test("a graph file becomes the community", async () => {
  const { signIn } = await start(communityFrom(parseGraph("0 1\n1 2\n0 3\n3 2\n2 4\n")));
  const { call } = await signIn({ email: "member0@example.com", password: "demo" });
  expect(
    (await call(orbitRoutes.list)).items.map((card) => [
      card.firstName,
      card.kind,
      card.mutualCount,
    ]),
  ).toEqual([
    ["M3", "connected", 0],
    ["M1", "connected", 0],
    ["M2", "secondDegree", 2],
  ]);
});

test("reads edge lists as they are published", () => {
  expect(
    parseGraph("\uFEFF# Nodes: 4\r\n% weights\r\n1\t2\r\n\r\n 2 1 \r\n2,3,0.5\r\n9 9"),
  ).toEqual({
    nodes: [1, 2, 3, 9],
    edges: [
      [1, 2],
      [2, 3],
    ],
  });
  expect(() => parseGraph("1 2\n3\n")).toThrow("line 2");
  expect(parseGraph("node_1,node_2\n1,2").edges).toEqual([[1, 2]]);
  expect(() => parseGraph("1 2\nana ben")).toThrow("line 2");
  expect(() => parseGraph("l 2\n2 3")).toThrow("line 1");
  expect(() => parseGraph("1 2.5")).toThrow("line 1");
  expect(() => parseGraph("# nothing")).toThrow("no lines");
});
