import { conversationIdOf } from "@orbit/contract/api/chat";
import type { Db } from "#platform/database/database";

export interface EvidenceMessage {
  id: string;
  senderId: string;
  text: string;
  /** A photo's handle. */
  photo: string | null;
  /** Its text and photo are still here, unless it was unsent too long ago. */
  unsent: boolean;
  createdAt: number;
}

/** For moderators: two people's last messages from every time that they were connected, oldest first. */
export async function recentMessages(
  db: Db,
  oneId: string,
  otherId: string,
  count: number,
): Promise<EvidenceMessage[]> {
  const rows = await db
    .selectFrom("messages")
    .select(["id", "senderId", "text", "photo", "unsentAt", "createdAt"])
    .where("conversationId", "=", conversationIdOf(oneId, otherId))
    .orderBy("seq", "desc")
    .limit(count)
    .execute();
  return rows.reverse().map(({ unsentAt, ...row }) => ({ ...row, unsent: unsentAt !== null }));
}
