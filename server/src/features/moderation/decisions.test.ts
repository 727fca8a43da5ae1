import { accountRoutes } from "@orbit/contract/api/accounts";
import { moderationRoutes as routes } from "@orbit/contract/api/moderation";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { closeCodes } from "@orbit/contract/events";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { deleteMe, gridOf } from "#testing/contacts";
import type { TestMember } from "#testing/members";
import { queueOf, report, startCase, suspend } from "#testing/safety";
import { listen } from "#testing/sockets";
import { connect, makeModerator } from "#testing/ties";

const noticesOf = async (member: TestMember) => (await member.call(routes.notices)).items;
const statusOf = async (member: TestMember) => (await member.call(accountRoutes.me)).status;

test("a dismissal is told to the reporter, and the target hears nothing", async () => {
  const { ana, ben, mo } = await startCase();
  const socket = await listen(ana);
  await mo.call(routes.dismiss, { params: await report(ana, ben) });
  await socket.next("notice");
  expect(await queueOf(mo)).toEqual([]);
  expect(await noticesOf(ben)).toEqual([]);
  const [notice] = await noticesOf(ana);
  expect(notice).toMatchObject({ kind: "reportDismissed", read: false });
  await ana.call(routes.readNotice, { params: { id: notice?.id ?? "" } });
  expect(await noticesOf(ana)).toMatchObject([{ read: true }]);
});

test("a warning reaches the target without the reporter, and shows on their next report", async () => {
  const { ana, ben, mo } = await startCase();
  const first = await report(ana, ben, { note: "From Ana" });
  await mo.call(routes.warn, { params: first, body: { message: "Stop selling" } });
  expect(await noticesOf(ben)).toMatchObject([{ kind: "warned", message: "Stop selling" }]);
  expect(JSON.stringify(await noticesOf(ben))).not.toMatch(new RegExp(`Ana|${ana.id}|${mo.id}`));
  expect(await noticesOf(ana)).toMatchObject([{ kind: "reportActioned", message: null }]);
  expect(await mo.call(routes.report, { params: await report(ana, ben) })).toMatchObject({
    earlierActionCount: 1,
    earlierActions: [{ kind: "warn", moderatorName: "Mo", message: "Stop selling" }],
  });
});

test("only a reported photo can be removed, and it stays as evidence", async () => {
  const { ana, ben, mo } = await startCase();
  const params = await report(ana, ben);
  const [first = "", ...rest] = ben.photos;
  const remove = (...handles: string[]) =>
    mo.call(routes.removePhoto, { params, body: { handles } });
  await expect(remove(first, ana.photos[0] ?? "")).rejects.toMatchObject({ field: "handles" });
  await remove(first);
  expect((await ben.call(profileRoutes.own)).photos.map((photo) => photo.handle)).toEqual(rest);
  expect(await noticesOf(ben)).toMatchObject([{ kind: "photoRemoved" }]);
  expect((await mo.call(routes.report, { params })).evidence.profile?.photos).toHaveLength(4);
});

test("of two decisions at once, the second changes nothing", async () => {
  const { ana, ben, mo } = await startCase();
  const params = await report(ana, ben);
  const warn = () => mo.call(routes.warn, { params, body: { message: "Stop" } });
  const results = await Promise.allSettled([warn(), warn()]);
  expect(results.filter((result) => result.status === "rejected")).toMatchObject([
    { reason: { code: "alreadyDecided" } },
  ]);
  expect(await noticesOf(ben)).toHaveLength(1);
  expect((await mo.call(routes.log)).items).toHaveLength(1);
});

test("a suspension takes hold at once, closes the other reports, and can be lifted", async () => {
  const { ana, ben, mo } = await startCase();
  const socket = await listen(ben);
  await report(ana, ben, { reason: "fake" });
  await suspend(mo, await report(ana, ben));
  expect(await socket.closed).toBe(closeCodes.suspended);
  await expect(gridOf(ben)).rejects.toMatchObject({ code: "suspended" });
  expect(await gridOf(ana)).toEqual([]);
  expect(await queueOf(mo)).toEqual([]);
  expect((await mo.call(routes.suspensions)).items).toMatchObject([
    { firstName: "Ben", until: null },
  ]);

  await mo.call(routes.unsuspend, { params: { personId: ben.id }, body: {} });
  expect(await gridOf(ana)).toEqual(["Ben:connected"]);
  const { items } = await mo.call(routes.log);
  expect(items.map((action) => action.kind)).toEqual(["unsuspend", "suspend", "suspend"]);
});

test("a timed suspension ends by itself, and a later one can lengthen but not shorten it", async () => {
  const { server, ana, ben, mo } = await startCase();
  const pass = async (days: number) => {
    server.clock.advance(days * DAY);
    await server.jobs.drain();
    return statusOf(ben);
  };
  for (const days of [2, 7, 1]) await suspend(mo, await report(ana, ben), { days });
  expect(await pass(6)).toBe("suspended");
  expect(await pass(1)).toBe("active");
  expect(await noticesOf(ben)).toMatchObject([{ kind: "reinstated" }]);
});

test("a suspension has one appeal and one answer, never from its reporter", async () => {
  const { ana, ben, mo } = await startCase();
  await makeModerator(ana);
  await suspend(mo, await report(ana, ben));
  const appeal = () => ben.call(routes.appeal, { body: { text: "It wasn't me" } });
  const answer = { params: { personId: ben.id }, body: { message: "It was" } };
  await expect(mo.call(routes.refuseAppeal, answer)).rejects.toMatchObject({ code: "notFound" });
  await appeal();
  expect((await mo.call(routes.appeals)).items).toMatchObject([
    { appeal: { text: "It wasn't me" } },
  ]);
  expect((await ana.call(routes.appeals)).items).toEqual([]);
  for (const route of [routes.refuseAppeal, routes.unsuspend])
    await expect(ana.call(route, answer)).rejects.toMatchObject({ code: "notFound" });

  await mo.call(routes.refuseAppeal, answer);
  expect((await ben.call(routes.ownSuspension)).suspension?.appeal?.answer).toBe("It was");
  expect((await mo.call(routes.appeals)).items).toEqual([]);
  await expect(appeal()).rejects.toMatchObject({ code: "alreadyAppealed" });
  await expect(mo.call(routes.refuseAppeal, answer)).rejects.toMatchObject({
    code: "alreadyDecided",
  });
});

test("nothing written to or by a suspended member outlives their account", async () => {
  const { server, ana, ben, mo } = await startCase();
  await suspend(mo, await report(ana, ben), { message: "Dear Ben", days: 30 });
  await ben.call(routes.appeal, { body: { text: "Signed, Ben" } });
  await deleteMe(ben);
  await mo.call(routes.warn, { params: await report(ana, ben), body: { message: "Ben again" } });
  for (const table of ["suspensions", "moderationActions", "notices"] as const)
    expect(
      JSON.stringify(await server.context.db.selectFrom(table).selectAll().execute()),
    ).not.toContain("Ben");
});

test("a moderator who reported someone has no say in their appeal, whichever report led to it", async () => {
  const { server, ana, ben, mo } = await startCase();
  const mia = await server.join("Mia");
  await makeModerator(mia);
  await connect(mia, ben);
  await report(mia, ben);
  await suspend(mo, await report(ana, ben));
  await ben.call(routes.appeal, { body: { text: "Please" } });

  const answer = { params: { personId: ben.id }, body: { message: "No" } };
  expect((await mia.call(routes.appeals)).items).toEqual([]);
  await expect(mia.call(routes.refuseAppeal, answer)).rejects.toMatchObject({ code: "notFound" });
  expect((await mo.call(routes.appeals)).items).toMatchObject([{ personId: ben.id }]);
});
