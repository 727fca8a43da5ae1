import { connectionRoutes } from "@orbit/contract/api/connections";
import { privacyLimits, privacyRoutes } from "@orbit/contract/api/privacy";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { expect, test } from "vitest";
import { deleteMe, gridOf, hide, share, verify } from "#testing/contacts";
import { nextPhone } from "#testing/members";
import { startTestServer } from "#testing/test-server";
import { connect } from "#testing/ties";
import { hideFrom } from "./hiding.ts";

const choose = (member, body) => member.call(privacyRoutes.update, { body });

test.each(["phone", "email"])("findability decides who finds a member by %s", async (kind) => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await verify(ana, "ana@example.com");
  await share(ben, kind === "phone" ? ana.phone : "ana@example.com");
  await choose(ana, { findability: "mutual" });
  expect(await gridOf(ben)).toEqual([]);
  await share(ana, ben.phone);
  expect(await gridOf(ben)).toEqual(["Ana:contact"]);
  await choose(ana, { findability: "nobody" });
  await choose(ana, {});
  expect(await gridOf(ben)).toEqual([]);
  expect(await gridOf(ana)).toEqual(["Ben:contact"]);
});

test("a paused member is left only in their connections' grids", async () => {
  const [ana, ben, cy] = await (await startTestServer()).joinAll("Ana", "Ben", "Cy");
  await connect(ana, ben);
  await connect(ben, cy);
  await choose(ana, { paused: true });
  expect(await gridOf(ben)).toContain("Ana:connected");
  expect(await gridOf(cy)).toEqual(["Ben:connected"]);
  await choose(ana, { paused: false });
  expect(await gridOf(cy)).toContain("Ana:secondDegree");
});

test("hiding works in the second degree, until it is undone by its owner", async () => {
  const [ana, ben, cy] = await (await startTestServer()).joinAll("Ana", "Ben", "Cy");
  await connect(ana, cy);
  await connect(ben, cy);
  await verify(ben, "ben@example.com");
  const { id } = await hide(ana, "ben@example.com", ben.phone, ben.phone);
  await ben.call(privacyRoutes.unhide, { params: { id } });
  expect(await gridOf(ben)).toEqual(["Cy:connected"]);
  await expect(ben.call(profileRoutes.person, { params: { id: ana.id } })).rejects.toMatchObject({
    status: 404,
  });

  await ana.call(privacyRoutes.unhide, { params: { id } });
  expect(await gridOf(ben)).toContain("Ana:secondDegree");
});

test("hiding from a member and from nobody look the same to the one who hides", async () => {
  const server = await startTestServer();
  const [ana, ben, cy] = await server.joinAll("Ana", "Ben", "Cy");
  await connect(ana, cy);
  await connect(ben, cy);
  const events = () => server.context.db.selectFrom("events").select("seq").execute();
  const before = [await gridOf(ana), await events()];
  const replies = [await hide(ana, nextPhone()), await hide(ana, ben.phone)];

  const shape = { id: expect.stringMatching(/^\w{16}$/), createdAt: expect.any(Number) };
  expect(replies).toEqual([shape, shape]);
  expect((await ana.call(privacyRoutes.hides)).items).toEqual(replies.toReversed());
  expect([await gridOf(ana), await events()]).toEqual(before);
});

test("a request of your own, or a connection, overrides hiding", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await share(ana, ben.phone);
  await hide(ana, ben.phone);
  const { id } = await ana.call(connectionRoutes.request, { body: { toId: ben.id } });
  expect(await gridOf(ben)).toEqual(["Ana:requester"]);
  await ben.call(connectionRoutes.accept, { params: { id }, body: {} });
  expect(await gridOf(ben)).toEqual(["Ana:connected"]);
});

test("it holds when they join later, change number, and sign up again with the new one", async () => {
  const [ana, ben, again] = await (await startTestServer()).joinAll("Ana", "Ben", "Again");
  const [first, second] = [nextPhone(), nextPhone()];
  await share(ben, ana.phone);
  await share(again, ana.phone);
  const { id } = await hide(ana, first);

  await verify(ben, first, ben.phone);
  expect(await gridOf(ben)).toEqual([]);
  await verify(ben, second, first);
  expect(await gridOf(ben)).toEqual([]);
  await deleteMe(ben);
  expect(await gridOf(again)).toEqual(["Ana:contact"]);
  await verify(again, second, again.phone);
  expect(await gridOf(again)).toEqual([]);

  await ana.call(privacyRoutes.unhide, { params: { id } });
  expect(await gridOf(again)).toEqual(["Ana:contact"]);
});

test("it holds when the number that was given is one that they have since changed", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await verify(ben, nextPhone(), ben.phone);
  await share(ben, ana.phone);
  expect(await gridOf(ben)).toEqual(["Ana:contact"]);
  await hide(ana, ben.phone);
  expect(await gridOf(ben)).toEqual([]);
});

test.each(["before", "after"])(
  "a deleted account's number leads to one that takes its email %s the hiding",
  async (when) => {
    const [ana, ben, again] = await (await startTestServer()).joinAll("Ana", "Ben", "Again");
    await verify(ben, "ben@example.com");
    await deleteMe(ben);
    await share(again, ana.phone);
    if (when === "before") await verify(again, "ben@example.com");
    expect(await gridOf(again)).toEqual(["Ana:contact"]);
    await hide(ana, ben.phone);
    if (when === "after") await verify(again, "ben@example.com");
    expect(await gridOf(again)).toEqual([]);
  },
);

test("refuses a hide past the limit", async () => {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  await server.context.write([ana.id], async (tx) => {
    for (let made = 1; made < privacyLimits.hides; made++) await hideFrom(tx, ana.id, [`${made}`]);
  });
  await hide(ana, nextPhone());
  await expect(hide(ana, nextPhone())).rejects.toMatchObject({ code: "hideLimit" });
});
