import { type Compilable, type Expression, type RawBuilder, sql } from "kysely";
import type { Db } from "#platform/database/database";
import { type Argument, prepared } from "#platform/database/sql";

/** What stands between the viewer and one person, apart from connections. */
export interface DirectTie {
  personId: string;
  /** `hidden` is the person's choice to hide from the viewer. `contact` already honours who may find them. */
  tie: "blocked" | "hidden" | "requester" | "contact";
  requestedAt: number;
}

function tiesOf(viewer: Expression<string>): RawBuilder<DirectTie> {
  return sql<DirectTie>`(
    select "blockedId" as "personId", 'blocked' as tie, 0 as "requestedAt" from blocks where "blockerId" = ${viewer}
    union all select "blockerId", 'blocked', 0 from blocks where "blockedId" = ${viewer}
    union all select "ownerId", 'hidden', 0 from "hideMatches" where "viewerId" = ${viewer}
    union all select "fromId", 'requester', "createdAt" from requests where "toId" = ${viewer} and state = 'pending'
    union all select saved."matchedUserId", 'contact', 0
      from "contactHashes" as saved join users as person on person.id = saved."matchedUserId"
      where saved."ownerId" = ${viewer} and saved."matchedUserId" is not null and (
        person.findability = 'anyone' or person.findability = 'mutual' and exists (
          select 1 from "contactHashes" where "ownerId" = person.id and "matchedUserId" = ${viewer}
        )
      )
  )`;
}

const allTies = prepared(
  (db, argument: Argument<{ viewerId: string }>): Compilable<DirectTie> =>
    db.selectFrom(tiesOf(argument("viewerId")).as("ties")).selectAll(),
);

const tiesWithOne = prepared(
  (db, argument: Argument<{ viewerId: string; personId: string }>): Compilable<DirectTie> =>
    db
      .selectFrom(tiesOf(argument("viewerId")).as("ties"))
      .selectAll()
      .where("personId", "=", argument("personId")),
);

/** The viewer's ties with everyone, or with just one person. */
export function directTies(db: Db, viewerId: string, personId?: string): Promise<DirectTie[]> {
  return personId === undefined
    ? allTies(db, { viewerId })
    : tiesWithOne(db, { viewerId, personId });
}
