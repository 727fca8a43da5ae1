import type { Db } from "#platform/database/database";
import type { Tables } from "#platform/database/tables/all";

export async function statusOf(db: Db, userId: string): Promise<Tables["users"]["status"]> {
  const user = db.selectFrom("users").select("status").where("id", "=", userId);
  return (await user.executeTakeFirstOrThrow()).status;
}
