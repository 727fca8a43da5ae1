import { connectionLimits, type ListedRequest } from "@orbit/contract/api/connections";
import type { Page, PageQuery } from "@orbit/contract/route";
import { facesOf } from "#features/orbit/cards";
import { sightOf } from "#features/orbit/see";
import type { Context } from "#platform/context";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import { shownPage } from "./shown-page.ts";

/** Only people in sight are listed. Were an unseen inviter listed, a missing row would reveal a block. */
async function describe(
  context: Context,
  viewerId: string,
  rows: Tables["requests"][],
): Promise<ListedRequest[]> {
  const sight = await sightOf(context, viewerId);
  const sightings = sight.of(rows.map((row) => (row.toId === viewerId ? row.fromId : row.toId)));
  const shown = rows.flatMap((row) => {
    const personId = row.toId === viewerId ? row.fromId : row.toId;
    const mutualIds = sightings.get(personId)?.mutualIds;
    if (!mutualIds) return [];
    return { row, personId, mutualIds, faceIds: mutualIds.slice(0, connectionLimits.facesInRow) };
  });
  const faces = await facesOf(
    context.db,
    shown.flatMap(({ personId, faceIds }) => [personId, ...faceIds]),
  );
  return shown.flatMap(({ row, personId, mutualIds, faceIds }) => {
    const { id, state, fromId, toId, note, createdAt } = row;
    const person = faces.get(personId);
    if (!person) return [];
    return {
      id,
      state,
      fromId,
      toId,
      note,
      createdAt,
      person,
      mutualCount: mutualIds.length,
      mutuals: faceIds.flatMap((mutualId) => faces.get(mutualId) ?? []),
    };
  });
}

export function listRequests(
  context: Context,
  viewerId: string,
  direction: "incoming" | "sent",
  query: PageQuery,
): Promise<Page<ListedRequest>> {
  const pending = context.db.selectFrom("requests").selectAll().where("state", "=", "pending");
  const own =
    direction === "sent"
      ? pending.where("fromId", "=", viewerId)
      : pending.where("toId", "=", viewerId).where("hidden", "=", 0);
  return shownPage(
    query,
    (page) => newestFirst(own, ["createdAt", "id"], page),
    (rows) => describe(context, viewerId, rows),
  );
}
