import { type PhotoSize, photoSize } from "@orbit/contract/api/photos";
import type { Job } from "#platform/feature";
import type { MediaStore } from "#platform/media/media-store";

export type PhotoFiles = Record<PhotoSize, Uint8Array>;

export function mediaKey(fileKey: string, size: PhotoSize): string {
  return `${fileKey}-${size}.jpg`;
}

export async function putFiles(
  media: MediaStore,
  fileKey: string,
  files: PhotoFiles,
): Promise<void> {
  // In turn, so that no write is still under way when a failed one is cleaned up.
  for (const size of photoSize.options) await media.put(mediaKey(fileKey, size), files[size]);
}

/** Removes the files of deleted photos, unless another photo shares them. */
export const removePhotoFiles: Job<string[]> = {
  name: "removePhotoFiles",
  async run({ db, media }, fileKeys): Promise<void> {
    for (const fileKey of fileKeys) {
      const sharer = await db
        .selectFrom("photos")
        .select("handle")
        .where("fileKey", "=", fileKey)
        .limit(1)
        .executeTakeFirst();
      if (sharer) continue;
      await Promise.all(photoSize.options.map((size) => media.remove(mediaKey(fileKey, size))));
    }
  },
};
