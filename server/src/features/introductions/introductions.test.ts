import { connectionRoutes } from "@orbit/contract/api/connections";
import {
  introductionLimits,
  introductionRoutes as routes,
} from "@orbit/contract/api/introductions";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { hide } from "#testing/contacts";
import type { TestMember } from "#testing/members";
import { block, unblock } from "#testing/safety";
import { startTestServer } from "#testing/test-server";
import { connect } from "#testing/ties";
import { exportIntroductions } from "./member-data.ts";

/** Cy is connected to Ana and to Ben. */
async function trio() {
  const server = await startTestServer();
  const [ana, ben, cy] = await server.joinAll("Ana", "Ben", "Cy");
  await connect(cy, ana);
  await connect(cy, ben);
  return { server, ana, ben, cy };
}

const introduce = (by: TestMember, one: TestMember, other: TestMember) =>
  by.call(routes.introduce, { body: { oneId: one.id, otherId: other.id } });
const accept = (member: TestMember, params: { id: string }) =>
  member.call(routes.accept, { params, body: {} });

test.each(
  Object.entries<(ana: TestMember, ben: TestMember) => Promise<unknown>>({
    "a block": (ana, ben) => block(ben, ana),
    hiding: (ana, ben) => hide(ben, ana.phone),
    async "a cooldown"(ana, ben) {
      const { id } = await ana.call(connectionRoutes.request, { body: { toId: ben.id } });
      await ben.call(connectionRoutes.decline, { params: { id } });
    },
  }),
)("%s holds, and the introducer sees an introduction like any other", async (_, part) => {
  const { ana, ben, cy } = await trio();
  await part(ana, ben);
  const params = await introduce(cy, ana, ben);
  expect((await ana.call(routes.offered)).items).toEqual([]);
  await expect(accept(ana, params)).rejects.toMatchObject({ code: "notFound" });
  expect((await cy.call(routes.made)).items).toMatchObject([
    { ...params, connected: false, people: [{ firstName: "Ana" }, { firstName: "Ben" }] },
  ]);
});

test("a decline changes nothing that the other two can see, until it expires", async () => {
  const { server, ana, ben, cy } = await trio();
  const params = await introduce(cy, ana, ben);
  await accept(ana, params);
  const seen = async () => [
    ...(await ana.call(routes.offered)).items,
    ...(await cy.call(routes.made)).items,
  ];
  const before = await seen();
  expect(before).toHaveLength(2);
  await ben.call(routes.decline, { params });
  server.clock.advance(introductionLimits.openMs - DAY);
  expect(await seen()).toEqual(before);
  expect(await accept(ana, params)).toEqual({ connected: false });
  server.clock.advance(DAY);
  expect(await seen()).toEqual([]);
});

test.each(["the blocked", "the blocker"])(
  "a block after a yes from %s shows in no export, and once lifted looks like no answer",
  async (first) => {
    const { server, ana, ben, cy } = await trio();
    const params = await introduce(cy, ana, ben);
    await accept(first === "the blocked" ? ana : ben, params);
    const exported = () =>
      Array.fromAsync(exportIntroductions(server.context, ana.id)["introductions-answered"]!);
    const [answers, offers] = [await exported(), await ana.call(routes.offered)];
    await block(ben, ana);
    expect(await exported()).toEqual(answers);

    await unblock(ben, ana);
    expect(await ana.call(routes.offered)).toEqual(offers);
    expect(await accept(ana, params)).toEqual({ connected: false });
    await expect(accept(ben, params)).rejects.toMatchObject({ code: "notFound" });
  },
);

test("introductions have a daily limit, which a repeat does not meet", async () => {
  const { server, ana, ben, cy } = await trio();
  const others = await server.joinAll(...Array<string>(5).fill("Dee"));
  for (const other of others) await connect(cy, other);
  const people = [ana, ben, ...others];
  const outcomes = [];
  for (const [place, one] of people.entries())
    for (const other of people.slice(place + 1))
      outcomes.push(
        await introduce(cy, one, other).then(
          () => "ok",
          (error) => error.code,
        ),
      );
  expect(outcomes).toEqual([
    ...Array(introductionLimits.madePerDay).fill("ok"),
    "introductionLimit",
  ]);
  await introduce(cy, ben, ana);
});

test("asks have a daily limit, cancelled ones included", async () => {
  const { server, ana, ben, cy } = await trio();
  const ask = () => ana.call(routes.ask, { body: { introducerId: cy.id, personId: ben.id } });
  for (let count = 0; count < introductionLimits.asksPerDay; count++)
    await ana.call(routes.dropAsk, { params: await ask() });
  await expect(ask()).rejects.toMatchObject({ code: "askLimit" });
  server.clock.advance(DAY);
  await ask();
});
