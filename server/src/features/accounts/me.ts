import type { Me } from "@orbit/contract/api/accounts";
import type { Caller } from "#platform/context";
import type { Db } from "#platform/database/database";
import { identitiesOf } from "./identities.ts";

export async function readMe(db: Db, caller: Caller): Promise<Me> {
  const { findability, paused, passwordHash } = await db
    .selectFrom("users")
    .select(["findability", "paused", "passwordHash"])
    .where("id", "=", caller.id)
    .executeTakeFirstOrThrow();
  const { phone, email } = await identitiesOf(db, caller.id);
  return {
    id: caller.id,
    role: caller.role,
    status: caller.suspended ? "suspended" : "active",
    profileComplete: caller.profileComplete,
    phoneCountry: phone?.country ?? null,
    email: email?.email ?? null,
    hasPassword: passwordHash !== null,
    findability,
    paused: paused === 1,
  };
}
