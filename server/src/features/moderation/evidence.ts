import { type Evidence, moderationLimits, type ReportInFull } from "@orbit/contract/api/moderation";
import type { OrbitKind } from "@orbit/contract/api/orbit";
import { photoUrl } from "@orbit/contract/api/photos";
import { shownTo } from "@orbit/contract/audiences";
import { heldMessages, recentMessages } from "#features/chat/evidence";
import { attachPhoto } from "#features/photos/uses";
import { readProfile } from "#features/profiles/rows";
import type { Db } from "#platform/database/database";
import type { Tx } from "#platform/database/transaction";
import { notesTo } from "./notes.ts";

/**
 * Copies what a moderator will need, and keeps its photos for as long as the report. A reporter
 * who no longer sees the target brings only the fields that are shown to everyone.
 */
export async function gatherEvidence(
  tx: Tx,
  { id, reporterId, targetId }: { id: string; reporterId: string; targetId: string },
  seenAs: OrbitKind = "secondDegree",
): Promise<Evidence> {
  const profile = await readProfile(tx.db, targetId);
  const recent = await recentMessages(
    tx.db,
    reporterId,
    targetId,
    moderationLimits.evidenceMessages,
  );
  const held = await heldMessages(tx, targetId, reporterId);
  const messages = [...held.filter(({ seq }) => seq < (recent[0]?.seq ?? 0)), ...recent];
  const handles = [
    ...(profile?.photos.map((photo) => photo.handle) ?? []),
    ...messages.flatMap((message) => message.photo ?? []),
  ];
  for (const handle of handles) await attachPhoto(tx, handle, { kind: "evidence", usedBy: id });
  return {
    profile: profile ? shownTo(profile, seenAs, tx.now) : null,
    messages: messages.map(({ senderId, text, photo, unsent, createdAt }) => ({
      fromTarget: senderId === targetId,
      text,
      photoUrl: photo && photoUrl(photo, "full"),
      unsent,
      createdAt,
    })),
    notes: await notesTo(tx, reporterId, targetId),
  };
}

/** A report's photos that are still on its target's profile. */
export async function photosStillShown(
  db: Db,
  { id, targetId }: { id: string; targetId: string },
): Promise<ReportInFull["removablePhotos"]> {
  const kept = await db
    .selectFrom("photoUses")
    .select("handle")
    .where("kind", "=", "evidence")
    .where("usedBy", "=", id)
    .execute();
  const photos = (await readProfile(db, targetId))?.photos ?? [];
  return photos.filter((photo) => kept.some((use) => use.handle === photo.handle));
}
