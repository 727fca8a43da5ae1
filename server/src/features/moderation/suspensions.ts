import { setStatus, statusOf } from "#features/accounts/users";
import { withHeirs } from "#features/safety/lineage";
import { rememberTiesWith } from "#features/safety/past-ties";
import type { Db } from "#platform/database/database";
import { flag } from "#platform/database/flag";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";
import { sendNotice } from "./notices.ts";

type Suspension = Tables["suspensions"];
type Terms = Pick<Suspension, "reportId" | "reason" | "message" | "until">;

export function suspensionOf(db: Db, userId: string): Promise<Suspension | undefined> {
  return db.selectFrom("suspensions").selectAll().where("userId", "=", userId).executeTakeFirst();
}

/** A new suspension replaces one that would end sooner, and brings a new appeal. It never shortens one. */
async function impose(tx: Tx, userId: string, terms: Terms, inherited: boolean): Promise<void> {
  const current = await suspensionOf(tx.db, userId);
  if (current && (current.until ?? Infinity) >= (terms.until ?? Infinity)) return;
  const status = await statusOf(tx.db, userId);
  const suspension = {
    reportId: terms.reportId,
    reason: terms.reason,
    until: terms.until,
    // A number may have a new owner, who should not read what was written to the last one.
    message: inherited || status === "deleted" ? null : terms.message,
    inherited: flag(inherited),
    createdAt: tx.now,
    appeal: null,
    answer: null,
    waitingSince: null,
  };
  await tx.db
    .insertInto("suspensions")
    .values({ userId, ...suspension })
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(suspension))
    .execute();
  if (terms.until) tx.enqueue(endSuspension, userId, terms.until);
  if (status !== "active") return;
  await rememberTiesWith(tx, userId);
  await setStatus(tx, userId, "suspended");
}

export async function suspend(tx: Tx, targetId: string, terms: Terms): Promise<void> {
  for (const userId of await withHeirs(tx.db, [targetId]))
    await impose(tx, userId, terms, userId !== targetId);
}

export async function inheritSuspension(tx: Tx, formerId: string, heirId: string): Promise<void> {
  const former = await suspensionOf(tx.db, formerId);
  if (former && (former.until ?? Infinity) > tx.now) await impose(tx, heirId, former, true);
}

export async function lift(
  tx: Tx,
  { userId, reason }: Suspension,
  message?: string | null,
): Promise<void> {
  await tx.db.deleteFrom("suspensions").where("userId", "=", userId).execute();
  if ((await statusOf(tx.db, userId)) === "suspended") await setStatus(tx, userId, "active");
  await sendNotice(tx, userId, { kind: "reinstated", reason, message });
}

export const endSuspension: Job<string> = {
  name: "endSuspension",
  run: ({ write }, userId) =>
    write([userId], async (tx) => {
      const suspension = await suspensionOf(tx.db, userId);
      if (suspension?.until && suspension.until <= tx.now) await lift(tx, suspension);
    }),
};
