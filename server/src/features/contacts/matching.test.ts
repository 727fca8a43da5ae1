import { contactRoutes } from "@orbit/contract/api/contacts";
import { expect, test } from "vitest";
import { deleteMe, gridOf, hashesOf, share, verify } from "#testing/contacts";
import { nextPhone } from "#testing/members";
import { startTestServer } from "#testing/test-server";

const strangers = (count, tag = "a") =>
  Array.from({ length: count }, (_, index) => `${tag}${index}@example.com`);
const send = (owner, addresses, rest) =>
  owner.call(contactRoutes.add, { body: { hashes: hashesOf(owner, addresses), ...rest } });
const finish = (owner, body) => owner.call(contactRoutes.finishSync, { body });

test("a saved number shows its member one way, until the hashes are removed", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await share(ana, ben.phone, ben.phone, ana.phone, nextPhone());
  expect(await gridOf(ana)).toEqual(["Ben:contact"]);
  expect(await gridOf(ben)).toEqual([]);

  await ana.call(contactRoutes.removeAll);
  expect(await gridOf(ana)).toEqual([]);
  expect((await ana.call(contactRoutes.summary)).sources).toEqual([]);
});

test("a match follows the number: to someone who verifies it later, and away when they leave it", async () => {
  const [ana, ben, cy] = await (await startTestServer()).joinAll("Ana", "Ben", "Cy");
  const saved = nextPhone();
  await share(ana, saved);
  await verify(ben, saved, ben.phone);
  expect(await gridOf(ana)).toEqual(["Ben:contact"]);

  await verify(ben, nextPhone(), saved);
  expect(await gridOf(ana)).toEqual([]);
  await verify(cy, saved, cy.phone);
  expect(await gridOf(ana)).toEqual(["Cy:contact"]);
  await deleteMe(cy);
  expect(await gridOf(ana)).toEqual([]);
});

test("a verified email matches like a number, and the two make one card", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await share(ana, "ben@example.com");
  expect(await gridOf(ana)).toEqual([]);
  await verify(ben, "ben@example.com");
  expect(await gridOf(ana)).toEqual(["Ben:contact"]);
  await share(ana, ben.phone);
  expect(await gridOf(ana)).toEqual(["Ben:contact"]);
});

test("the database holds none of the hashes that were sent", async () => {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  await share(ana, "+12015550199");
  const [row] = await server.context.db.selectFrom("contactHashes").select("hash").execute();
  expect(hashesOf(ana, ["+12015550199"])[0]).not.toContain(row.hash);
});

test("a sync replaces its own source, and only once it is complete", async () => {
  const server = await startTestServer();
  const [ana, ben, cy, dee] = await server.joinAll("Ana", "Ben", "Cy", "Dee");
  await send(ana, [ben.phone], { source: "phone" });
  await send(ana, [cy.phone, ben.phone], { source: "file", sync: 1 });
  for (const tag of "abcde") await send(ana, strangers(500, tag), { source: "file", sync: 1 });

  const { nextSync: sync } = await ana.call(contactRoutes.summary);
  await send(ana, [dee.phone], { source: "file", sync });
  await expect(finish(ana, { source: "file", sync, count: 2 })).rejects.toMatchObject({
    code: "syncIncomplete",
  });
  expect(await gridOf(ana)).toEqual(["Dee:contact", "Cy:contact", "Ben:contact"]);

  await finish(ana, { source: "file", sync, count: 1 });
  expect(await gridOf(ana)).toEqual(["Dee:contact", "Ben:contact"]);
  expect((await ana.call(contactRoutes.summary)).sources).toMatchObject([
    { source: "phone", count: 1 },
    { source: "file", count: 1 },
  ]);
});

test("a slow sync on one device takes nothing from a newer one on another", async () => {
  const [ana, ben, cy] = await (await startTestServer()).joinAll("Ana", "Ben", "Cy");
  await send(ana, [ben.phone, cy.phone], { sync: 2 });
  await send(ana, [ben.phone], { sync: 1 });
  await finish(ana, { source: "phone", sync: 1, count: 1 });
  await finish(ana, { source: "phone", sync: 2, count: 2 });
  expect(await gridOf(ana)).toEqual(["Cy:contact", "Ben:contact"]);
});

test.each([
  ["hashes.1", { hashes: ["a".repeat(64), "+12015550123"] }],
  ["hashes", { hashes: Array(501).fill("a".repeat(64)) }],
  ["source", { hashes: ["a".repeat(64)], source: "sim" }],
  ["sync", { hashes: ["a".repeat(64)], sync: 2 ** 31 }],
])("names a bad %s and stores nothing", async (field, body) => {
  const ana = await (await startTestServer()).join("Ana");
  await expect(ana.call(contactRoutes.add, { body })).rejects.toMatchObject({ status: 400, field });
  expect(await ana.call(contactRoutes.summary)).toMatchObject({ sources: [], allowance: 25_000 });
});
