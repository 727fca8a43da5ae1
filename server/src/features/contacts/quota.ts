import { contactLimits } from "@orbit/contract/api/contacts";
import { ApiError } from "@orbit/contract/errors";
import { DAY } from "@orbit/contract/time";
import { IDENTITIES } from "#features/accounts/identities";
import type { Db } from "#platform/database/database";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";

const MS_PER_HASH = DAY / contactLimits.allowancePerDay;

export interface Quota {
  /** The identity that it is kept on. */
  readonly hash: string;
  readonly restoredAt: number;
  readonly left: number;
}

/** The quota of the member's number, or of their email if they have no number. */
export async function quotaOf(db: Db, userId: string, now: number): Promise<Quota | undefined> {
  const identities = await db
    .selectFrom("identities")
    .leftJoin("contactQuotas", "contactQuotas.hash", "identities.hash")
    .select(["identities.hash", "kind", "restoredAt"])
    .where("userId", "=", userId)
    .execute();
  const identity = identities.find(({ kind }) => kind === "phone") ?? identities[0];
  if (!identity) return undefined;
  const restoredAt = Math.max(now, identity.restoredAt ?? 0);
  const spent = Math.ceil((restoredAt - now) / MS_PER_HASH);
  return { hash: identity.hash, restoredAt, left: Math.max(0, contactLimits.allowance - spent) };
}

/** The quota as it would be after paying for this many hashes. Refuses if it cannot pay for all. */
export async function quotaAfter({ db, now }: Tx, userId: string, count: number): Promise<Quota> {
  const quota = await quotaOf(db, userId, now);
  if (!quota) throw new ApiError("forbidden");
  const restoredAt = quota.restoredAt + count * MS_PER_HASH;
  if (count > quota.left) {
    const retryAt = restoredAt - contactLimits.allowance * MS_PER_HASH;
    throw new ApiError("contactLimit", { retryAt });
  }
  return { hash: quota.hash, restoredAt, left: quota.left - count };
}

/** Pays for hashes that are new to the member, or refuses all of them. */
export async function spendQuota(tx: Tx, userId: string, count: number): Promise<void> {
  if (count === 0) return;
  const { hash, restoredAt } = await quotaAfter(tx, userId, count);
  await tx.db
    .insertInto("contactQuotas")
    .values({ hash, restoredAt })
    .onConflict((conflict) => conflict.column("hash").doUpdateSet({ restoredAt }))
    .execute();
}

/**
 * A newly verified number pays for the hashes that the account already holds, or they go.
 * Otherwise one number could look through a fresh email's quota again and again.
 */
export async function chargeNewIdentity(tx: Tx, userId: string, hash: string): Promise<void> {
  const { held } = await tx.db
    .selectFrom("contactHashes")
    .select(({ fn }) => fn.count<number>("hash").distinct().as("held"))
    .where("ownerId", "=", userId)
    .executeTakeFirstOrThrow();
  const quota = held > 0 ? await quotaOf(tx.db, userId, tx.now) : undefined;
  if (quota?.hash !== hash) return;
  const cost = Math.min(held, contactLimits.allowance);
  if (cost <= quota.left) await spendQuota(tx, userId, cost);
  else await tx.db.deleteFrom("contactHashes").where("ownerId", "=", userId).execute();
}

async function dropRestored({ db, now }: Tx): Promise<boolean> {
  const restored = db
    .selectFrom("contactQuotas")
    .select("hash")
    .where("restoredAt", "<=", now)
    .limit(500);
  const dropped = await db
    .deleteFrom("contactQuotas")
    .where("hash", "in", restored)
    .executeTakeFirst();
  return dropped.numDeletedRows > 0;
}

export const pruneQuotas: Job = {
  name: "pruneContactQuotas",
  everyMs: DAY,
  async run({ write }): Promise<void> {
    while (await write([IDENTITIES], dropRestored));
  },
};
