import type { ErrorCode } from "@orbit/contract/errors";
import type { Tx } from "#platform/database/transaction";
import { findInvitation } from "./invitations.ts";
import { requestInviters } from "./request-inviters.ts";

/** Named by a write that takes one of an invitation's uses. */
export function invitationLock(code: string): string {
  return `invitation:${code}`;
}

/** Takes one use, once a person, or says why not. A block changes nothing here, so none is revealed. */
export async function redeem(tx: Tx, userId: string, code: string): Promise<ErrorCode | undefined> {
  const used = await tx.db
    .selectFrom("invitationUses")
    .select("pending")
    .where("userId", "=", userId)
    .where("invitationId", "=", code)
    .executeTakeFirst();
  if (used) return undefined;
  const invitation = await findInvitation(tx.db, code, tx.now);
  if (!invitation) return "invitationGone";
  if (invitation.inviterId === userId) return "ownInvitation";

  await tx.db
    .updateTable("invitations")
    .set((row) => ({ uses: row("uses", "+", 1) }))
    .where("id", "=", code)
    .execute();
  await tx.db
    .insertInto("invitationUses")
    .values({ userId, invitationId: code, pending: invitation.inviterId ? 1 : 0 })
    .execute();
  tx.enqueue(requestInviters, { userId });
  return undefined;
}
