import { accountLimits } from "@orbit/contract/api/accounts";
import type { Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";
import { keyedHash } from "#platform/keys";
import { holderOf } from "./identities.ts";
import type { Attempter } from "./limits.ts";

/** The member's id is part of it, so that two accounts on one device cannot be linked. */
function deviceOf({ keys }: Context, userId: string, verifier: string): string {
  return keyedHash(keys, `device ${userId} ${verifier}`);
}

/** A device that the account has signed in on has limits of its own, which no stranger can use up. */
export async function attempterOf(
  context: Context,
  hash: string,
  network: string,
  verifier = "",
): Promise<Attempter> {
  // Asked with and without an account, so that the time taken tells nothing.
  const userId = (await holderOf(context.db, hash)) ?? "";
  const known = await context.db
    .selectFrom("familiarDevices")
    .select("device")
    .where("userId", "=", userId)
    .where("device", "=", deviceOf(context, userId, verifier))
    .executeTakeFirst();
  return { hash, network, source: known?.device ?? network, familiar: known !== undefined };
}

export async function rememberDevice(
  context: Context,
  { db, now }: Tx,
  { userId, signInId }: { userId: string; signInId: string },
  verifier: string,
): Promise<void> {
  const device = deviceOf(context, userId, verifier);
  const others = db
    .selectFrom("familiarDevices")
    .select("device")
    .where("userId", "=", userId)
    .where("device", "!=", device)
    .orderBy("expiresAt", "desc")
    .limit(accountLimits.devices - 1);
  await db
    .deleteFrom("familiarDevices")
    .where("userId", "=", userId)
    .where("device", "not in", others)
    .execute();
  await db
    .insertInto("familiarDevices")
    .values({ userId, device, signInId, expiresAt: now + accountLimits.familiarMs })
    .execute();
}

/** Whoever is put out of an account must not be able to use up the limits of its owner's devices. */
export async function forgetDevices(
  { db }: Tx,
  userId: string,
  { only, except }: { only?: string; except?: string },
): Promise<void> {
  let forgetting = db.deleteFrom("familiarDevices").where("userId", "=", userId);
  if (only) forgetting = forgetting.where("signInId", "=", only);
  if (except) forgetting = forgetting.where("signInId", "!=", except);
  await forgetting.execute();
}
