import {
  type Invitation,
  type InvitationTerms,
  invitationLimits,
} from "@orbit/contract/api/invitations";
import { ApiError } from "@orbit/contract/errors";
import type { Page, PageQuery } from "@orbit/contract/route";
import { DAY } from "@orbit/contract/time";
import type { SelectQueryBuilder } from "kysely";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { newId } from "#platform/ids";

function open(db: Db, now: number): SelectQueryBuilder<Tables, "invitations", object> {
  return db.selectFrom("invitations").where("expiresAt", ">", now).whereRef("uses", "<", "maxUses");
}

/** An invitation that works now. One whose inviter is suspended or gone does not. */
export function findInvitation(
  db: Db,
  code: string,
  now: number,
): Promise<{ inviterId: string | null; firstName: string | null } | undefined> {
  return open(db, now)
    .leftJoin("users", "users.id", "invitations.inviterId")
    .leftJoin("profiles", "profiles.userId", "invitations.inviterId")
    .select(["inviterId", "firstName"])
    .where("invitations.id", "=", code)
    .where((row) => row("inviterId", "is", null).or("users.status", "=", "active"))
    .executeTakeFirst();
}

export function listInvitations(
  db: Db,
  inviterId: string,
  now: number,
  query: PageQuery,
): Promise<Page<Invitation>> {
  const mine = open(db, now)
    .select(["id", "createdAt", "expiresAt", "maxUses", "uses"])
    .where("inviterId", "=", inviterId);
  return newestFirst(mine, ["createdAt", "id"], query);
}

/** Without an inviter it is the operator's, which admits people and leads to no request. */
export async function createInvitation(
  { db, now }: Tx,
  inviterId: string | null,
  { maxUses, days }: InvitationTerms,
): Promise<Invitation> {
  const limit = invitationLimits.openPerMember;
  if (inviterId && (await listInvitations(db, inviterId, now, { limit })).items.length >= limit)
    throw new ApiError("invitationLimit");
  const invitation = { id: newId(), createdAt: now, expiresAt: now + days * DAY, maxUses, uses: 0 };
  await db
    .insertInto("invitations")
    .values({ ...invitation, inviterId })
    .execute();
  return invitation;
}

export async function deleteInvitations({ db }: Tx, codes: readonly string[]): Promise<void> {
  if (codes.length === 0) return;
  await db.deleteFrom("invitationUses").where("invitationId", "in", codes).execute();
  await db.deleteFrom("invitations").where("id", "in", codes).execute();
}

/** Also stops the requests of those who used it and have not finished their profiles. */
export async function revokeInvitation(tx: Tx, inviterId: string, code: string): Promise<void> {
  const own = await tx.db
    .selectFrom("invitations")
    .select("id")
    .where("id", "=", code)
    .where("inviterId", "=", inviterId)
    .executeTakeFirst();
  if (!own) throw new ApiError("notFound");
  await deleteInvitations(tx, [code]);
}
