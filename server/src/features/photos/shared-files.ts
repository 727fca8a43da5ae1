import type { Tables } from "#platform/database/tables/all";
import { newId } from "#platform/ids";

/** Rows that give a member profile photos from files already in the store, for seeding in bulk. */
export function profilePhotoRows(
  ownerId: string,
  fileKeys: readonly string[],
  createdAt: number,
): { handles: string[]; photos: Tables["photos"][]; photoUses: Tables["photoUses"][] } {
  const photos = fileKeys.map((fileKey) => ({
    handle: newId(),
    ownerId,
    fileKey,
    attached: 1 as const,
    createdAt,
  }));
  return {
    handles: photos.map(({ handle }) => handle),
    photos,
    photoUses: photos.map(({ handle }) => ({ handle, kind: "profile", usedBy: ownerId })),
  };
}
