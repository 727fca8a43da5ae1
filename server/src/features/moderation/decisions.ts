import { ApiError } from "@orbit/contract/errors";
import { DAY } from "@orbit/contract/time";
import { writeAs } from "#features/accounts/authenticate";
import { removeProfilePhoto } from "#features/profiles/remove-photo";
import type { Caller, Context } from "#platform/context";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { type Decision, logAction } from "./audit-log.ts";
import { photosStillShown } from "./evidence.ts";
import { sendNotice } from "./notices.ts";
import { placeInQueue, reportsFor } from "./queue.ts";
import { suspend } from "./suspensions.ts";

const caseColumns = ["id", "reporterId", "targetId", "reason"] as const;
type Case = Pick<Tables["reports"], (typeof caseColumns)[number]>;

/** What a decision does to the report's target. It returns what the audit log should say. */
type Measure = (tx: Tx, report: Case) => Promise<Omit<Decision, "moderatorId">>;

async function close(tx: Tx, report: Case, decision: Decision): Promise<void> {
  const { id: reportId, reporterId, targetId, reason } = report;
  const dismissed = decision.kind === "dismiss";
  const { numUpdatedRows } = await tx.db
    .updateTable("reports")
    .set({ state: dismissed ? "dismissed" : "actioned", closedAt: tx.now })
    .where("id", "=", reportId)
    .where("state", "=", "open")
    .executeTakeFirst();
  if (!numUpdatedRows) throw new ApiError("alreadyDecided");
  await logAction(tx, decision, { reportId, targetId, reason });
  await sendNotice(tx, reporterId, {
    kind: dismissed ? "reportDismissed" : "reportActioned",
    reason,
  });
}

/** Closes a report with a measure. Of two moderators who decide at once, the second changes nothing. */
export async function decide(
  context: Context,
  moderator: Caller,
  reportId: string,
  measure: Measure,
): Promise<void> {
  const report = await reportsFor(context.db, moderator.id)
    .select(caseColumns)
    .where("id", "=", reportId)
    .executeTakeFirst();
  if (!report) throw new ApiError("notFound");
  await writeAs(context, moderator, [report.targetId, report.reporterId], async (tx) => {
    const decision = { ...(await measure(tx, report)), moderatorId: moderator.id };
    await close(tx, report, decision);
    // Nothing more can be done to someone suspended for good, so their other reports close too.
    if (decision.kind === "suspend" && !decision.until) {
      const others = await reportsFor(tx.db, moderator.id)
        .select(caseColumns)
        .where("targetId", "=", report.targetId)
        .where("state", "=", "open")
        .execute();
      for (const other of others) await close(tx, other, decision);
    }
    await placeInQueue(tx, report.targetId);
  });
}

export const dismissal: Measure = async () => ({ kind: "dismiss" });

export function warning({ message }: { message: string }): Measure {
  return async (tx, { targetId, reason }) => {
    await sendNotice(tx, targetId, { kind: "warned", reason, message });
    return { kind: "warn", message };
  };
}

export function photoRemoval({
  handles,
  message,
}: {
  handles: string[];
  message?: string | null;
}): Measure {
  return async (tx, report) => {
    const shown = (await photosStillShown(tx.db, report)).map((photo) => photo.handle);
    for (const handle of new Set(handles)) {
      if (!shown.includes(handle)) throw new ApiError("notFound", { field: "handles" });
      await removeProfilePhoto(tx, report.targetId, handle);
    }
    await sendNotice(tx, report.targetId, { kind: "photoRemoved", reason: report.reason, message });
    return { kind: "removePhoto", message };
  };
}

export function suspension({
  days,
  message,
}: {
  days?: number | null;
  message?: string | null;
}): Measure {
  return async (tx, { id, targetId, reason }) => {
    const until = days ? tx.now + days * DAY : null;
    await suspend(tx, targetId, { reportId: id, reason, message: message || null, until });
    return { kind: "suspend", message, until };
  };
}
