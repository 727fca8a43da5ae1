import { connectionLimits, type ListedRequest } from "@orbit/contract/api/connections";
import type { Page, PageQuery } from "@orbit/contract/route";
import { facesOf } from "#features/orbit/cards";
import { sightOf } from "#features/orbit/see";
import type { Context } from "#platform/context";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import { shownPage } from "./shown-page.ts";

/** Someone out of sight is listed only for the sender, under the name that they knew. */
async function describe(
  context: Context,
  viewerId: string,
  rows: Tables["requests"][],
): Promise<ListedRequest[]> {
  const otherIn = (row: Tables["requests"]): string =>
    row.toId === viewerId ? row.fromId : row.toId;
  const sightings = (await sightOf(context, viewerId)).of(rows.map(otherIn));
  const faceIdsOf = (personId: string): string[] =>
    sightings.get(personId)?.mutualIds.slice(0, connectionLimits.facesInRow) ?? [];
  const faces = await facesOf(
    context.db,
    [...sightings.keys()].flatMap((personId) => [personId, ...faceIdsOf(personId)]),
  );
  return rows.flatMap((row) => {
    const { id, fromId, toId, toName, note, createdAt } = row;
    const personId = otherIn(row);
    const sighting = sightings.get(personId);
    const person = sighting
      ? faces.get(personId)
      : fromId === viewerId && { personId, firstName: toName, avatarUrl: null };
    if (!person) return [];
    return {
      id,
      state: "pending",
      fromId,
      toId,
      note,
      createdAt,
      person,
      mutualCount: sighting?.mutualIds.length ?? 0,
      mutuals: faceIdsOf(personId).flatMap((mutualId) => faces.get(mutualId) ?? []),
    };
  });
}

export function listRequests(
  context: Context,
  viewerId: string,
  direction: "incoming" | "sent",
  query: PageQuery,
): Promise<Page<ListedRequest>> {
  const requests = context.db.selectFrom("requests").selectAll();
  const own =
    direction === "sent"
      ? requests
          .where("fromId", "=", viewerId)
          .where("state", "in", ["pending", "cancelled"])
          .where("respondedAt", "is", null)
      : requests
          .where("toId", "=", viewerId)
          .where("state", "=", "pending")
          .where("hidden", "=", 0);
  return shownPage(
    query,
    (page) => newestFirst(own, ["createdAt", "id"], page),
    (rows) => describe(context, viewerId, rows),
  );
}
