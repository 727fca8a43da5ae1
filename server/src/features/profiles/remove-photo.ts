import { profileLimits } from "@orbit/contract/api/profiles";
import { ApiError } from "@orbit/contract/errors";
import { dropUnused, ownsPhoto, releasePhotos } from "#features/photos/uses";
import type { Tx } from "#platform/database/transaction";
import { readProfile } from "./rows.ts";

async function handlesOf({ db }: Tx, userId: string): Promise<string[]> {
  return (await readProfile(db, userId))?.photos.map(({ handle }) => handle) ?? [];
}

/** Takes a photo off a profile however few that leaves, and says whether it was there. */
export async function removeProfilePhoto(tx: Tx, userId: string, handle: string): Promise<boolean> {
  const handles = await handlesOf(tx, userId);
  if (!handles.includes(handle)) return false;
  const left = handles.filter((other) => other !== handle);
  await tx.db
    .updateTable("profiles")
    .set({ photos: JSON.stringify(left), avatar: left[0] ?? null, updatedAt: tx.now })
    .where("userId", "=", userId)
    .execute();
  await releasePhotos(tx, { kind: "profile", usedBy: userId }, [handle]);
  tx.graphChanged(userId);
  return true;
}

/** A member's own deletion. A photo that a message shows stays there until the message is unsent. */
export async function deleteOwnPhoto(tx: Tx, userId: string, handle: string): Promise<void> {
  if (!(await ownsPhoto(tx.db, userId, handle))) throw new ApiError("notFound");
  const handles = await handlesOf(tx, userId);
  if (!handles.includes(handle)) return dropUnused(tx, [handle]);
  if (handles.length <= profileLimits.minPhotos)
    throw new ApiError("tooFewPhotos", { field: "photos" });
  await removeProfilePhoto(tx, userId, handle);
}
