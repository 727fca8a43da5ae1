import { accountLimits, type Device } from "@orbit/contract/api/accounts";
import type { Page, PageQuery } from "@orbit/contract/route";
import { dropSignedOutAddresses } from "#features/notifications/addresses";
import type { Caller } from "#platform/context";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tx } from "#platform/database/transaction";
import { accessChanged } from "#platform/events/kinds";
import { newId } from "#platform/ids";
import { forgetDevices } from "./familiar-devices.ts";

/** Past the limit of devices, the one unused for longest is signed out. */
export async function createSignIn(tx: Tx, userId: string, deviceName: string): Promise<string> {
  const surplus = await tx.db
    .selectFrom("signIns")
    .select("id")
    .where("userId", "=", userId)
    .orderBy("lastSeenAt", "desc")
    .limit(1)
    .offset(accountLimits.devices - 1)
    .executeTakeFirst();
  if (surplus) await endSignIns(tx, userId, { only: surplus.id });
  const id = newId();
  await tx.db
    .insertInto("signIns")
    .values({ id, userId, deviceName, createdAt: tx.now, lastSeenAt: tx.now })
    .execute();
  await markSeen(tx, userId, id);
  return id;
}

export async function markSeen({ db, now }: Tx, userId: string, signInId: string): Promise<void> {
  await db.updateTable("signIns").set({ lastSeenAt: now }).where("id", "=", signInId).execute();
  await db
    .updateTable("users")
    .set({ lastSeenAt: now, birthDateTries: 0 })
    .where("id", "=", userId)
    .execute();
}

/** Signs a member's devices out, and closes their sockets. Only one that leaves by itself stays familiar. */
export async function endSignIns(
  tx: Tx,
  userId: string,
  { only, except, byItself }: { only?: string; except?: string; byItself?: true } = {},
): Promise<void> {
  if (!byItself) await forgetDevices(tx, userId, { only, except });
  let ending = tx.db.deleteFrom("signIns").where("userId", "=", userId);
  if (only) ending = ending.where("id", "=", only);
  if (except) ending = ending.where("id", "!=", except);
  const { numDeletedRows } = await ending.executeTakeFirst();
  if (!numDeletedRows) return;
  await dropSignedOutAddresses(tx, userId);
  tx.publish(accessChanged, userId, null);
}

export async function listDevices(db: Db, caller: Caller, query: PageQuery): Promise<Page<Device>> {
  const signIns = db
    .selectFrom("signIns")
    .select(["id", "deviceName as name", "lastSeenAt"])
    .where("userId", "=", caller.id);
  const { items, nextCursor } = await newestFirst(signIns, ["lastSeenAt", "id"], query);
  return {
    items: items.map((device) => ({ ...device, current: device.id === caller.signInId })),
    nextCursor,
  };
}
