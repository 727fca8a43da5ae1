import { chatRoutes } from "@orbit/contract/api/chat";
import { connectionRoutes as routes } from "@orbit/contract/api/connections";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { DAY, HOUR } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { listen } from "#testing/sockets";
import { startTestServer } from "#testing/test-server";
import { connect, saveContact } from "#testing/ties";
import { standingOf } from "./standing.ts";

/** Ana and Ben share Cy, and Dee knows nobody. */
async function cast() {
  const server = await startTestServer();
  const [ana, ben, cy, dee] = await server.joinAll("Ana", "Ben", "Cy", "Dee");
  await connect(ana, cy);
  await connect(ben, cy);
  return { server, ana, ben, cy, dee };
}

const ask = (from, to, note?) => from.call(routes.request, { body: { toId: to.id, note } });
const answer = (member, route, { id }, body = {}) => member.call(route, { params: { id }, body });
const listed = async (member, route = routes.incoming) => (await member.call(route)).items;
const standing = ({ id, server: { context } }, person) =>
  standingOf(context.db, id, person.id, context.clock.now());
const block = (member, person, route = safetyRoutes.block) =>
  member.call(route, { params: { personId: person.id } });

test("a request is listed on both sides with its note and mutuals, and accepting connects", async () => {
  const { ana, ben } = await cast();
  const request = await ask(ana, ben, "  We met at Cy's  ");
  const shared = { id: request.id, note: "We met at Cy's", mutuals: [{ firstName: "Cy" }] };
  expect(await listed(ben)).toMatchObject([{ ...shared, person: { firstName: "Ana" } }]);
  expect(await listed(ana, routes.sent)).toMatchObject([
    { ...shared, person: { firstName: "Ben" } },
  ]);
  expect(await standing(ana, ben)).toEqual({ state: "requested", requestId: request.id });

  const socket = await listen(ana);
  expect(await answer(ben, routes.accept, request)).toEqual({ id: request.id, state: "accepted" });
  expect(await socket.next("accepted")).toMatchObject({ person: { firstName: "Ben" } });
  expect(await standing(ana, ben)).toMatchObject({ state: "connected", quiet: false });
  expect([await listed(ben), await listed(ana, routes.sent)]).toEqual([[], []]);
});

test("a stranger, oneself and a missing person get the same refusal", async () => {
  const { ana, dee } = await cast();
  for (const person of [dee, ana, { id: "nobody" }])
    await expect(ask(ana, person)).rejects.toMatchObject({ code: "notFound" });
  expect(await listed(dee)).toEqual([]);
});

test("a note past its limit is refused by name", async () => {
  const { ana, ben } = await cast();
  await expect(ask(ana, ben, "x".repeat(201))).rejects.toMatchObject({
    status: 400,
    field: "note",
  });
  expect(await ask(ana, ben, "👩‍👩‍👧".repeat(200))).toMatchObject({ state: "pending" });
});

test("requests that cross, even at the same moment, make one request and one connection", async () => {
  const { server, ana, ben } = await cast();
  const replies = await Promise.all([ask(ana, ben), ask(ben, ana)]);
  expect(replies.map((reply) => reply.state).sort()).toEqual(["accepted", "pending"]);
  expect(await server.context.db.selectFrom("requests").select("state").execute()).toEqual([
    { state: "accepted" },
  ]);
  expect(await standing(ben, ana)).toMatchObject({ state: "connected" });
});

test.each(["accept", "decline", "cancel", "hide"])("a repeated %s is harmless", async (verb) => {
  const { ana, ben } = await cast();
  const [request, again] = await Promise.all([ask(ana, ben), ask(ana, ben)]);
  expect(again).toEqual(request);
  const member = verb === "cancel" ? ana : ben;
  const [first, second] = await Promise.all(
    [1, 2].map(() => answer(member, routes[verb], request)),
  );
  expect(second).toEqual(first);
});

test("only the right person answers, and only once", async () => {
  const { ana, ben, cy } = await cast();
  const request = await ask(ana, ben);
  for (const [member, route] of [
    [ana, routes.accept],
    [cy, routes.accept],
    [ana, routes.decline],
    [ben, routes.cancel],
  ])
    await expect(answer(member, route, request)).rejects.toMatchObject({ code: "notFound" });
  await answer(ben, routes.accept, request);
  await expect(answer(ana, routes.cancel, request)).rejects.toMatchObject({
    code: "requestAnswered",
  });
  expect(await ask(ana, ben)).toEqual({ id: request.id, state: "accepted" });
});

test("a decline holds for 30 days, through a block and an unblock, for the sender alone", async () => {
  const { server, ana, ben } = await cast();
  await answer(ben, routes.decline, await ask(ana, ben));
  await block(ana, ben);
  await block(ana, ben, safetyRoutes.unblock);
  server.clock.advance(30 * DAY - HOUR);
  const { until } = await standing(ana, ben);
  await expect(ask(ana, ben)).rejects.toMatchObject({ code: "cooldown", retryAt: until });
  expect(await standing(ben, ana)).toEqual({ state: "none" });
  server.clock.advance(HOUR);
  expect(await ask(ana, ben)).toMatchObject({ state: "pending" });
});

test("50 requests count over a rolling day, cancelled ones included, and spare a crossing one", async () => {
  const { server, ana, ben, dee } = await cast();
  await answer(ana, routes.cancel, await ask(ana, ben));
  server.clock.advance(2 * HOUR);
  for (let sent = 1; sent < 50; sent++) await answer(ana, routes.cancel, await ask(ana, ben));
  const refusal = { status: 429, message: expect.stringContaining("limit reached") };
  await expect(ask(ana, ben)).rejects.toMatchObject(refusal);

  await saveContact(dee, ana);
  await ask(dee, ana);
  expect(await ask(ana, dee)).toMatchObject({ state: "accepted" });

  server.clock.advance(22 * HOUR);
  await answer(ana, routes.cancel, await ask(ana, ben));
  await expect(ask(ana, ben)).rejects.toMatchObject(refusal);
});

test("cancelling and asking again notifies once a day, about the request that is pending", async () => {
  const { server, ana, ben } = await cast();
  const notices = async () =>
    (await listen(ben, 0)).frames.filter((frame) => frame.type === "request");
  await answer(ana, routes.cancel, await ask(ana, ben));
  expect(await notices()).toEqual([]);
  server.clock.advance(23 * HOUR);
  const second = await ask(ana, ben);
  expect(await notices()).toMatchObject([
    { requestId: second.id, title: "New request", body: "Ana wants to connect" },
  ]);

  const live = await listen(ben);
  await answer(ana, routes.cancel, second);
  server.clock.advance(2 * HOUR);
  const third = await ask(ana, ben);
  expect(await live.next("request")).toMatchObject({ requestId: third.id });
});

test("no event outlives a block", async () => {
  const { ana, ben } = await cast();
  await answer(ben, routes.accept, await ask(ana, ben));
  await block(ben, ana);
  expect(JSON.stringify((await listen(ana, 0)).frames)).not.toContain("Ben");
  expect(JSON.stringify((await listen(ben, 0)).frames)).not.toContain("Ana");
});

test("a hidden request leaves the list, and can still be accepted", async () => {
  const { ana, ben } = await cast();
  const request = await ask(ana, ben);
  await answer(ben, routes.hide, request);
  expect(await listed(ben)).toEqual([]);
  expect(await listed(ana, routes.sent)).toHaveLength(1);
  expect(await standing(ben, ana)).toMatchObject({ state: "incoming" });
  expect(await answer(ben, routes.accept, request)).toMatchObject({ state: "accepted" });
});

test("a paused member's request waits unseen, without emptying the page it would be on", async () => {
  const { ana, ben, dee } = await cast();
  await saveContact(dee, ben);
  await ask(dee, ben);
  const request = await ask(ana, ben);
  await ana.call(privacyRoutes.update, { body: { paused: true } });
  const page = await ben.call(routes.incoming, { query: { limit: 1 } });
  expect(page.items).toMatchObject([{ fromId: dee.id }]);
  await expect(answer(ben, routes.accept, request)).rejects.toMatchObject({ code: "notFound" });
  await answer(ana, routes.cancel, request);
  await expect(ask(ana, ben)).rejects.toMatchObject({ code: "paused" });
});

test("a chat-only connection opens neither orbit, and each side sees only their own choice", async () => {
  const { ana, cy, dee } = await cast();
  const grid = async (member) =>
    (await listed(member, orbitRoutes.list)).map((card) => card.firstName);
  const setQuiet = (member, person, quiet) =>
    member.call(routes.setQuiet, { params: { personId: person.id }, body: { quiet } });
  await saveContact(dee, ana);
  await answer(ana, routes.accept, await ask(dee, ana), { quiet: true });
  expect([await grid(dee), await grid(cy)]).toEqual([["Ana"], ["Ben", "Ana"]]);
  expect([(await standing(ana, dee)).quiet, (await standing(dee, ana)).quiet]).toEqual([
    true,
    false,
  ]);

  await setQuiet(dee, ana, false);
  expect(await grid(dee)).toEqual(["Ana"]);
  await setQuiet(ana, dee, false);
  expect(await grid(dee)).toEqual(["Ana", "Cy"]);
  await expect(setQuiet(dee, cy, true)).rejects.toMatchObject({ code: "notFound" });
});

test("disconnecting takes the thread from both inboxes, and starts no cooldown", async () => {
  const { ana, ben, cy } = await cast();
  const request = await ask(ana, ben);
  for (const person of [cy, cy, ben])
    await ana.call(routes.disconnect, { params: { personId: person.id } });
  expect(await listed(ana, chatRoutes.conversations)).toEqual([]);
  expect(await listed(cy, chatRoutes.conversations)).toMatchObject([{ personId: ben.id }]);
  expect(await standing(cy, ana)).toEqual({ state: "none" });
  expect(await listed(ben)).toMatchObject([{ id: request.id }]);
});
