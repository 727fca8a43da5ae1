import { invitationLimits } from "@orbit/contract/api/invitations";
import { DAY } from "@orbit/contract/time";
import type { ExpressionOrFactory, SqlBool } from "kysely";
import type { Context } from "#platform/context";
import { everyRow, newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import type { ExportedRecords, Job } from "#platform/feature";
import { deleteInvitations } from "./invitations.ts";

const CHUNK = 20;

async function deleteWhere(
  { write }: Context,
  condition: ExpressionOrFactory<Tables, "invitations", SqlBool>,
): Promise<void> {
  for (let more = true; more; ) {
    more = await write([], async (tx) => {
      const chunk = tx.db.selectFrom("invitations").select("id").where(condition).limit(CHUNK);
      const codes = (await chunk.execute()).map((row) => row.id);
      await deleteInvitations(tx, codes);
      return codes.length === CHUNK;
    });
  }
}

/** An expired invitation is kept a while, for those who used it and are slow to finish their profiles. */
export const pruneInvitations: Job = {
  name: "pruneInvitations",
  everyMs: DAY,
  run(context): Promise<void> {
    const before = context.clock.now() - invitationLimits.keptAfterExpiryMs;
    return deleteWhere(context, (row) => row("expiresAt", "<", before));
  },
};

export async function eraseInvitations(context: Context, userId: string): Promise<void> {
  await deleteWhere(context, (row) => row("inviterId", "=", userId));
  await context.write([userId], ({ db }) =>
    db.deleteFrom("invitationUses").where("userId", "=", userId).execute(),
  );
}

export function exportInvitations({ db }: Context, userId: string): ExportedRecords {
  const made = db
    .selectFrom("invitations")
    .select(["createdAt", "expiresAt", "maxUses", "uses"])
    .where("inviterId", "=", userId);
  return { invitations: everyRow((page) => newestFirst(made, ["createdAt", "id"], page)) };
}
