import { type Hide, privacyLimits } from "@orbit/contract/api/privacy";
import { ApiError } from "@orbit/contract/errors";
import type { Page, PageQuery } from "@orbit/contract/route";
import { sql } from "kysely";
import { IDENTITIES } from "#features/accounts/identities";
import { accountsKnownBy } from "#features/safety/lineage";
import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import { chunksOf, oneOf } from "#platform/database/sql";
import type { Tx } from "#platform/database/transaction";
import type { IdentityChange } from "#platform/feature";
import { newId } from "#platform/ids";

export function listHides(db: Db, ownerId: string, page: PageQuery): Promise<Page<Hide>> {
  const hides = db.selectFrom("hides").select(["id", "createdAt"]).where("ownerId", "=", ownerId);
  return newestFirst(hides, ["createdAt", "id"], page);
}

/** Holds a hide against these accounts, and the numbers and emails that they could come back with. */
async function extendHide(
  db: Db,
  ownerId: string,
  hideId: string,
  accounts: string[],
): Promise<void> {
  const hide = [sql.val(ownerId).as("ownerId"), sql.val(hideId).as("hideId")];
  await db
    .insertInto("hideMatches")
    .columns(["viewerId", "ownerId", "hideId"])
    .expression(
      db
        .selectFrom("users")
        .select(["id", ...hide])
        .where(oneOf(db, "id", accounts))
        .where("status", "!=", "deleted"),
    )
    .execute();
  await db
    .insertInto("hiddenHashes")
    .columns(["hash", "ownerId", "hideId"])
    .expression(
      db
        .selectFrom("formerIdentities")
        .select(["hash", ...hide])
        .where(oneOf(db, "userId", accounts))
        .where("heirId", "is", null),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Takes keyed hashes, and answers alike whether or not they are a member's. The write must name `IDENTITIES`. */
export async function hideFrom({ db, now }: Tx, ownerId: string, hashes: string[]): Promise<Hide> {
  const { count } = await db
    .selectFrom("hides")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where("ownerId", "=", ownerId)
    .executeTakeFirstOrThrow();
  if (count >= privacyLimits.hides) throw new ApiError("hideLimit");

  const hideId = newId();
  await db.insertInto("hides").values({ ownerId, id: hideId, createdAt: now }).execute();
  await db
    .insertInto("hiddenHashes")
    .values([...new Set(hashes)].map((hash) => ({ ownerId, hideId, hash })))
    .execute();
  // An ex is often known only by a number that they have since given up.
  await extendHide(db, ownerId, hideId, await accountsKnownBy(db, hashes));
  return { id: hideId, createdAt: now };
}

export async function unhide({ db }: Tx, ownerId: string, hideIds: string[]): Promise<void> {
  for (const table of ["hideMatches", "hiddenHashes", "hides"] as const) {
    await db
      .deleteFrom(table)
      .where("ownerId", "=", ownerId)
      .where(oneOf(db, table === "hides" ? "id" : "hideId", hideIds))
      .execute();
  }
}

/** Whoever hides from a number or email hides from its new holder. */
export async function applyHides({ db }: Tx, { userId, hash }: IdentityChange): Promise<void> {
  await db
    .insertInto("hideMatches")
    .columns(["viewerId", "ownerId", "hideId"])
    .expression(
      db
        .selectFrom("hiddenHashes")
        .select([sql.val(userId).as("viewerId"), "ownerId", "hideId"])
        .where("hash", "=", hash),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Hides follow a number or email that their person lets go of, in case they come back with it. */
export async function carryHides({ db }: Tx, { userId, hash }: IdentityChange): Promise<void> {
  await db
    .insertInto("hiddenHashes")
    .columns(["hash", "ownerId", "hideId"])
    .expression(
      db
        .selectFrom("hideMatches")
        .select([sql.val(hash).as("hash"), "ownerId", "hideId"])
        .where("viewerId", "=", userId),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function eraseHides({ db, write }: Context, userId: string): Promise<void> {
  const touched = [userId, IDENTITIES];
  const hides = await db.selectFrom("hides").select("id").where("ownerId", "=", userId).execute();
  const hideIds = hides.map((hide) => hide.id);
  for (const chunk of chunksOf(hideIds, 50))
    await write(touched, (tx) => unhide(tx, userId, chunk));
  await write(touched, (tx) =>
    tx.db.deleteFrom("hideMatches").where("viewerId", "=", userId).execute(),
  );
}
