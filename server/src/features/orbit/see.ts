import type { Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";
import { Network, nodeAt } from "#platform/graph/network";
import { readConnections, readMembers } from "#platform/graph/read-network";
import { isId } from "#platform/ids";
import { directTies } from "./direct-ties.ts";
import { Sight, type Sighting } from "./sight.ts";

/** The viewer's sight from the index. With `onlyOf` it is right for that one person, and cheaper. */
export async function sightOf(
  { db, graph }: Context,
  viewerId: string,
  onlyOf?: string,
): Promise<Sight> {
  const network = await graph.current();
  return new Sight(network, viewerId, await directTies(db, viewerId, onlyOf));
}

/** How the viewer sees a person. Undefined covers blocked, hidden and missing people alike. */
export async function see(
  context: Context,
  viewerId: string,
  personId: string,
): Promise<Sighting | undefined> {
  return (await sightOf(context, viewerId, personId)).of([personId]).get(personId);
}

export async function seeAll(
  context: Context,
  viewerId: string,
  personIds: readonly string[],
): Promise<Map<string, Sighting>> {
  return (await sightOf(context, viewerId)).of(personIds);
}

/** The same rule inside a write, on just these two people's part of the graph as SQL has it. */
export async function seeWithin(
  { db }: Tx,
  viewerId: string,
  personId: string,
): Promise<Sighting | undefined> {
  if (!isId(personId)) return undefined;
  const network = new Network();
  await readConnections(db, network, [viewerId, personId]);
  const [mine, theirs] = [viewerId, personId].map(
    (id) => new Set(network.edgesOf(network.add(id)).map(nodeAt)),
  ) as [Set<number>, Set<number>];
  const shared = [...mine.intersection(theirs)].map((node) => network.idOf(node));
  await readMembers(db, network, [viewerId, personId, ...shared]);
  return new Sight(network, viewerId, await directTies(db, viewerId, personId))
    .of([personId])
    .get(personId);
}
