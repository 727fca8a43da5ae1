import type { Context } from "#platform/context";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { meChanged } from "#platform/events/kinds";
import { OperatorError } from "#platform/operator-error";
import { codeChannels } from "./channels.ts";
import { holderOf, IDENTITIES } from "./identities.ts";
import { orphanAwaiting } from "./orphans.ts";
import { type Recipient, recipientTyped } from "./recipients.ts";
import { freeNumber, opensByEmail } from "./recycled-numbers.ts";

export async function setRole(
  context: Context,
  typed: string,
  role: Tables["users"]["role"],
): Promise<string> {
  const { address, identity } = recipientTyped(context, typed);
  const userId = await holderOf(context.db, identity.hash);
  if (!userId) throw new OperatorError(`No account has ${address}. They must sign up first.`);
  await context.write([userId], async (tx) => {
    await tx.db.updateTable("users").set({ role }).where("id", "=", userId).execute();
    tx.publish(meChanged, userId, null);
  });
  return `${address} is ${role === "moderator" ? "now" : "no longer"} a moderator.`;
}

/** For an owner who has no other proof than the number that they lost. */
async function release(context: Context, tx: Tx, { address, identity }: Recipient): Promise<void> {
  const holderId = await holderOf(tx.db, identity.hash);
  if (!holderId) throw new OperatorError(`No account has ${address}.`);
  if (await opensByEmail(context, tx, holderId))
    throw new OperatorError("That account has an email, so its owner can change the number.");
  await freeNumber(context, tx, holderId, identity.hash);
}

/**
 * Promises the account that lost a number to whoever next proves `newAddress` with a code. The
 * operator's word is no proof of an address, so a typo here makes nobody findable by it.
 */
export async function restoreAccount(
  context: Context,
  lostNumber: string,
  newAddress: string,
  { stillHeld = false } = {},
): Promise<string> {
  const lost = recipientTyped(context, lostNumber);
  const heir = recipientTyped(context, newAddress);
  const { kind, hash: heirHash } = heir.identity;
  if (codeChannels(context.settings)[kind] === "off")
    throw new OperatorError(`This server has no sender that could prove ${heir.address}.`);
  const holderId = await holderOf(context.db, lost.identity.hash);
  return context.write(holderId ? [IDENTITIES, holderId] : [IDENTITIES], async (tx) => {
    const { db, now } = tx;
    if (stillHeld) await release(context, tx, lost);
    const found = await db
      .selectFrom("orphans")
      .leftJoin("profiles", "profiles.userId", "orphans.userId")
      .select(["orphans.userId", "expiresAt", "firstName"])
      .where("lostHash", "=", lost.identity.hash)
      .where("expiresAt", ">", now)
      .orderBy("expiresAt", "desc")
      .executeTakeFirst();
    if (!found) {
      const hint = holderId ? " If the account that has it now is theirs, add --still-held." : "";
      throw new OperatorError(`No account that lost ${lost.address} is being kept.${hint}`);
    }
    if (await holderOf(db, heirHash))
      throw new OperatorError(`${heir.address} has an account. Delete it, or use another address.`);
    if (((await orphanAwaiting(db, heirHash, now)) ?? found.userId) !== found.userId)
      throw new OperatorError(`${heir.address} is already promised another account.`);
    await db.updateTable("orphans").set({ heirHash }).where("userId", "=", found.userId).execute();
    const lastDay = new Date(found.expiresAt).toISOString().slice(0, 10);
    return `${found.firstName ?? "The owner"} gets the account back by signing up with ${heir.address} before ${lastDay}.`;
  });
}
