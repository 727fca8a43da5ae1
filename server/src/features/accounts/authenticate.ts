import { accountLimits } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import type { Caller, Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { type Argument, prepared } from "#platform/database/sql";
import type { Tx } from "#platform/database/transaction";
import { markSeen } from "./sign-ins.ts";
import { signInNamedBy } from "./tokens.ts";

const accountOf = prepared((db, argument: Argument<{ signInId: string }>) =>
  db
    .selectFrom("signIns")
    .innerJoin("users", "users.id", "signIns.userId")
    .select(["users.id", "role", "status", "profileComplete", "signIns.lastSeenAt"])
    .where("signIns.id", "=", argument("signInId")),
);

async function callerOf(db: Db, signInId: string): Promise<Caller & { lastSeenAt: number }> {
  const [account] = await accountOf(db, { signInId });
  if (account?.status !== "active" && account?.status !== "suspended")
    throw new ApiError("unauthorized");
  const { id, role, status, profileComplete, lastSeenAt } = account;
  return {
    id,
    signInId,
    role,
    suspended: status === "suspended",
    profileComplete: profileComplete === 1,
    lastSeenAt,
  };
}

export async function authenticate(context: Context, token: string): Promise<Caller> {
  const signInId = await signInNamedBy(context.keys, token);
  if (!signInId) throw new ApiError("unauthorized");
  const caller = await callerOf(context.db, signInId);
  if (context.clock.now() - caller.lastSeenAt > accountLimits.lastSeenStepMs) {
    // Not awaited, so that a read neither waits for the disk nor fails when it is full.
    context
      .write([caller.id], (tx) => markSeen(tx, caller.id, signInId))
      .catch((err: Error) => context.log.warn({ err }, "could not record a visit"));
  }
  return caller;
}

/** A write by the caller, which is refused if they were suspended or deleted since their request began. */
export function writeAs<Result>(
  { write }: Context,
  caller: Caller,
  alsoTouched: readonly string[],
  rule: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  return write([caller.id, ...alsoTouched], async (tx) => {
    const current = await callerOf(tx.db, caller.signInId);
    if (current.suspended && !caller.suspended) throw new ApiError("suspended");
    return rule(tx);
  });
}
