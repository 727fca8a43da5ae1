import type { PushAddress } from "@orbit/contract/api/notifications";
import type { Caller, Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";

/** A device has one address, and an address one sign-in: whoever used the device before hears no more there. */
export async function saveAddress(tx: Tx, caller: Caller, address: PushAddress): Promise<void> {
  await removeAddress(tx, caller.signInId);
  await tx.db.deleteFrom("pushAddresses").where("address", "=", address.address).execute();
  await tx.db
    .insertInto("pushAddresses")
    .values({ ...address, signInId: caller.signInId, userId: caller.id, savedAt: tx.now })
    .execute();
}

export async function removeAddress({ db }: Tx, signInId: string): Promise<void> {
  await db.deleteFrom("pushAddresses").where("signInId", "=", signInId).execute();
}

export async function dropSignedOutAddresses({ db }: Tx, userId: string): Promise<void> {
  await db
    .deleteFrom("pushAddresses")
    .where("userId", "=", userId)
    .where("signInId", "not in", db.selectFrom("signIns").select("id").where("userId", "=", userId))
    .execute();
}

/** Spares an address that its device has saved again since the push that failed. */
export async function dropDeadAddresses(
  { db, write }: Context,
  signInIds: string[],
  sentAt: number,
): Promise<void> {
  if (signInIds.length === 0) return;
  const dead = await db
    .selectFrom("pushAddresses")
    .select("userId")
    .where("signInId", "in", signInIds)
    .execute();
  await write(
    dead.map(({ userId }) => userId),
    (tx) =>
      tx.db
        .deleteFrom("pushAddresses")
        .where("signInId", "in", signInIds)
        .where("savedAt", "<=", sentAt)
        .execute(),
  );
}
