import { moderationRoutes as routes } from "@orbit/contract/api/moderation";
import { safetyLimits } from "@orbit/contract/api/safety";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { everyRow } from "#platform/database/paging";
import { block, queueOf, report, startCase } from "#testing/safety";
import { listen } from "#testing/sockets";
import { connect, makeModerator } from "#testing/ties";

test("a report is queued as open, and moderators are told", async () => {
  const { ana, ben, mo } = await startCase();
  const socket = await listen(mo);
  const { id } = await report(ana, ben, { note: "Sells coins" });
  expect(await queueOf(mo)).toMatchObject([
    {
      id,
      targetId: ben.id,
      targetName: "Ben",
      reporterName: "Ana",
      state: "open",
      note: "Sells coins",
    },
  ]);
  expect(await socket.next("report")).toMatchObject({ title: "New report" });
});

test("a target's reports stay together, underage first and then the longest waiting", async () => {
  const { server, ana, ben, mo } = await startCase();
  const [cy, di] = await server.joinAll("Cy", "Di");
  for (const other of [cy, di]) await connect(ana, other);
  for (const target of [ben, cy, di, ben]) await report(ana, target);
  const underage = await report(ana, di, { reason: "underage" });
  const names = async () => {
    const byTwos = everyRow(({ cursor }) =>
      mo.call(routes.reports, { query: { cursor, limit: 2 } }),
    );
    return Array.fromAsync(byTwos, (item) => item.targetName);
  };
  expect(await names()).toEqual(["Di", "Di", "Ben", "Ben", "Cy"]);
  await mo.call(routes.dismiss, { params: underage });
  expect(await names()).toEqual(["Ben", "Ben", "Cy", "Di"]);
});

test("nobody sees or handles a report that they made or that names them", async () => {
  const { server, ana, mo } = await startCase();
  await connect(ana, mo);
  const reports = [await report(ana, mo), await report(mo, ana)];
  expect(await queueOf(mo)).toEqual([]);
  for (const params of reports) {
    for (const route of [routes.report, routes.dismiss])
      await expect(mo.call(route, { params })).rejects.toMatchObject({ code: "notFound" });
  }
  const events = server.context.db.selectFrom("events").selectAll().where("name", "=", "report");
  expect(await events.execute()).toEqual([]);
  expect(server.logged.join()).toContain("no moderator who may handle it");

  const second = await server.join("Noor");
  await makeModerator(second);
  for (const params of reports) await second.call(routes.dismiss, { params });
  expect((await mo.call(routes.log)).items).toMatchObject([{ targetId: ana.id }]);
});

test("reports have a rolling daily limit, which does not stop a block", async () => {
  const { server, ana, ben } = await startCase();
  const tries = Array.from({ length: safetyLimits.reportsPerDay + 2 }, () => report(ana, ben));
  const refused = (await Promise.allSettled(tries)).filter(
    (result) => result.status === "rejected",
  );
  const limit = { reason: { code: "reportLimit", retryAt: expect.any(Number) } };
  expect(refused).toMatchObject([limit, limit]);
  await block(ana, ben);
  server.clock.advance(DAY);
  await expect(report(ana, ben)).resolves.toHaveProperty("id");
});
