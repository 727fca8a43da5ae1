import { chatLimits, participantsOf } from "@orbit/contract/api/chat";
import { moderationLimits } from "@orbit/contract/api/moderation";
import { DAY } from "@orbit/contract/time";
import { statusOf } from "#features/accounts/users";
import { attachPhoto, releasePhotos } from "#features/photos/uses";
import type { Db } from "#platform/database/database";
import { oneOf } from "#platform/database/sql";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";
import { type MessageRow, placeOf, updateMessage } from "./messages.ts";

const CHUNK = 20;

export const releaseHeldPhotos: Job<{ userId: string; places: string[] }> = {
  name: "releaseHeldPhotos",
  run: ({ write }, { userId, places }) =>
    write([userId], async (tx) => {
      for (const usedBy of places) await releasePhotos(tx, { kind: "evidence", usedBy });
    }),
};

async function mayBeReported(
  { db, now }: Tx,
  senderId: string,
  { conversationId, createdAt }: Pick<MessageRow, "conversationId" | "createdAt">,
): Promise<boolean> {
  if (createdAt <= now - moderationLimits.recentlySentMs) return false;
  const readerId = participantsOf(conversationId).find((id) => id !== senderId) as string;
  return (await statusOf(db, readerId)) !== "deleted";
}

/**
 * Takes some of a leaving member's photos out of their chats, and says whether it found any. Recent
 * ones are held as an unsent message is, so that leaving escapes no report.
 */
export async function withdrawPhotos(tx: Tx, userId: string): Promise<boolean> {
  const sent = await tx.db
    .selectFrom("messages")
    .select(["conversationId", "seq", "photo", "createdAt"])
    .where("senderId", "=", userId)
    .where("photo", "is not", null)
    .where("unsentAt", "is", null)
    .$narrowType<{ photo: string }>()
    .limit(CHUNK)
    .execute();
  const places: string[] = [];
  for (const row of sent) {
    const usedBy = placeOf(row);
    if (await mayBeReported(tx, userId, row)) {
      await attachPhoto(tx, row.photo, { kind: "evidence", usedBy });
      places.push(usedBy);
    }
    await updateMessage(tx, row, { photo: null });
    await releasePhotos(tx, { kind: "message", usedBy });
  }
  const heldUntil = tx.now + chatLimits.unsentKeptDays * DAY;
  if (places.length > 0) tx.enqueue(releaseHeldPhotos, { userId, places }, heldUntil);
  return sent.length > 0;
}

/** The handles of the photos that are held for these places, by place. */
export async function heldPhotos(db: Db, places: string[]): Promise<Map<string, string>> {
  const uses = await db
    .selectFrom("photoUses")
    .select(["usedBy", "handle"])
    .where("kind", "=", "evidence")
    .where(oneOf(db, "usedBy", places))
    .execute();
  return new Map(uses.map(({ usedBy, handle }) => [usedBy, handle]));
}
