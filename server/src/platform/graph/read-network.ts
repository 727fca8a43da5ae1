import { searchName } from "@orbit/contract/search-name";
import { sql } from "kysely";
import type { Db } from "../database/database.ts";
import { type Argument, oneOf, prepared } from "../database/sql.ts";
import { edgeTo, type Network, Presence } from "./network.ts";

const QUIET = "-";

const members = prepared((db, argument: Argument<{ ids: string }>) =>
  db
    .selectFrom("users")
    .leftJoin("profiles", "profiles.userId", "users.id")
    .select(["id", "status", "profileComplete", "paused", "createdAt", "firstName"])
    .where(oneOf(db, "id", argument("ids"))),
);

// One row a member: a row for each connection would make loading several times slower.
const connectionLists = prepared((db, argument: Argument<{ ids: string }>) =>
  db
    .selectFrom("connections")
    .select([
      "userId",
      sql<string>`string_agg(
        case when quiet + "otherQuiet" > 0 then ${sql.lit(QUIET)} || "otherId" else "otherId" end,
        ',' order by "createdAt" desc, "otherId"
      )`.as("others"),
    ])
    .where(oneOf(db, "userId", argument("ids")))
    .groupBy("userId"),
);

/** Brings what the network knows of these members, apart from their connections, up to date. */
export async function readMembers(db: Db, network: Network, ids: string[]): Promise<void> {
  for (const member of await members(db, { ids: JSON.stringify(ids) })) {
    const shownTo = member.paused ? Presence.connections : Presence.orbit;
    network.describe(network.add(member.id), {
      presence: member.status === "active" && member.profileComplete ? shownTo : Presence.nobody,
      joinedAt: member.createdAt,
      searchName: searchName(member.firstName ?? ""),
    });
  }
}

export async function readConnections(db: Db, network: Network, ids: string[]): Promise<void> {
  const rows = await connectionLists(db, { ids: JSON.stringify(ids) });
  const lists = new Map(rows.map((row) => [row.userId, row.others.split(",")]));
  for (const id of ids) {
    const edges = (lists.get(id) ?? []).map((other) =>
      other.startsWith(QUIET)
        ? edgeTo(network.add(other.slice(1)), true)
        : edgeTo(network.add(other), false),
    );
    network.setEdges(network.add(id), edges);
  }
}
