import { photoSize } from "@orbit/contract/api/photos";
import { ApiError } from "@orbit/contract/errors";
import type { Context } from "#platform/context";
import { type Argument, prepared } from "#platform/database/sql";
import { mediaKey } from "./files.ts";

const photoWithUses = prepared((db, argument: Argument<{ handle: string }>) =>
  db
    .selectFrom("photos")
    .leftJoin("photoUses", "photoUses.handle", "photos.handle")
    .select(["ownerId", "fileKey", "kind", "usedBy"])
    .where("photos.handle", "=", argument("handle"))
    // The profile comes first, so that a much reported photo is no slower to show.
    .orderBy("kind", "desc"),
);

/** The photo's file key, if one of its uses shows it to the viewer. Before its first use, only its owner sees it. */
async function fileKeyFor(
  context: Context,
  viewerId: string,
  handle: string,
): Promise<string | undefined> {
  for (const { ownerId, fileKey, kind, usedBy } of await photoWithUses(context.db, { handle })) {
    if (kind === null || usedBy === null) return ownerId === viewerId ? fileKey : undefined;
    for (const { showsPhoto } of context.features) {
      if (await showsPhoto?.[kind]?.(context, viewerId, usedBy)) return fileKey;
    }
  }
  return undefined;
}

export async function servePhoto(
  context: Context,
  viewerId: string,
  wanted: { handle: string; size: string },
  ifNoneMatch = "",
): Promise<Response> {
  const size = photoSize.safeParse(wanted.size).data;
  if (!size) throw new ApiError("invalid", { field: "size" });
  const fileKey = await fileKeyFor(context, viewerId, wanted.handle);
  if (!fileKey) throw new ApiError("notFound");

  // A cache may keep the bytes, but must ask each time whether the viewer still sees them.
  const headers = { etag: `"${wanted.handle}-${size}"`, "cache-control": "private, no-cache" };
  if (ifNoneMatch.includes(headers.etag)) return new Response(null, { status: 304, headers });
  const bytes = await context.media.get(mediaKey(fileKey, size));
  if (!bytes) throw new ApiError("notFound");
  return new Response(bytes as Uint8Array<ArrayBuffer>, {
    headers: { ...headers, "content-type": "image/jpeg", "x-content-type-options": "nosniff" },
  });
}
