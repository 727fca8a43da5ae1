import { type OwnPhoto, photoLimits, photoUrl } from "@orbit/contract/api/photos";
import { ApiError } from "@orbit/contract/errors";
import { statusOf } from "#features/accounts/users";
import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { newId } from "#platform/ids";
import { decodePhoto } from "./decode.ts";
import { putFiles, removePhotoFiles } from "./files.ts";
import { dropUnused } from "./uses.ts";

export function ownPhotoOf(handle: string): OwnPhoto {
  return { handle, url: photoUrl(handle, "full") };
}

async function checkQuota(db: Db, ownerId: string): Promise<void> {
  const counts = await db
    .selectFrom("photos")
    .select(({ fn }) => ["attached", fn.countAll<number>().as("count")])
    .where("ownerId", "=", ownerId)
    .groupBy("attached")
    .execute();
  const count = (attached: number): number =>
    counts.find((row) => row.attached === attached)?.count ?? 0;
  if (count(0) + count(1) >= photoLimits.perMember) throw new ApiError("photoQuota");
  if (count(0) >= photoLimits.unattached) throw new ApiError("tooManyUploads");
}

async function checkNotDeleted(db: Db, ownerId: string): Promise<void> {
  const status = await statusOf(db, ownerId);
  if (!status || status === "deleted") throw new ApiError("unauthorized");
}

/** Keeps an upload, which is purged unless it is put to use. Its files are named by its handle. */
export async function storePhoto(
  { db, write, media }: Context,
  ownerId: string,
  bytes: Uint8Array,
): Promise<OwnPhoto> {
  await checkQuota(db, ownerId);
  const files = await decodePhoto(bytes);
  const handle = newId();
  // The row comes first, so that a crash leaves no file that the purge cannot find.
  await write([ownerId], async (tx) => {
    await checkQuota(tx.db, ownerId);
    await tx.db
      .insertInto("photos")
      .values({ handle, ownerId, fileKey: handle, attached: 0, createdAt: tx.now })
      .execute();
  });
  try {
    await putFiles(media, handle, files);
    await checkNotDeleted(db, ownerId);
  } catch (error) {
    await write([ownerId], async (tx) => {
      await dropUnused(tx, [handle]);
      // The account's deletion may have taken the row before the files were there.
      tx.enqueue(removePhotoFiles, [handle]);
    });
    throw error;
  }
  return ownPhotoOf(handle);
}
