import type { SuspendedPerson, Suspension } from "@orbit/contract/api/moderation";
import { ApiError } from "@orbit/contract/errors";
import type { Page, PageQuery } from "@orbit/contract/route";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { alertModerators } from "./alerts.ts";
import { type Decision, logAction } from "./audit-log.ts";
import { sendNotice } from "./notices.ts";
import { lift, suspensionOf } from "./suspensions.ts";

type Row = Tables["suspensions"];

function describe({
  reason,
  message,
  createdAt,
  until,
  inherited,
  appeal,
  answer,
}: Row): Suspension {
  return {
    reason,
    message,
    createdAt,
    until,
    inherited: inherited === 1,
    appeal: appeal === null ? null : { text: appeal, answer },
  };
}

export async function ownSuspension(db: Db, userId: string): Promise<Suspension | null> {
  const row = await suspensionOf(db, userId);
  return row ? describe(row) : null;
}

/** The suspended person, whoever made the report behind it, and their other reporters. None may review it. */
async function partiesTo(db: Db, { userId, reportId }: Row): Promise<string[]> {
  const reports = await db
    .selectFrom("reports")
    .select("reporterId")
    .where((row) => row.or([row("id", "=", reportId), row("targetId", "=", userId)]))
    .execute();
  return [userId, ...reports.map((report) => report.reporterId)];
}

export async function appeal(tx: Tx, userId: string, text: string): Promise<void> {
  const suspension = await suspensionOf(tx.db, userId);
  if (!suspension) throw new ApiError("notFound");
  if (suspension.appeal !== null) throw new ApiError("alreadyAppealed");
  await tx.db
    .updateTable("suspensions")
    .set({ appeal: text, waitingSince: tx.now })
    .where("userId", "=", userId)
    .execute();
  await alertModerators(tx, "appeal", await partiesTo(tx.db, suspension));
}

/** All suspensions by `createdAt`, or by `waitingSince` those whose appeal needs an answer. */
export async function listSuspended(
  db: Db,
  moderatorId: string,
  by: "createdAt" | "waitingSince",
  page: PageQuery,
): Promise<Page<SuspendedPerson>> {
  const suspended = db
    .selectFrom("suspensions")
    .innerJoin("users", "users.id", "suspensions.userId")
    .leftJoin("profiles", "profiles.userId", "users.id")
    .leftJoin("reports", "reports.id", "reportId")
    .selectAll("suspensions")
    .select(["firstName", "reports.id as keptReportId"])
    .where("users.status", "!=", "deleted")
    .where(`suspensions.${by}`, "is not", null)
    .where("reporterId", "is distinct from", moderatorId)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("reports as own")
            .select("own.id")
            .whereRef("own.targetId", "=", "suspensions.userId")
            .where("own.reporterId", "=", moderatorId),
        ),
      ),
    );
  const { items, nextCursor } = await newestFirst(
    suspended,
    [`suspensions.${by}`, "suspensions.userId"],
    page,
  );
  return {
    items: items.map((row) => ({
      ...describe(row),
      personId: row.userId,
      firstName: row.firstName,
      reportId: row.keptReportId,
    })),
    nextCursor,
  };
}

async function review(tx: Tx, personId: string, decision: Decision): Promise<Row> {
  const suspension = await suspensionOf(tx.db, personId);
  if (!suspension || (await partiesTo(tx.db, suspension)).includes(decision.moderatorId))
    throw new ApiError("notFound");
  const { reportId, reason } = suspension;
  await logAction(tx, decision, { targetId: personId, reportId, reason });
  return suspension;
}

export async function unsuspend(
  tx: Tx,
  moderatorId: string,
  personId: string,
  message?: string | null,
): Promise<void> {
  await lift(tx, await review(tx, personId, { kind: "unsuspend", moderatorId, message }), message);
}

export async function refuseAppeal(
  tx: Tx,
  moderatorId: string,
  personId: string,
  message: string,
): Promise<void> {
  const suspension = await review(tx, personId, { kind: "refuseAppeal", moderatorId, message });
  if (suspension.appeal === null) throw new ApiError("notFound");
  if (suspension.answer !== null) throw new ApiError("alreadyDecided");
  await tx.db
    .updateTable("suspensions")
    .set({ answer: message, waitingSince: null })
    .where("userId", "=", personId)
    .execute();
  await sendNotice(tx, personId, { kind: "appealRefused", reason: suspension.reason, message });
}
