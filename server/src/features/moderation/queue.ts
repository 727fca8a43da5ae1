import { moderationLimits, type Report, type ReportInFull } from "@orbit/contract/api/moderation";
import { ApiError } from "@orbit/contract/errors";
import type { Page, PageQuery } from "@orbit/contract/route";
import { type RawBuilder, type SelectQueryBuilder, sql } from "kysely";
import { statusOf } from "#features/accounts/users";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { listActions } from "./audit-log.ts";
import { photosStillShown } from "./evidence.ts";

/** More than any time, so that a target reported as underage outranks all who have waited longer. */
const URGENT = 1e14;

/** Gives a target's open reports one priority, which keeps them together in the queue. */
export async function placeInQueue({ db }: Tx, targetId: string): Promise<void> {
  const open = await db
    .selectFrom("reports")
    .select(({ fn }) => ["reason", fn.min("createdAt").as("since")])
    .where("targetId", "=", targetId)
    .where("state", "=", "open")
    .groupBy("reason")
    .execute();
  if (open.length === 0) return;
  const urgency = open.some((row) => row.reason === "underage") ? URGENT : 0;
  const priority = urgency - Math.min(...open.map((row) => row.since));
  await db
    .updateTable("reports")
    .set({ priority })
    .where("targetId", "=", targetId)
    .where("state", "=", "open")
    .where("priority", "!=", priority)
    .execute();
}

/** Nobody sees or handles a report that they made or that names them. */
export function reportsFor(
  db: Db,
  moderatorId: string,
): SelectQueryBuilder<Tables, "reports", object> {
  return db
    .selectFrom("reports")
    .where("reporterId", "!=", moderatorId)
    .where("reports.targetId", "!=", moderatorId);
}

export async function mayHandle(db: Db, userId: string, reportId: string): Promise<boolean> {
  const report = await reportsFor(db, userId)
    .innerJoin("users", (join) => join.on("users.id", "=", userId).on("role", "=", "moderator"))
    .select("reports.id")
    .where("reports.id", "=", reportId)
    .executeTakeFirst();
  return report !== undefined;
}

function nameOf(column: string): RawBuilder<string | null> {
  return sql`(select "firstName" from profiles where "userId" = ${sql.ref(column)})`;
}

function summariesFor(db: Db, moderatorId: string): SelectQueryBuilder<Tables, "reports", Report> {
  return reportsFor(db, moderatorId).select([
    "id",
    "targetId",
    "reporterId",
    "reason",
    "note",
    "state",
    "createdAt",
    nameOf("reports.targetId").as("targetName"),
    nameOf("reports.reporterId").as("reporterName"),
    sql<number>`(
      select count(*) from "moderationActions" as earlier
      where earlier."targetId" = reports."targetId" and kind in ('warn', 'removePhoto', 'suspend')
    )`.as("earlierActionCount"),
  ]);
}

export function listQueue(db: Db, moderatorId: string, page: PageQuery): Promise<Page<Report>> {
  const open = summariesFor(db, moderatorId).where("state", "=", "open");
  return newestFirst(open, ["priority", "id"], page);
}

export async function readReport(db: Db, moderatorId: string, id: string): Promise<ReportInFull> {
  const row = await summariesFor(db, moderatorId)
    .select("evidence")
    .where("id", "=", id)
    .executeTakeFirst();
  if (!row) throw new ApiError("notFound");
  const { evidence, ...report } = row;
  const page = { limit: moderationLimits.earlierActions };
  const status = await statusOf(db, report.targetId);
  return {
    ...report,
    evidence: JSON.parse(evidence),
    removablePhotos: await photosStillShown(db, report),
    targetSuspended: status === "suspended",
    earlierActions: (await listActions(db, moderatorId, page, report.targetId)).items,
  };
}
