import { tellConnections } from "#features/chat/lifecycle";
import type { Db } from "#platform/database/database";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";
import { accessChanged } from "#platform/events/kinds";
import { newId } from "#platform/ids";

export function newUser(createdAt: number): Tables["users"] {
  return {
    id: newId(),
    role: "member",
    status: "active",
    profileComplete: 0,
    findability: "anyone",
    paused: 0,
    passwordHash: null,
    createdAt,
    lastSeenAt: createdAt,
    birthDateTries: 0,
  };
}

export async function createUser(tx: Tx): Promise<string> {
  const user = newUser(tx.now);
  await tx.db.insertInto("users").values(user).execute();
  return user.id;
}

/** Takes hold at once: in every orbit, on the next request, and on open sockets. A deleted account stays so. */
export async function setStatus(
  tx: Tx,
  userId: string,
  status: Tables["users"]["status"],
): Promise<void> {
  await tx.db
    .updateTable("users")
    .set({ status })
    .where("id", "=", userId)
    .where("status", "!=", "deleted")
    .execute();
  tx.graphChanged(userId);
  tx.publish(accessChanged, userId, null);
  // Erasing tells them of a deletion.
  if (status !== "deleted") tx.enqueue(tellConnections, userId);
}

export async function statusOf(
  db: Db,
  userId: string,
): Promise<Tables["users"]["status"] | undefined> {
  const user = await db
    .selectFrom("users")
    .select("status")
    .where("id", "=", userId)
    .executeTakeFirst();
  return user?.status;
}

export async function setPasswordHash(tx: Tx, userId: string, passwordHash: string): Promise<void> {
  await tx.db.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
}
