import type { Report } from "@orbit/contract/api/moderation";
import { type ReportInput, safetyLimits } from "@orbit/contract/api/safety";
import type { Page, PageQuery } from "@orbit/contract/route";
import { checkDailyLimit, type DailyLimit } from "#features/connections/daily-limit";
import { alertModerators } from "#features/moderation/alerts";
import { gatherEvidence } from "#features/moderation/evidence";
import { placeInQueue } from "#features/moderation/queue";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tx } from "#platform/database/transaction";
import { newId } from "#platform/ids";
import { requireKnown } from "./known.ts";

const REPORTS: DailyLimit = {
  table: "reports",
  author: "reporterId",
  perDay: safetyLimits.reportsPerDay,
  refusal: "reportLimit",
};

/** `handled` says whether there is a moderator who may see the report. */
export async function fileReport(
  tx: Tx,
  reporterId: string,
  { targetId, reason, note }: ReportInput,
): Promise<{ id: string; handled: boolean }> {
  const seenAs = await requireKnown(tx, reporterId, targetId);
  await checkDailyLimit(tx, reporterId, REPORTS);
  const report = { id: newId(), reporterId, targetId };
  await tx.db
    .insertInto("reports")
    .values({
      ...report,
      reason,
      note: note || null,
      state: "open",
      priority: 0,
      createdAt: tx.now,
      closedAt: null,
      evidence: JSON.stringify(await gatherEvidence(tx, report, seenAs)),
    })
    .execute();
  await placeInQueue(tx, targetId);
  return { id: report.id, handled: await alertModerators(tx, "report", [reporterId, targetId]) };
}

export function listOwnReports(
  db: Db,
  reporterId: string,
  page: PageQuery,
): Promise<Page<Pick<Report, "targetId" | "reason" | "note" | "state" | "createdAt">>> {
  const own = db
    .selectFrom("reports")
    .select(["targetId", "reason", "note", "state", "createdAt"])
    .where("reporterId", "=", reporterId);
  return newestFirst(own, ["createdAt", "id"], page);
}
