import { photoLimits } from "@orbit/contract/api/photos";
import { HOUR } from "@orbit/contract/time";
import { sql } from "kysely";
import type { Context } from "#platform/context";
import { chunksOf, oneOf } from "#platform/database/sql";
import type { Job } from "#platform/feature";
import { dropUnused } from "./uses.ts";

const CHUNK = 100;

export const purgeUnattachedPhotos: Job = {
  name: "purgeUnattachedPhotos",
  everyMs: HOUR,
  async run({ db, write, clock }): Promise<void> {
    const stale = db
      .selectFrom("photos")
      .select(["handle", "ownerId"])
      .where("attached", "=", sql.lit<0>(0))
      .where("createdAt", "<", clock.now() - photoLimits.unattachedKeptMs)
      .limit(CHUNK);
    for (let found = await stale.execute(); found.length > 0; found = await stale.execute()) {
      const handles = found.map((photo) => photo.handle);
      await write(
        found.map((photo) => photo.ownerId),
        (tx) => dropUnused(tx, handles),
      );
    }
  },
};

/** Deletes a member's photos, apart from those that a report holds and those that chat erases itself. */
export async function erasePhotos({ db, write }: Context, ownerId: string): Promise<void> {
  const owned = await db
    .selectFrom("photos")
    .select("handle")
    .where("ownerId", "=", ownerId)
    .execute();
  for (const handles of chunksOf(
    owned.map((photo) => photo.handle),
    CHUNK,
  )) {
    await write([ownerId], async (tx) => {
      await tx.db
        .deleteFrom("photoUses")
        .where(oneOf(tx.db, "handle", handles))
        .where("kind", "=", "profile")
        .execute();
      await dropUnused(tx, handles);
    });
  }
}
