import { chatLimits } from "@orbit/contract/api/chat";
import { moderationLimits } from "@orbit/contract/api/moderation";
import { DAY } from "@orbit/contract/time";
import { type RawBuilder, sql } from "kysely";
import type { Tables } from "#platform/database/tables/all";
import type { Tx } from "#platform/database/transaction";

type Note = Omit<Tables["heldNotes"], "authorId" | "heldUntil">;

/** Every note that one member has written to others: on a request, an introduction, or an ask for one. */
function notesBy(authorId: string): RawBuilder<Note> {
  return sql<Note>`(
    select id, "toId" as "readerId", note, "createdAt" from requests where "fromId" = ${authorId}
    union all select id, "oneId", note, "createdAt" from introductions where "introducerId" = ${authorId}
    union all select id, "otherId", note, "createdAt" from introductions where "introducerId" = ${authorId}
    union all select id, "introducerId", note, "createdAt" from "introductionAsks" where "askerId" = ${authorId}
  )`;
}

/** Oldest first and each once, so that a later note hides no earlier one. */
export async function notesTo(
  { db, now }: Tx,
  readerId: string,
  authorId: string,
): Promise<string[]> {
  const held = db
    .selectFrom("heldNotes")
    .select(["note", "createdAt"])
    .where("authorId", "=", authorId)
    .where("readerId", "=", readerId)
    .where("heldUntil", ">", now);
  const rows = await db
    .selectFrom(notesBy(authorId).as("notes"))
    .select(["note", "createdAt"])
    .where("readerId", "=", readerId)
    .where("note", "is not", null)
    .unionAll(held)
    .orderBy("createdAt", "desc")
    .limit(moderationLimits.evidenceNotes)
    .execute();
  return [...new Set(rows.reverse().map((row) => row.note))];
}

/** A leaving member's recent notes are held as an unsent message is, so that leaving escapes no report. */
export async function holdNotes({ db, now }: Tx, authorId: string): Promise<void> {
  const recent = db
    .selectFrom(notesBy(authorId).as("notes"))
    .select(["id", "readerId", "note", "createdAt"])
    .select(sql`cast(${authorId} as text)`.as("authorId"))
    .select(sql`cast(${now + chatLimits.unsentKeptDays * DAY} as bigint)`.as("heldUntil"))
    .where("note", "is not", null)
    .where("createdAt", ">", now - moderationLimits.recentlySentMs);
  await db
    .insertInto("heldNotes")
    .columns(["id", "readerId", "note", "createdAt", "authorId", "heldUntil"])
    .expression(recent)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
