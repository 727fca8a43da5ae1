import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { countAttempt } from "./attempts.ts";
import { passwordLimits } from "./limits.ts";
import { isFamiliar } from "./networks.ts";
import { matchesPassword } from "./passwords.ts";

/** The password hash of the account that holds this email. */
export async function storedPassword(db: Db, hash: string): Promise<string | null> {
  const account = await db
    .selectFrom("identities")
    .innerJoin("users", "users.id", "identities.userId")
    .select("passwordHash")
    .where("hash", "=", hash)
    .executeTakeFirst();
  return account?.passwordHash ?? null;
}

/** The stored hash if the password is right. Failures are throttled alike with and without an account. */
export async function checkPassword(
  context: Context,
  hash: string,
  password: string,
  network: string,
): Promise<string | null> {
  const familiar = await isFamiliar(context.db, hash, network);
  const limits = passwordLimits({ hash, network, familiar });
  const refund = await countAttempt(context, limits);
  const stored = await storedPassword(context.db, hash);
  if (!(await matchesPassword(password, stored))) return null;
  await refund(limits);
  return stored;
}
