import type { PastConnection } from "@orbit/contract/api/safety";
import type { Page, PageQuery } from "@orbit/contract/route";
import { sql } from "kysely";
import { statusOf } from "#features/accounts/users";
import type { Db } from "#platform/database/database";
import { newestFirst } from "#platform/database/paging";
import type { Tx } from "#platform/database/transaction";
import type { Job } from "#platform/feature";

const CHUNK = 500;

interface Progress {
  personId: string;
  /** The last connection that has been dealt with. */
  after: string;
}

export async function currentName(db: Db, personId: string): Promise<string | null> {
  const profile = await db
    .selectFrom("profiles")
    .select("firstName")
    .where("userId", "=", personId)
    .executeTakeFirst();
  return profile?.firstName ?? null;
}

export async function rememberedName(
  db: Db,
  userId: string,
  otherId: string,
): Promise<string | null> {
  const tie = await db
    .selectFrom("pastTies")
    .select("firstName")
    .where("userId", "=", userId)
    .where("otherId", "=", otherId)
    .executeTakeFirst();
  return tie?.firstName ?? null;
}

/**
 * `members` is a query for the `userId` of each member who is to remember the person. Someone who
 * has paused keeps the name that they were last seen by.
 */
async function remember({ db, now }: Tx, personId: string, members: unknown): Promise<void> {
  await sql`
    insert into "pastTies" ("userId", "otherId", "firstName", "endedAt")
    select members."userId", person."userId", person."firstName", cast(${now} as bigint)
    from (${members}) as members, profiles as person where person."userId" = ${personId}
    on conflict ("userId", "otherId")
    do update set "endedAt" = excluded."endedAt", "firstName" =
      case (select paused from users where id = ${personId})
      when 1 then "pastTies"."firstName" else excluded."firstName" end`.execute(db);
}

/** Lets a member still report or block someone whose thread or request has gone. */
export function rememberTie(tx: Tx, userId: string, otherId: string): Promise<void> {
  return remember(tx, otherId, sql`select cast(${userId} as text) as "userId"`);
}

/** For when a person's requests leave every inbox at once, as they do on pausing. */
export function rememberRequestsFrom(tx: Tx, personId: string): Promise<void> {
  return remember(
    tx,
    personId,
    sql`select "toId" as "userId" from requests where "fromId" = ${personId} and state = 'pending'`,
  );
}

/** One chunk of the person's connections. A job takes the next, so that a hub holds nobody up. */
async function rememberConnections(tx: Tx, { personId, after }: Progress): Promise<void> {
  const chunk = tx.db
    .selectFrom("connections")
    .select("otherId as userId")
    .where("connections.userId", "=", personId)
    .where("otherId", ">", after)
    .orderBy("otherId");
  await remember(tx, personId, chunk.limit(CHUNK));
  const last = await chunk
    .limit(1)
    .offset(CHUNK - 1)
    .executeTakeFirst();
  if (last) tx.enqueue(rememberMoreTies, { personId, after: last.userId });
}

export const rememberMoreTies: Job<Progress> = {
  name: "rememberMoreTies",
  run: ({ write }, progress) =>
    write([progress.personId], async (tx) => {
      const status = await statusOf(tx.db, progress.personId);
      if (status === "suspended" || status === "orphaned") await rememberConnections(tx, progress);
    }),
};

/** For when a person's threads leave too, as they do on suspension. */
export async function rememberTiesWith(tx: Tx, personId: string): Promise<void> {
  await rememberRequestsFrom(tx, personId);
  await rememberConnections(tx, { personId, after: "" });
}

/** Whether the two are connected, or either has a pending request to the other. */
export async function hasLiveTie(db: Db, one: string, other: string): Promise<boolean> {
  const tie = await db
    .selectFrom("connections")
    .select("userId")
    .where("userId", "=", one)
    .where("otherId", "=", other)
    .unionAll(
      db
        .selectFrom("requests")
        .select("fromId as userId")
        .where("fromId", "in", [one, other])
        .where("toId", "in", [one, other])
        .where("state", "=", "pending"),
    )
    .executeTakeFirst();
  return tie !== undefined;
}

/** True while the person's thread or request is in the member's inbox again. */
const isBack = sql<boolean>`(
  exists (
    select 1 from connections
    where connections."userId" = "pastTies"."userId" and connections."otherId" = person.id
      and person.status = 'active'
  ) or exists (
    select 1 from requests
    where "fromId" = person.id and "toId" = "pastTies"."userId" and state = 'pending'
      and person.status = 'active' and person.paused = 0
  )
)`;

/** Every row looks the same, whether its person left, blocked the member, paused or was suspended. */
export async function listPastTies(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<PastConnection>> {
  const gone = db
    .selectFrom("pastTies")
    .innerJoin("users as person", "person.id", "pastTies.otherId")
    .leftJoin("blocks", (join) =>
      join
        .onRef("blockerId", "=", "pastTies.userId")
        .onRef("blockedId", "=", "otherId")
        .onRef("listedId", "=", "otherId"),
    )
    .select(["otherId", "pastTies.firstName", "listedId"])
    .where("pastTies.userId", "=", userId)
    .where(({ not }) => not(isBack));
  const { items, nextCursor } = await newestFirst(gone, ["endedAt", "otherId"], page);
  return {
    items: items.map(({ otherId, firstName, listedId }) => ({
      personId: otherId,
      firstName,
      blocked: listedId !== null,
    })),
    nextCursor,
  };
}
