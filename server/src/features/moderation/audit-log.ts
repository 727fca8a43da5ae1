import type { ModerationAction } from "@orbit/contract/api/moderation";
import type { Page, PageQuery } from "@orbit/contract/route";
import { statusOf } from "#features/accounts/users";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { newId } from "#platform/ids";

export type Decision = Pick<Tables["moderationActions"], "kind" | "moderatorId"> & {
  message?: string | null;
  until?: number | null;
};

export async function logAction(
  { db, now }: Tx,
  { kind, moderatorId, message, until }: Decision,
  matter: Pick<Tables["moderationActions"], "targetId" | "reportId" | "reason">,
): Promise<void> {
  await db
    .insertInto("moderationActions")
    .values({
      ...matter,
      id: newId(),
      kind,
      moderatorId,
      message: (await statusOf(db, matter.targetId)) === "deleted" ? null : message || null,
      until: until ?? null,
      createdAt: now,
    })
    .execute();
}

/** Everyone's entries or one target's, but never those about the reader. */
export function listActions(
  db: Db,
  readerId: string,
  page: PageQuery,
  targetId?: string,
): Promise<Page<ModerationAction>> {
  const actions = db
    .selectFrom("moderationActions")
    .leftJoin("profiles as moderator", "moderator.userId", "moderatorId")
    .leftJoin("profiles as target", "target.userId", "targetId")
    .select(["id", "kind", "moderatorId", "targetId", "reason", "message", "until", "createdAt"])
    .select(["moderator.firstName as moderatorName", "target.firstName as targetName"])
    .where("targetId", "!=", readerId);
  return newestFirst(
    targetId ? actions.where("targetId", "=", targetId) : actions,
    ["createdAt", "id"],
    page,
  );
}
