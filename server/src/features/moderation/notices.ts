import type { Notice } from "@orbit/contract/api/moderation";
import { ApiError } from "@orbit/contract/errors";
import type { Page, PageQuery } from "@orbit/contract/route";
import { statusOf } from "#features/accounts/users";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tx } from "#platform/database/transaction";
import { eventKind } from "#platform/events/kinds";
import { newId } from "#platform/ids";

/** It may be shown on a lock screen, so it says nothing of the matter. */
export const noticeSent = eventKind<null>("notice", async () => ({
  type: "notice",
  title: "From the moderators",
  body: "You have a new notice",
}));

export async function sendNotice(
  tx: Tx,
  userId: string,
  { kind, reason, message }: Pick<Notice, "kind" | "reason"> & { message?: string | null },
): Promise<void> {
  const status = await statusOf(tx.db, userId);
  if (status === "deleted") return;
  await tx.db
    .insertInto("notices")
    .values({
      id: newId(),
      userId,
      kind,
      reason,
      message: message || null,
      read: 0,
      createdAt: tx.now,
    })
    .execute();
  tx.publish(noticeSent, userId, null);
}

export async function listNotices(db: Db, userId: string, page: PageQuery): Promise<Page<Notice>> {
  const own = db
    .selectFrom("notices")
    .select(["id", "kind", "reason", "message", "read", "createdAt"])
    .where("userId", "=", userId);
  const { items, nextCursor } = await newestFirst(own, ["createdAt", "id"], page);
  return { items: items.map((notice) => ({ ...notice, read: notice.read === 1 })), nextCursor };
}

export async function markNoticeRead({ db }: Tx, userId: string, id: string): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable("notices")
    .set({ read: 1 })
    .where("id", "=", id)
    .where("userId", "=", userId)
    .executeTakeFirst();
  if (!numUpdatedRows) throw new ApiError("notFound");
}
