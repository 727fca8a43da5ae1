import { chatLimits } from "@orbit/contract/api/chat";
import { moderationLimits } from "@orbit/contract/api/moderation";
import { DAY } from "@orbit/contract/time";
import { attachPhoto, releasePhotos } from "#features/photos/uses";
import type { Db } from "#platform/database/database";
import { oneOf } from "#platform/database/sql";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";
import { placeOf, updateMessage } from "./messages.ts";

const CHUNK = 20;

export const releaseHeldPhotos: Job<{ userId: string; places: string[] }> = {
  name: "releaseHeldPhotos",
  run: ({ write }, { userId, places }) =>
    write([userId], async (tx) => {
      for (const usedBy of places) await releasePhotos(tx, { kind: "evidence", usedBy });
    }),
};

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
  const recent = sent.filter((row) => row.createdAt > tx.now - moderationLimits.recentlySentMs);
  for (const row of recent)
    await attachPhoto(tx, row.photo, { kind: "evidence", usedBy: placeOf(row) });
  if (recent.length > 0) {
    const heldUntil = tx.now + chatLimits.unsentKeptDays * DAY;
    tx.enqueue(releaseHeldPhotos, { userId, places: recent.map(placeOf) }, heldUntil);
  }
  for (const row of sent) {
    await updateMessage(tx, row, { photo: null });
    await releasePhotos(tx, { kind: "message", usedBy: placeOf(row) });
  }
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
