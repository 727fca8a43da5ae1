import { accountLimits } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import type { Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";
import { meChanged } from "#platform/events/kinds";
import { codeChannels } from "./channels.ts";
import { storedPassword } from "./check-password.ts";
import { identitiesOf, releaseIdentity } from "./identities.ts";
import { orphan } from "./orphans.ts";

interface IdleAccount {
  /** Null if it never got as far as a profile. */
  birthDate: string | null;
  birthDateTries: number;
}

/** The account, if it has been unused for so long that its number may have a new owner. */
export function idleAccount({ db, now }: Tx, userId: string): Promise<IdleAccount | undefined> {
  return db
    .selectFrom("users")
    .leftJoin("profiles", "profiles.userId", "users.id")
    .select(["birthDate", "birthDateTries"])
    .where("users.id", "=", userId)
    .where("lastSeenAt", "<=", now - accountLimits.idleMs)
    .executeTakeFirst();
}

/** Why the holder of the number may not open this idle account. A wrong date is counted. */
export async function refusalToOpen(
  { db }: Tx,
  userId: string,
  idle: IdleAccount,
  birthDate: string | undefined,
): Promise<ApiError | undefined> {
  if (idle.birthDateTries >= accountLimits.birthDateTries) return new ApiError("birthDateLimit");
  if (!birthDate) return new ApiError("numberIdle");
  if (birthDate === idle.birthDate) return undefined;
  const birthDateTries = idle.birthDateTries + 1;
  await db.updateTable("users").set({ birthDateTries }).where("id", "=", userId).execute();
  return birthDateTries < accountLimits.birthDateTries
    ? new ApiError("wrongBirthDate", { field: "birthDate" })
    : new ApiError("birthDateLimit");
}

/** An email is a way in only with a password, or with a sender for its codes. */
export async function opensByEmail(
  { settings }: Context,
  { db }: Tx,
  userId: string,
): Promise<boolean> {
  const { email } = await identitiesOf(db, userId);
  if (!email) return false;
  return codeChannels(settings).email !== "off" || (await storedPassword(db, email.hash)) !== null;
}

/** Takes a number from an idle account, which is orphaned unless its email opens it. */
export async function freeNumber(
  context: Context,
  tx: Tx,
  userId: string,
  hash: string,
): Promise<void> {
  await releaseIdentity(tx, context.features, userId, hash);
  if (await opensByEmail(context, tx, userId)) return tx.publish(meChanged, userId, null);
  const { email } = await identitiesOf(tx.db, userId);
  if (email) await releaseIdentity(tx, context.features, userId, email.hash);
  await orphan(tx, userId, hash);
}
