import { HOUR } from "@orbit/contract/time";
import type { Context } from "#platform/context";
import { everyRow, newestFirst } from "#platform/database/paging";
import { oneOf } from "#platform/database/sql";
import type { ExportedRecords, Job } from "#platform/feature";
import { expiredUpTo } from "./open.ts";

const CHUNK = 200;

interface Ids {
  limit(count: number): { execute(): Promise<{ id: string }[]> };
}

async function removeAll(
  { write }: Context,
  table: "introductions" | "introductionAsks",
  matching: Ids,
): Promise<void> {
  for (;;) {
    const ids = (await matching.limit(CHUNK).execute()).map((row) => row.id);
    if (ids.length === 0) return;
    await write([table], async ({ db }) => {
      await db
        .deleteFrom(table)
        .where(oneOf(db, "id", ids))
        .execute();
      if (table === "introductions")
        await db
          .deleteFrom("introductionAnswers")
          .where(oneOf(db, "introductionId", ids))
          .execute();
    });
  }
}

export const removeExpired: Job = {
  name: "removeExpiredIntroductions",
  everyMs: HOUR,
  async run(context): Promise<void> {
    const upTo = expiredUpTo(context.clock.now());
    for (const table of ["introductions", "introductionAsks"] as const) {
      const expired = context.db.selectFrom(table).select("id").where("createdAt", "<=", upTo);
      await removeAll(context, table, expired);
    }
  },
};

export async function eraseIntroductions(context: Context, userId: string): Promise<void> {
  const { db } = context;
  const made = db.selectFrom("introductions").select("id").where("introducerId", "=", userId);
  const offered = db
    .selectFrom("introductionAnswers")
    .select("introductionId as id")
    .where("userId", "=", userId);
  for (const matching of [made, offered]) await removeAll(context, "introductions", matching);
  for (const part of ["askerId", "introducerId", "personId"] as const) {
    const asks = db.selectFrom("introductionAsks").select("id").where(part, "=", userId);
    await removeAll(context, "introductionAsks", asks);
  }
}

/** Only the member's own words and answers: an introduction that never reached them stays unknown. */
export function exportIntroductions({ db }: Context, userId: string): ExportedRecords {
  const made = db
    .selectFrom("introductions")
    .select(["oneId", "otherId", "note", "createdAt"])
    .where("introducerId", "=", userId);
  const answered = db
    .selectFrom("introductionAnswers")
    .select(["personId", "answer", "quiet", "createdAt"])
    .where("userId", "=", userId)
    .where("answer", "in", ["accepted", "declined"]);
  const asked = db
    .selectFrom("introductionAsks")
    .select(["introducerId", "personId", "note", "createdAt"])
    .where("askerId", "=", userId);
  return {
    "introductions-made": everyRow((page) => newestFirst(made, ["createdAt", "id"], page)),
    "introductions-answered": everyRow((page) =>
      newestFirst(answered, ["createdAt", "introductionId"], page),
    ),
    "introductions-asked-for": everyRow((page) => newestFirst(asked, ["createdAt", "id"], page)),
  };
}
