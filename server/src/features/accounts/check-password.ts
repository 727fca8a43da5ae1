import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { countSharedAttempt } from "./attempts.ts";
import { type Attempter, passwordLimits } from "./limits.ts";
import { matchesPassword } from "./passwords.ts";

let lastInFile: Promise<unknown> = Promise.resolve();

/** Hashing is costly, so networks that are past their limit share one thread of it. */
function inSingleFile(check: () => Promise<boolean>): Promise<boolean> {
  const turn = lastInFile.then(check);
  lastInFile = turn.catch(() => {});
  return turn;
}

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
  attempter: Attempter,
  password: string,
): Promise<string | null> {
  const limits = passwordLimits(attempter);
  const { refund, crowded } = await countSharedAttempt(context, limits);
  const stored = await storedPassword(context.db, attempter.hash);
  const matches = (): Promise<boolean> => matchesPassword(password, stored);
  if (!(await (crowded ? inSingleFile(matches) : matches()))) return null;
  await refund(Object.values(limits).flat());
  return stored;
}
