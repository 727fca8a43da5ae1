import { contactRoutes } from "@orbit/contract/api/contacts";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { deleteMe, gridOf, share, verify } from "#testing/contacts";
import { startTestServer } from "#testing/test-server";
import { pruneQuotas } from "./quota.ts";

const guesses = (from, count) =>
  Array.from({ length: count }, (_, index) => `guess${from + index}@example.com`);
const allowanceOf = async (member) => (await member.call(contactRoutes.summary)).allowance;
const refused = { code: "contactLimit", status: 429 };

async function spendAll(member) {
  for (let from = 0; from < 25_000; from += 500) await share(member, ...guesses(from, 500));
}

test("allows 25,000 hashes and then 100 a day, and held ones cost nothing", async () => {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await spendAll(ana);
  await expect(share(ana, ben.phone)).rejects.toMatchObject(refused);
  expect(await gridOf(ana)).toEqual([]);
  await share(ana, ...guesses(0, 500));

  server.clock.advance(DAY);
  const { retryAt } = await share(ana, ...guesses(30_000, 101)).catch((error) => error);
  await share(ana, ...guesses(0, 400), ...guesses(30_000, 99), ben.phone);
  expect(await gridOf(ana)).toEqual(["Ben:contact"]);
  await expect(share(ana, "more@example.com")).rejects.toMatchObject(refused);
  server.clock.advance(retryAt - server.clock.now());
  await share(ana, "more@example.com");
}, 60_000);

test("a batch that the quota can pay for only in part stores and costs nothing", async () => {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await spendAll(ana);
  server.clock.advance(3 * DAY);
  await expect(share(ana, ben.phone, ...guesses(30_000, 300))).rejects.toMatchObject(refused);
  expect([await gridOf(ana), await allowanceOf(ana)]).toEqual([[], 300]);
}, 60_000);

test("removing hashes or the account refunds nothing", async () => {
  const server = await startTestServer();
  const [ana, again] = await server.joinAll("Ana", "Again");
  await share(ana, ...guesses(0, 300));
  await ana.call(contactRoutes.removeAll);
  await share(ana, ...guesses(0, 200));
  expect(await allowanceOf(ana)).toBe(24_500);

  await deleteMe(ana);
  await verify(again, ana.phone, again.phone);
  expect(await allowanceOf(again)).toBe(24_500);
});

test("is kept on the email of a member with no number, and a number then pays for what is held", async () => {
  const ana = await (await startTestServer()).join("Ana");
  await verify(ana, "ana@example.com", ana.phone);
  await share(ana, ...guesses(0, 40));
  expect(await allowanceOf(ana)).toBe(24_960);
  await verify(ana, ana.phone);
  expect(await allowanceOf(ana)).toBe(24_960);
});

test("a spent number cannot look through a fresh email's quota", async () => {
  const server = await startTestServer();
  const [ana, again, ben] = await server.joinAll("Ana", "Again", "Ben");
  await spendAll(ana);
  await deleteMe(ana);
  await verify(again, "fresh@example.com", again.phone);
  await share(again, ben.phone);
  await verify(again, ana.phone);
  expect(await gridOf(again)).toEqual([]);
}, 60_000);

test("a counter is dropped once it is whole again", async () => {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await share(ana, ...guesses(0, 100));
  await share(ben, ...guesses(0, 200));
  server.clock.advance(DAY);
  await pruneQuotas.run(server.context, null);
  expect(await server.context.db.selectFrom("contactQuotas").selectAll().execute()).toHaveLength(1);
  expect([await allowanceOf(ana), await allowanceOf(ben)]).toEqual([25_000, 24_900]);
});
