import { orbitRoutes } from "@orbit/contract/api/orbit";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { expect, test } from "vitest";
import { removeProfilePhoto } from "#features/profiles/remove-photo";
import { startTestServer } from "#testing/test-server";
import { connect, saveContact } from "#testing/ties";

const names = (page) => page.items.map((card) => card.firstName);

test("ranks by kind, then by mutuals, then by newest", async () => {
  const server = await startTestServer();
  const [ana, ben, cy, dee, eli, flo, gus] = await server.joinAll(
    "Ana",
    "Ben",
    "Cy",
    "Dee",
    "Eli",
    "Flo",
    "Gus",
  );
  await connect(ana, ben);
  await connect(ana, cy);
  await connect(ben, dee);
  await connect(cy, dee);
  await connect(ben, eli);
  await connect(ben, flo);
  await saveContact(ana, gus);

  const { items } = await ana.call(orbitRoutes.list);
  expect(items.map((card) => [card.firstName, card.kind, card.mutualCount])).toEqual([
    ["Cy", "connected", 0],
    ["Ben", "connected", 0],
    ["Gus", "contact", 0],
    ["Dee", "secondDegree", 2],
    ["Flo", "secondDegree", 1],
    ["Eli", "secondDegree", 1],
  ]);

  const paged = [];
  for (let cursor: string | undefined | null; cursor !== null; ) {
    const page = await ana.call(orbitRoutes.list, { query: { limit: 2, cursor } });
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  expect(paged).toEqual(items);
  expect(
    names(await ana.call(orbitRoutes.list, { query: { kinds: "contact,secondDegree", limit: 2 } })),
  ).toEqual(["Gus", "Dee"]);
});

test("finds first names in the viewer's own orbit, ignoring case and accents", async () => {
  const server = await startTestServer();
  const [ana, zoe, soren] = await server.joinAll("Ana", "Zoë", "Søren", "Zoe");
  await connect(ana, zoe);
  await connect(zoe, soren);

  expect(names(await ana.call(orbitRoutes.list, { query: { name: " ZOE" } }))).toEqual(["Zoë"]);
  expect(names(await ana.call(orbitRoutes.list, { query: { name: "sor" } }))).toEqual(["Søren"]);
});

test.each([
  ["cursor", { cursor: "nonsense" }],
  ["limit", { limit: 201 }],
  ["kinds.0", { kinds: "strangers" }],
])("names a bad %s", async (field, query) => {
  const ana = await (await startTestServer()).join("Ana");
  await expect(ana.call(orbitRoutes.list, { query })).rejects.toMatchObject({ status: 400, field });
});

test("a card that was just shown follows its profile at once", async () => {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  await saveContact(ana, ben);
  const profile = { firstName: "Ben", birthDate: "1994-05-17", photos: ben.photos, city: "Lisbon" };
  const card = async () => (await ana.call(orbitRoutes.list)).items[0];

  await ben.call(profileRoutes.save, { body: profile });
  expect(await card()).toMatchObject({ city: "Lisbon" });
  await ben.call(profileRoutes.save, { body: { ...profile, audiences: { city: "connections" } } });
  expect(await card()).toMatchObject({ city: null });
  await server.context.write([ben.id], (tx) => removeProfilePhoto(tx, ben.id, ben.photos[0]));
  expect((await card()).avatarUrl).toContain(ben.photos[1]);
});
