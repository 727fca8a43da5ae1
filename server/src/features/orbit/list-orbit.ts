import { type OrbitEntry, type OrbitQuery, orbitKind, orbitKinds } from "@orbit/contract/api/orbit";
import { id, type Page } from "@orbit/contract/route";
import { searchName } from "@orbit/contract/search-name";
import { z } from "zod";
import type { Context } from "#platform/context";
import { cursorNumber, decodeCursor, encodeCursor } from "#platform/database/paging";
import { cardsFor } from "./cards.ts";
import { closest, type Rank } from "./ranking.ts";
import { sightOf } from "./see.ts";

const cursorShape = z.tuple([orbitKind, cursorNumber, cursorNumber, id]);

function rankIn(cursor: string): Rank {
  const [kind, mutualCount, recency, personId] = decodeCursor(cursor, cursorShape);
  return { kind, mutualCount, recency, personId };
}

export async function listOrbit(
  context: Context,
  viewerId: string,
  query: OrbitQuery,
): Promise<Page<OrbitEntry>> {
  const { cursor, limit, kinds = orbitKinds, name = "" } = query;
  const after = cursor ? rankIn(cursor) : undefined;
  const sight = await sightOf(context, viewerId);
  const ranks = closest(sight, {
    count: limit + 1,
    after,
    kinds,
    searchName: searchName(name),
  });
  const last = ranks.length > limit ? ranks[limit - 1] : undefined;
  return {
    items: await cardsFor(context, sight.network, ranks.slice(0, limit)),
    nextCursor: last
      ? encodeCursor([last.kind, last.mutualCount, last.recency, last.personId])
      : null,
  };
}
