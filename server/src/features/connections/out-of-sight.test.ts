import { connectionRoutes as routes } from "@orbit/contract/api/connections";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { expect, test } from "vitest";
import { hide } from "#testing/contacts";
import type { TestMember } from "#testing/members";
import { block, unblock } from "#testing/safety";
import { startTestServer } from "#testing/test-server";
import { connect } from "#testing/ties";

/** Ana has asked Ben, whom she sees through Cy. */
async function asked() {
  const server = await startTestServer();
  const [ana, ben, cy] = await server.joinAll("Ana", "Ben", "Cy");
  await connect(ana, cy);
  await connect(ben, cy);
  const { id } = await ana.call(routes.request, { body: { toId: ben.id, note: "Hi" } });
  return { ana, ben, cy, id };
}
type Cast = Awaited<ReturnType<typeof asked>>;

const sentBy = async (member: TestMember) => (await member.call(routes.sent)).items;

const ways = Object.entries<(cast: Cast) => Promise<unknown>>({
  "blocks the sender": ({ ana, ben }) => block(ben, ana),
  "hides from the sender": ({ ana, ben }) => hide(ben, ana.phone),
  pauses: ({ ben }) => ben.call(privacyRoutes.update, { body: { paused: true } }),
  "drops their mutual": ({ ben, cy }) =>
    ben.call(routes.disconnect, { params: { personId: cy.id } }),
});

test.each(ways)(
  "a request to someone who %s is listed alike, and can be cancelled",
  async (_, go) => {
    const cast = await asked();
    const { ana, ben, id } = cast;
    const [before] = await sentBy(ana);
    await go(cast);
    const renamed = { firstName: "Benedict", birthDate: "1994-05-17", photos: ben.photos };
    await ben.call(profileRoutes.save, { body: renamed });
    const person = { personId: ben.id, firstName: "Ben", avatarUrl: null };
    expect(await sentBy(ana)).toEqual([{ ...before, person, mutualCount: 0, mutuals: [] }]);

    expect(await ana.call(routes.cancel, { params: { id } })).toEqual({ id, state: "cancelled" });
    expect([await sentBy(ana), (await ben.call(routes.incoming)).items]).toEqual([[], []]);
  },
);

test.each(ways)(
  "cancelling an earlier request to someone who %s changes nothing",
  async (_, go) => {
    const cast = await asked();
    const { ana, ben, id } = cast;
    await ana.call(routes.cancel, { params: { id } });
    const again = await ana.call(routes.request, { body: { toId: ben.id } });
    await go(cast);
    await ana.call(routes.cancel, { params: { id } });
    expect(await sentBy(ana)).toMatchObject([{ id: again.id }]);
  },
);

test.each(ways)("blocking someone who %s takes the request off the list", async (_, go) => {
  const cast = await asked();
  await go(cast);
  await block(cast.ana, cast.ben);
  expect(await sentBy(cast.ana)).toEqual([]);
});

test("a request that a block ended goes with the block, and can be made again", async () => {
  const { ana, ben, id } = await asked();
  await block(ben, ana);
  await expect(ben.call(routes.accept, { params: { id }, body: {} })).rejects.toMatchObject({
    code: "notFound",
  });
  await unblock(ben, ana);
  expect(await sentBy(ana)).toEqual([]);
  await ana.call(routes.request, { body: { toId: ben.id } });
  expect(await sentBy(ana)).toHaveLength(1);
});
