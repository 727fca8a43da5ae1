import { photoLimits } from "@orbit/contract/api/photos";
import { ApiError } from "@orbit/contract/errors";
import type { Db } from "#platform/database/database";
import { chunksOf, oneOf } from "#platform/database/sql";
import type { PhotoUseKind } from "#platform/database/tables/photos";
import type { Tx } from "#platform/database/transaction";
import { removePhotoFiles } from "./files.ts";

export interface PhotoUse {
  readonly kind: PhotoUseKind;
  readonly usedBy: string;
}

/**
 * Whether the member may put this photo to use. One that only a report still holds is no longer
 * theirs: any other answer would tell them of the report.
 */
export async function ownsPhoto(db: Db, userId: string, handle: string): Promise<boolean> {
  const owned = await db
    .selectFrom("photos")
    .leftJoin("photoUses", "photoUses.handle", "photos.handle")
    .select("photos.handle")
    .where("photos.handle", "=", handle)
    .where("ownerId", "=", userId)
    .where(({ eb, or }) => or([eb("attached", "=", 0), eb("kind", "!=", "evidence")]))
    .limit(1)
    .executeTakeFirst();
  return owned !== undefined;
}

export async function maySendPhoto(db: Db, userId: string, handle: string): Promise<boolean> {
  if (!(await ownsPhoto(db, userId, handle))) return false;
  const { sends } = await db
    .selectFrom("photoUses")
    .select(({ fn }) => fn.countAll<number>().as("sends"))
    .where("handle", "=", handle)
    .where("kind", "=", "message")
    .executeTakeFirstOrThrow();
  return sends < photoLimits.sends;
}

/** Keeps a photo for as long as this use lasts. The write must name the photo's owner. */
export async function attachPhoto(
  { db }: Tx,
  handle: string,
  { kind, usedBy }: PhotoUse,
): Promise<void> {
  const marked = await db
    .updateTable("photos")
    .set({ attached: 1 })
    .where("handle", "=", handle)
    .executeTakeFirst();
  if (marked.numUpdatedRows === 0n) return;
  await db
    .insertInto("photoUses")
    .values({ handle, kind, usedBy })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Puts the member's own photo to use, or refuses naming `field`. */
export async function attachOwnPhoto(
  tx: Tx,
  userId: string,
  { handle, field }: { handle: string; field: string },
  use: PhotoUse,
): Promise<void> {
  if (!(await ownsPhoto(tx.db, userId, handle))) throw new ApiError("unknownPhoto", { field });
  await attachPhoto(tx, handle, use);
}

/** Deletes those of these photos that have no use. Their files follow, by a job. */
export async function dropUnused(tx: Tx, handles: readonly string[]): Promise<void> {
  for (const chunk of chunksOf(handles)) {
    const dropped = await tx.db
      .deleteFrom("photos")
      .where(oneOf(tx.db, "handle", chunk))
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom("photoUses")
              .select("kind")
              .whereRef("photoUses.handle", "=", "photos.handle"),
          ),
        ),
      )
      .returning("fileKey")
      .execute();
    if (dropped.length > 0)
      tx.enqueue(
        removePhotoFiles,
        dropped.map((photo) => photo.fileKey),
      );
  }
}

/** Ends a use of all its photos, or of just these. */
export async function releasePhotos(
  tx: Tx,
  { kind, usedBy }: PhotoUse,
  handles?: readonly string[],
): Promise<void> {
  const uses = tx.db.deleteFrom("photoUses").where("kind", "=", kind).where("usedBy", "=", usedBy);
  const released = await (handles ? uses.where(oneOf(tx.db, "handle", handles)) : uses)
    .returning("handle")
    .execute();
  await dropUnused(
    tx,
    released.map((use) => use.handle),
  );
}
