import { HOUR } from "@orbit/contract/time";
import { sql } from "kysely";
import { deleteAccount } from "#features/privacy/deletion";
import type { Context } from "#platform/context";
import { sweep } from "#platform/database/sweep";
import type { ExportedRecords, Job } from "#platform/feature";
import { identitiesOf } from "./identities.ts";
import { endSignIns } from "./sign-ins.ts";
import { newUser } from "./users.ts";

const CHUNK = 500;

async function deleteExpiredRows(context: Context): Promise<void> {
  const expired = sql`"expiresAt" <= ${context.clock.now()}`;
  await sweep(context, "codes", ["recipient"], expired);
  await sweep(context, "attempts", ["tally", "expiresAt", "id"], expired);
  await sweep(context, "familiarDevices", ["userId", "device"], expired);
}

export const pruneAccounts: Job = {
  name: "pruneAccounts",
  everyMs: HOUR,
  async run(context): Promise<void> {
    await deleteExpiredRows(context);
    const unclaimed = await context.db
      .selectFrom("orphans")
      .select("userId")
      .where("expiresAt", "<=", context.clock.now())
      .limit(CHUNK)
      .execute();
    for (const { userId } of unclaimed) await deleteAccount(context, userId);
  },
};

/** Leaves only the id and the status, by which other people's conversations know a deleted member. */
export async function eraseAccount({ write }: Context, userId: string): Promise<void> {
  await write([userId], async (tx) => {
    await endSignIns(tx, userId);
    await tx.db.deleteFrom("orphans").where("userId", "=", userId).execute();
    const { id, status, ...blank } = newUser(0);
    await tx.db.updateTable("users").set(blank).where("id", "=", userId).execute();
  });
}

async function* account({ db }: Context, userId: string): AsyncGenerator<object> {
  const user = await db
    .selectFrom("users")
    .select(["id", "role", "createdAt", "lastSeenAt", "findability", "paused"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  const { phone, email } = await identitiesOf(db, userId);
  yield { ...user, phoneCountry: phone?.country ?? null, email: email?.email ?? null };
}

async function* devices({ db }: Context, userId: string): AsyncGenerator<object> {
  yield* await db
    .selectFrom("signIns")
    .select(["deviceName", "createdAt", "lastSeenAt"])
    .where("userId", "=", userId)
    .execute();
}

export function exportAccount(context: Context, userId: string): ExportedRecords {
  return { account: account(context, userId), devices: devices(context, userId) };
}
