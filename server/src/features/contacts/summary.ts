import type { ContactSummary } from "@orbit/contract/api/contacts";
import type { Context } from "#platform/context";
import { quotaOf } from "./quota.ts";

/** It counts hashes and never matches, which would tell of members who chose not to be found. */
export async function summarizeContacts(
  { db, clock }: Context,
  ownerId: string,
): Promise<ContactSummary> {
  const rows = await db
    .selectFrom("contactHashes")
    .select(({ fn }) => [
      "source",
      fn.countAll<number>().as("count"),
      fn.max("createdAt").as("sharedAt"),
      fn.max("sync").as("sync"),
    ])
    .where("ownerId", "=", ownerId)
    .groupBy("source")
    .orderBy("source", "desc")
    .execute();
  return {
    sources: rows.map(({ source, count, sharedAt }) => ({ source, count, sharedAt })),
    allowance: (await quotaOf(db, ownerId, clock.now()))?.left ?? 0,
    nextSync: Math.max(0, ...rows.map((row) => row.sync ?? 0)) + 1,
  };
}
