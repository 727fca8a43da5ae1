import type { MadeIntroduction } from "@orbit/contract/api/introductions";
import type { Page, PageQuery } from "@orbit/contract/route";
import { shownPage } from "#features/connections/shown-page";
import { facesOf } from "#features/orbit/cards";
import { seeAll } from "#features/orbit/see";
import type { Context } from "#platform/context";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import { expiredUpTo, listed } from "./open.ts";

async function showMade(
  context: Context,
  viewerId: string,
  rows: Tables["introductions"][],
): Promise<MadeIntroduction[]> {
  const personIds = rows.flatMap((row) => [row.oneId, row.otherId]);
  const faces = await facesOf(context.db, [...(await seeAll(context, viewerId, personIds)).keys()]);
  return rows.flatMap((row) => {
    const [one, other] = [faces.get(row.oneId), faces.get(row.otherId)];
    if (!one || !other) return [];
    return { ...listed(row), people: [one, other], connected: row.connected === 1 };
  });
}

/** It never reads the answers, so a declined introduction looks unanswered until it expires. */
export function listMade(
  context: Context,
  viewerId: string,
  query: PageQuery,
): Promise<Page<MadeIntroduction>> {
  const made = context.db
    .selectFrom("introductions")
    .selectAll()
    .where("introducerId", "=", viewerId)
    .where("createdAt", ">", expiredUpTo(context.clock.now()));
  return shownPage(
    query,
    (page) => newestFirst(made, ["createdAt", "id"], page),
    (rows) => showMade(context, viewerId, rows),
  );
}
