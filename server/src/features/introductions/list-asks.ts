import type { IntroductionAsk } from "@orbit/contract/api/introductions";
import type { Page, PageQuery } from "@orbit/contract/route";
import { shownPage } from "#features/connections/shown-page";
import { facesOf } from "#features/orbit/cards";
import { seeAll } from "#features/orbit/see";
import type { Context } from "#platform/context";
import { newestFirst } from "#platform/database/paging";
import type { Tables } from "#platform/database/tables/all";
import { canIntroduce, expiredUpTo, listed } from "./open.ts";

/** Each side is shown an ask while it makes sense in their own orbit, whatever the others' hold. */
export async function showAsks(
  context: Context,
  viewerId: string,
  rows: Tables["introductionAsks"][],
): Promise<IntroductionAsk[]> {
  const partiesOf = (row: (typeof rows)[number]): string[] => [
    row.askerId,
    row.introducerId,
    row.personId,
  ];
  const sightings = await seeAll(context, viewerId, rows.flatMap(partiesOf));
  const open = rows.filter(({ askerId, introducerId, personId }) =>
    askerId === viewerId
      ? canIntroduce(introducerId, sightings.get(personId))
      : [askerId, personId].every((id) => sightings.get(id)?.kind === "connected"),
  );
  const faces = await facesOf(context.db, open.flatMap(partiesOf));
  return open.flatMap((row) => {
    const [asker, introducer, person] = partiesOf(row).map((id) => faces.get(id));
    return asker && introducer && person ? { ...listed(row), asker, introducer, person } : [];
  });
}

export function listAsks(
  context: Context,
  viewerId: string,
  side: "askerId" | "introducerId",
  query: PageQuery,
): Promise<Page<IntroductionAsk>> {
  const asks = context.db
    .selectFrom("introductionAsks")
    .selectAll()
    .where(side, "=", viewerId)
    .where(side === "askerId" ? "openForAsker" : "openForIntroducer", "=", 1)
    .where("createdAt", ">", expiredUpTo(context.clock.now()));
  return shownPage(
    query,
    (page) => newestFirst(asks, ["createdAt", "id"], page),
    (rows) => showAsks(context, viewerId, rows),
  );
}
