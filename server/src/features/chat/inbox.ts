import type { Conversation } from "@orbit/contract/api/chat";
import { photoUrl } from "@orbit/contract/api/photos";
import { ApiError } from "@orbit/contract/errors";
import { previewOf } from "@orbit/contract/message-preview";
import type { Page, PageQuery } from "@orbit/contract/route";
import type { Selectable, SelectQueryBuilder } from "kysely";
import type { Db } from "#platform/database/database";
import { newestOf, type Place } from "#platform/database/paging";
import { type Argument, oneOf, prepared } from "#platform/database/sql";
import type { Tables } from "#platform/database/tables/all";
import { READABLE_STATUSES, sidesOf } from "./threads.ts";

interface InboxRow extends Selectable<Tables["conversations"]> {
  otherStatus: Tables["users"]["status"];
  firstName: string | null;
  avatar: string | null;
  senderId: string | null;
  text: string | null;
  photo: string | null;
  unsentAt: number | null;
  myReceipts: number | null;
  theirReceipts: number | null;
}

function inboxRows(db: Db): SelectQueryBuilder<Tables, "conversations", InboxRow> {
  return db
    .selectFrom("conversations")
    .innerJoin("users as other", "other.id", "conversations.otherId")
    .leftJoin("profiles", "profiles.userId", "conversations.otherId")
    .leftJoin("messages as last", (join) =>
      join
        .onRef("last.conversationId", "=", "conversations.id")
        .onRef("last.seq", "=", "conversations.lastSeq"),
    )
    .leftJoin("chatSettings as mine", "mine.userId", "conversations.userId")
    .leftJoin("chatSettings as theirs", "theirs.userId", "conversations.otherId")
    .where("conversations.open", "=", 1)
    .where("other.status", "in", READABLE_STATUSES)
    .selectAll("conversations")
    .select(["other.status as otherStatus", "profiles.firstName", "profiles.avatar"])
    .select(["last.senderId", "last.text", "last.photo", "last.unsentAt"])
    .select(["mine.receipts as myReceipts", "theirs.receipts as theirReceipts"]) as never;
}

function shown(row: InboxRow): Conversation {
  const { senderId, text, photo, firstSeq, lastSeq } = row;
  const deleted = row.otherStatus === "deleted";
  const lastMessage =
    senderId && lastSeq >= firstSeq
      ? previewOf({ senderId, text: text ?? "", photo, unsent: row.unsentAt !== null })
      : null;
  return {
    id: row.id,
    personId: row.otherId,
    firstName: deleted ? "Deleted user" : (row.firstName ?? ""),
    avatarUrl: row.avatar && !deleted ? photoUrl(row.avatar, "avatar") : null,
    deleted,
    firstSeq,
    lastSeq,
    lastMessage,
    lastText: lastMessage?.text ?? null,
    lastMessageAt: row.lastMessageAt,
    unread: row.unread,
    seenSeq: row.myReceipts && row.theirReceipts ? row.seenSeq : null,
    muted: row.muted === 1,
    photosShown: row.photosShown === 1,
  };
}

const inboxRowsOf = prepared((db, argument: Argument<{ userId: string; ids: string }>) =>
  inboxRows(db)
    .where("conversations.userId", "=", argument("userId"))
    .where(oneOf(db, "conversations.id", argument("ids"))),
);

export async function listConversations(
  db: Db,
  userId: string,
  query: PageQuery,
): Promise<Page<Conversation>> {
  // The page is chosen first, so that only its rows are joined.
  const open: Place[] = [];
  for await (const side of sidesOf(db, userId))
    if (side.open && READABLE_STATUSES.includes(side.otherStatus))
      open.push([side.lastMessageAt, side.id]);
  const { items: ids, nextCursor } = newestOf(open, query);
  const rows = new Map(
    (await inboxRowsOf(db, { userId, ids: JSON.stringify(ids) })).map((row) => [
      row.id,
      shown(row),
    ]),
  );
  return { items: ids.flatMap((id) => rows.get(id) ?? []), nextCursor };
}

export async function findConversation(
  db: Db,
  userId: string,
  id: string,
): Promise<Conversation | undefined> {
  const [row] = await inboxRowsOf(db, { userId, ids: JSON.stringify([id]) });
  return row && shown(row);
}

export async function requireConversation(
  db: Db,
  userId: string,
  id: string,
): Promise<Conversation> {
  const conversation = await findConversation(db, userId, id);
  if (!conversation) throw new ApiError("notFound");
  return conversation;
}
