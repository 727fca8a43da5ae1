import { setImmediate } from "node:timers/promises";
import { ApiError } from "@orbit/contract/errors";
import type { Selectable } from "kysely";
import type { Db } from "#platform/database/database";
import { jsonRows } from "#platform/database/json-rows";
import { type Argument, prepared } from "#platform/database/sql";
import type { Tables } from "#platform/database/tables/all";

export interface ThreadKey {
  userId: string;
  conversationId: string;
}

/** One person's side of a conversation that they may read. */
export type Thread = Pick<
  Selectable<Tables["conversations"]>,
  "otherId" | "firstSeq" | "lastSeq" | "readSeq" | "unread" | "muted"
> & { otherStatus: Tables["users"]["status"] };

/** A suspended person's thread is hidden like the rest of them, and comes back with them. */
export const READABLE_STATUSES: readonly Thread["otherStatus"][] = ["active", "deleted"];

const threadKeys = jsonRows({ userId: "text", conversationId: "text" });

const threadsAt = prepared((db, argument: Argument<{ keys: string }>) =>
  db
    .selectFrom(threadKeys.table(db, argument("keys")).as("key"))
    .crossJoin("conversations")
    .crossJoin("users as other")
    .whereRef("conversations.userId", "=", "key.userId")
    .whereRef("conversations.id", "=", "key.conversationId")
    .whereRef("other.id", "=", "conversations.otherId")
    .where("open", "=", 1)
    .where("other.status", "in", READABLE_STATUSES)
    .select(["at", "otherId", "firstSeq", "lastSeq", "readSeq", "unread", "muted"])
    .select("other.status as otherStatus"),
);

/** In the keys' order. Undefined covers blocked, disconnected and missing conversations alike. */
export async function readThreads(db: Db, keys: ThreadKey[]): Promise<(Thread | undefined)[]> {
  const threads = new Array<Thread | undefined>(keys.length);
  for (const row of await threadsAt(db, { keys: threadKeys.encode(keys) })) threads[row.at] = row;
  return threads;
}

export async function requireThread(
  db: Db,
  userId: string,
  conversationId: string,
): Promise<Thread> {
  const [thread] = await readThreads(db, [{ userId, conversationId }]);
  if (!thread) throw new ApiError("notFound");
  return thread;
}

export type Side = Pick<
  Selectable<Tables["conversations"]>,
  "id" | "otherId" | "open" | "lastSeq" | "lastMessageAt" | "muted"
> &
  Pick<Thread, "otherStatus">;

const SIDES_A_TURN = 64;

const sidesAfter = prepared((db, argument: Argument<{ userId: string; after: string }>) =>
  db
    .selectFrom("conversations")
    .innerJoin("users as other", "other.id", "otherId")
    .select(["conversations.id", "otherId", "open", "lastSeq", "lastMessageAt", "muted"])
    .select("other.status as otherStatus")
    .where("userId", "=", argument("userId"))
    .where("conversations.id", ">", argument("after"))
    .orderBy("conversations.id")
    .limit(SIDES_A_TURN),
);

/** A member's side of every conversation. They lie far apart on disk, so other work runs in between. */
export async function* sidesOf(db: Db, userId: string): AsyncGenerator<Side> {
  for (let after = ""; ; await setImmediate()) {
    const sides = await sidesAfter(db, { userId, after });
    yield* sides;
    const last = sides[SIDES_A_TURN - 1];
    if (!last) return;
    after = last.id;
  }
}
