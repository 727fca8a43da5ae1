import { type Message, participantsOf } from "@orbit/contract/api/chat";
import { ApiError } from "@orbit/contract/errors";
import { previewOf } from "@orbit/contract/message-preview";
import type { Page, PageQuery } from "@orbit/contract/route";
import { z } from "zod";
import type { Db } from "#platform/database/database";
import { jsonRows } from "#platform/database/json-rows";
import { cursorNumber, decodeCursor } from "#platform/database/paging";
import { type Argument, prepared } from "#platform/database/sql";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { requireThread } from "./threads.ts";

export type MessageRow = Tables["messages"];

export interface MessageKey {
  conversationId: string;
  seq: number;
}

/** A message's place as one string, which is also what its photo is used by. */
export function placeOf({ conversationId, seq }: MessageKey): string {
  return `${conversationId}:${seq}`;
}

const messageKeys = jsonRows({ conversationId: "text", seq: "bigint" });

const rowsAt = prepared((db, argument: Argument<{ keys: string }>) =>
  db
    .selectFrom(messageKeys.table(db, argument("keys")).as("key"))
    .crossJoin("messages")
    .whereRef("messages.conversationId", "=", "key.conversationId")
    .whereRef("messages.seq", "=", "key.seq")
    .selectAll("messages"),
);

export async function readRows(db: Db, keys: MessageKey[]): Promise<MessageRow[]> {
  return keys.length > 0 ? rowsAt(db, { keys: messageKeys.encode(keys) }) : [];
}

export async function updateMessage(
  { db }: Tx,
  { conversationId, seq }: MessageKey,
  change: Partial<MessageRow>,
): Promise<void> {
  await db
    .updateTable("messages")
    .set(change)
    .where("conversationId", "=", conversationId)
    .where("seq", "=", seq)
    .execute();
}

function reactionsTo(row: MessageRow): Message["reactions"] {
  if (!row.senderReaction && !row.recipientReaction) return [];
  return participantsOf(row.conversationId).flatMap((personId) => {
    const emoji = personId === row.senderId ? row.senderReaction : row.recipientReaction;
    return emoji ? [{ personId, emoji }] : [];
  });
}

/** What members see of a row. The text of an unsent message leaves the server only as evidence. */
function shown(row: MessageRow, quoted?: MessageRow): Message {
  const unsent = row.unsentAt !== null;
  return {
    id: row.id,
    conversationId: row.conversationId,
    seq: row.seq,
    senderId: row.senderId,
    text: unsent ? "" : row.text,
    photo: unsent ? null : row.photo,
    replyTo:
      quoted && !unsent ? { id: quoted.id, seq: quoted.seq, ...previewOf(shown(quoted)) } : null,
    reactions: unsent ? [] : reactionsTo(row),
    unsent,
    createdAt: row.createdAt,
  };
}

/** The rows as members see them, in the same order. */
export async function showRows(db: Db, rows: MessageRow[]): Promise<Message[]> {
  const quotes = rows.map(({ conversationId, replyToSeq: seq }) =>
    seq === null ? undefined : { conversationId, seq },
  );
  const found = await readRows(
    db,
    quotes.filter((key) => key !== undefined),
  );
  const quoted = new Map(found.map((row) => [placeOf(row), row]));
  return rows.map((row, index) => {
    const key = quotes[index];
    return shown(row, key && quoted.get(placeOf(key)));
  });
}

const seqCursor = z.tuple([cursorNumber]);

export async function listMessages(
  db: Db,
  userId: string,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  const { firstSeq, lastSeq } = await requireThread(db, userId, conversationId);
  const [from] = cursor ? decodeCursor(cursor, seqCursor) : [lastSeq];
  if (from < 0) throw new ApiError("invalid", { field: "cursor" });
  const newest = Math.min(from, lastSeq);
  const oldest = Math.max(firstSeq, newest - limit + 1);
  const rows = await db
    .selectFrom("messages")
    .selectAll()
    .where("conversationId", "=", conversationId)
    .where((row) => row.between("seq", oldest, newest))
    .orderBy("seq", "desc")
    .execute();
  return {
    items: await showRows(db, rows),
    nextCursor: oldest > firstSeq ? String(oldest - 1) : null,
  };
}
