import { accountRoutes } from "@orbit/contract/api/accounts";
import { chatRoutes } from "@orbit/contract/api/chat";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes } from "@orbit/contract/api/introductions";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { notificationRoutes } from "@orbit/contract/api/notifications";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { DAY, HOUR } from "@orbit/contract/time";
import { describe, expect, test } from "vitest";
import { authenticate } from "#features/accounts/authenticate";
import { Hub } from "#platform/events/hub";
import { say } from "#testing/chat";
import { addressesIn, deliver, register, startPushing } from "#testing/push";
import { enterByCode } from "#testing/sign-in";
import { listen } from "#testing/sockets";
import { connect, makeModerator, saveContact } from "#testing/ties";
import { OpenSockets, SOCKET_LEASE_MS } from "./open-sockets.ts";
import { startPush } from "./start-push.ts";

describe.each(["expo", "web"] as const)("through %s", (service) => {
  test("a message reaches a closed device once, with no name or text", async () => {
    const { server, ana, ben, id, device } = await startPushing(service);
    const own = await register(ana, service);
    await say(ana, ben, "The key is under the mat");
    await Promise.all([deliver(server), deliver(server)]);
    await deliver(server, HOUR);

    const path = `/chat/${id}`;
    expect(device.shown).toEqual([{ title: "New message", body: "Open Orbit to read it", path }]);
    expect(device.raw.join()).not.toMatch(/Anastasia|Benedict|under the mat/);
    expect(own.shown).toEqual([]);
  });

  test("only the device without a socket is pushed to", async () => {
    const { server, ana, ben, device } = await startPushing(service);
    const other = await register(await enterByCode(server, { phone: ben.phone }), service);
    const socket = await listen(ben);
    await say(ana, ben, "One");
    await deliver(server);
    expect([device.shown.length, other.shown.length]).toEqual([0, 1]);

    socket.ws.close();
    await expect.poll(() => server.hub.subscribersOf(ben.id)).toEqual([]);
    await say(ana, ben, "Two");
    await deliver(server);
    expect([device.shown.length, other.shown.length]).toEqual([1, 2]);
  });

  test("an address ends with its sign-in", async () => {
    const { server, ana, ben, device } = await startPushing(service);
    const other = await register(await enterByCode(server, { phone: ben.phone }), service);
    await say(ana, ben, "Hello");
    await ben.call(accountRoutes.signOut);
    await deliver(server);

    expect(device.shown).toEqual([]);
    expect(await addressesIn(server)).toEqual([other.address.address]);
  });
});

test("each kind of event opens its screen", async () => {
  const { server, ana, ben, device } = await startPushing("expo");
  const [cy, dee, eli, flo] = await server.joinAll("Cyrus", "Deirdre", "Elias", "Florence");
  const pathsAfter = async (action: Promise<unknown>) => {
    await action;
    await deliver(server);
    return device.shown.splice(0).map(({ path }) => path);
  };
  await Promise.all([saveContact(cy, ben), saveContact(ben, dee), makeModerator(ben)]);
  await Promise.all([connect(ana, eli), connect(ana, flo)]);

  const request = cy.call(connectionRoutes.request, { body: { toId: ben.id } });
  expect(await pathsAfter(request)).toEqual(["/inbox?tab=requests"]);
  const { id } = await ben.call(connectionRoutes.request, { body: { toId: dee.id } });
  const accept = dee.call(connectionRoutes.accept, { params: { id }, body: {} });
  expect(await pathsAfter(accept)).toEqual([`/chat/${[ben.id, dee.id].sort().join("_")}`]);
  const body = { oneId: ben.id, otherId: eli.id };
  expect(await pathsAfter(ana.call(introductionRoutes.introduce, { body }))).toEqual([
    "/inbox?tab=requests",
  ]);
  const report = ana.call(safetyRoutes.report, { body: { targetId: flo.id, reason: "spam" } });
  expect(await pathsAfter(report)).toEqual(["/moderation"]);
  expect(device.raw.join()).not.toMatch(/Anastasia|Cyrus|Deirdre|Elias|Florence/);
});

test("a suspended member is pushed nothing", async () => {
  const { server, ana, ben, device } = await startPushing("expo");
  const [mo, cy] = await server.joinAll("Mo", "Cy");
  await Promise.all([makeModerator(mo), connect(ben, cy)]);
  await say(cy, ben, "Hello");
  const { id } = await ana.call(safetyRoutes.report, {
    body: { targetId: ben.id, reason: "spam" },
  });
  await mo.call(moderationRoutes.suspend, { params: { id }, body: {} });
  await deliver(server);
  expect(device.shown).toEqual([]);
});

type Scene = Awaited<ReturnType<typeof startPushing>>;

test.each<[string, (scene: Scene) => Promise<unknown>]>([
  ["the toggle", ({ ben }) => ben.call(notificationRoutes.choose, { body: { messages: false } })],
  [
    "a mute",
    ({ ben, id }) => ben.call(chatRoutes.choose, { params: { id }, body: { muted: true } }),
  ],
  ["a read", ({ ben, id }) => ben.call(chatRoutes.markRead, { params: { id }, body: { upTo: 1 } })],
  ["a block", ({ ana, ben }) => ben.call(safetyRoutes.block, { params: { personId: ana.id } })],
  [
    "being blocked",
    ({ ana, ben }) => ana.call(safetyRoutes.block, { params: { personId: ben.id } }),
  ],
  ["removing the address", ({ ben }) => ben.call(notificationRoutes.removePushAddress)],
  ["a day's delay", async ({ server }) => server.clock.advance(DAY)],
])("%s stops a push that was waiting for another try", async (_, stop) => {
  const scene = await startPushing("web");
  const { server, ana, ben, device } = scene;
  device.refusal = { status: 503 };
  await say(ana, ben, "Hello");
  await deliver(server);
  expect(device.refusal).toBeUndefined();
  await stop(scene);
  await deliver(server, HOUR);
  expect(device.shown).toEqual([]);
});

test("a socket in another process holds pushes back, until that process falls silent", async () => {
  const { server, ana, ben, device } = await startPushing("web");
  const hub = new Hub(server.context, authenticate);
  const sockets = new OpenSockets(server.context, hub);
  await hub.join({ open: true, send() {}, close() {}, async flushed() {} }, ben.token, undefined);
  await sockets.record();
  await say(ana, ben, "One");
  await deliver(server);
  expect(device.shown).toEqual([]);

  server.clock.advance(SOCKET_LEASE_MS);
  await say(ana, ben, "Two");
  await deliver(server);
  expect(device.shown).toHaveLength(1);

  await deliver(server, DAY);
  expect(await server.context.db.selectFrom("openSockets").selectAll().execute()).toEqual([]);
});

test("followers share the cursor, so that each event is pushed once", async () => {
  const { server, ana, ben, device } = await startPushing("web");
  await using second = await startPush(server.context, new Hub(server.context, authenticate));
  await say(ana, ben, "Hello");
  await Promise.all([second?.catchUp(), server.push?.catchUp()]);
  await deliver(server);
  expect(device.shown).toHaveLength(1);
});
