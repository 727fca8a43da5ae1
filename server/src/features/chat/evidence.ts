import { chatLimits, conversationIdOf } from "@orbit/contract/api/chat";
import { DAY } from "@orbit/contract/time";
import type { Db } from "#platform/database/database";
import type { Tx } from "#platform/database/transaction";
import { heldPhotos } from "./held-photos.ts";
import { type MessageRow, placeOf } from "./messages.ts";

export interface EvidenceMessage {
  seq: number;
  id: string;
  senderId: string;
  text: string;
  /** A photo's handle. */
  photo: string | null;
  /** Its text and photo are still here, unless it was unsent too long ago. */
  unsent: boolean;
  createdAt: number;
}

const COLUMNS = ["seq", "id", "senderId", "text", "photo", "unsentAt", "createdAt"] as const;

function asEvidence({
  unsentAt,
  ...row
}: Pick<MessageRow, (typeof COLUMNS)[number]>): EvidenceMessage {
  return { ...row, unsent: unsentAt !== null };
}

/** For moderators: two people's last messages from every time that they were connected, oldest first. */
export async function recentMessages(
  db: Db,
  oneId: string,
  otherId: string,
  count: number,
): Promise<EvidenceMessage[]> {
  const conversationId = conversationIdOf(oneId, otherId);
  const rows = await db
    .selectFrom("messages")
    .select(COLUMNS)
    .where("conversationId", "=", conversationId)
    .orderBy("seq", "desc")
    .limit(count)
    .execute();
  const place = ({ seq }: { seq: number }): string => placeOf({ conversationId, seq });
  const held = await heldPhotos(db, rows.map(place));
  return rows
    .reverse()
    .map((row) => asEvidence({ ...row, photo: held.get(place(row)) ?? row.photo }));
}

/** What one person has unsent to another and is still held, however much was said after it. Oldest first. */
export async function heldMessages(
  { db, now }: Tx,
  senderId: string,
  recipientId: string,
): Promise<EvidenceMessage[]> {
  const rows = await db
    .selectFrom("messages")
    .select(COLUMNS)
    .where("conversationId", "=", conversationIdOf(senderId, recipientId))
    .where("senderId", "=", senderId)
    .where("unsentAt", ">", now - chatLimits.unsentKeptDays * DAY)
    .orderBy("unsentAt")
    .limit(chatLimits.unsentHeld)
    .execute();
  return rows.map(asEvidence).sort((one, other) => one.seq - other.seq);
}
