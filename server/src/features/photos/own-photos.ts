import type { Context } from "#platform/context";
import { mediaKey } from "./files.ts";
import { ownsPhoto } from "./uses.ts";

export interface ExportedPhoto {
  handle: string;
  fileKey: string;
  createdAt: number;
}

export async function* photosOf({ db }: Context, ownerId: string): AsyncIterable<ExportedPhoto> {
  const photos = await db
    .selectFrom("photos")
    .select(["handle", "fileKey", "createdAt"])
    .where("ownerId", "=", ownerId)
    .execute();
  for (const photo of photos) if (await ownsPhoto(db, ownerId, photo.handle)) yield photo;
}

/** A member's photos at full size, for their download. */
export async function* photoFilesOf(
  context: Context,
  ownerId: string,
): AsyncIterable<{ name: string; bytes: Uint8Array }> {
  for await (const { handle, fileKey } of photosOf(context, ownerId)) {
    const bytes = await context.media.get(mediaKey(fileKey, "full"));
    if (bytes) yield { name: `photos/${handle}.jpg`, bytes };
  }
}
