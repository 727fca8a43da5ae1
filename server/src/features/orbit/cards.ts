import type { Face, OrbitEntry } from "@orbit/contract/api/orbit";
import { photoUrl } from "@orbit/contract/api/photos";
import { isShownTo } from "@orbit/contract/audiences";
import { ageOn } from "@orbit/contract/birth-date";
import { LRUCache } from "lru-cache";
import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { type Argument, oneOf, prepared } from "#platform/database/sql";
import type { Network, Node } from "#platform/graph/network";
import type { Ranked } from "./ranking.ts";

const cardFields = prepared((db, argument: Argument<{ ids: string }>) =>
  db
    .selectFrom("profiles")
    .select(["userId", "firstName", "birthDate", "avatar", "city", "cityAudience"])
    .where(oneOf(db, "userId", argument("ids"))),
);

/** Names and avatars by id. The caller has already asked whether the viewer sees these people. */
export async function facesOf(db: Db, personIds: readonly string[]): Promise<Map<string, Face>> {
  const rows = await cardFields(db, { ids: JSON.stringify(personIds) });
  return new Map(
    rows.map(({ userId, firstName, avatar }) => [
      userId,
      { personId: userId, firstName, avatarUrl: avatar && photoUrl(avatar, "avatar") },
    ]),
  );
}

type CardFields = Awaited<ReturnType<typeof cardFields>>[number];

/** About 30 MB when full. A change to a profile is a change to the graph, which ends its copy here. */
const CACHED_CARDS = 100_000;
const caches = new WeakMap<Network, LRUCache<Node, { revision: number; fields?: CardFields }>>();

async function fieldsFor(
  db: Db,
  network: Network,
  ranks: Ranked[],
): Promise<(CardFields | undefined)[]> {
  const cache = caches.get(network) ?? new LRUCache({ max: CACHED_CARDS });
  caches.set(network, cache);
  const copies = ranks.map(({ node }) => {
    const copy = cache.get(node);
    const revision = network.revisionOf(node);
    return copy?.revision === revision ? copy : { revision };
  });
  const missing = ranks.filter((_, index) => !copies[index]?.fields).map((rank) => rank.personId);
  const rows = missing.length > 0 ? await cardFields(db, { ids: JSON.stringify(missing) }) : [];
  const read = new Map(rows.map((row) => [row.userId, row]));
  return copies.map(({ revision, fields }, index) => {
    if (fields) return fields;
    const { node, personId } = ranks[index] as Ranked;
    cache.set(node, { revision, fields: read.get(personId) });
    return read.get(personId);
  });
}

export async function cardsFor(
  { db, clock }: Context,
  network: Network,
  ranks: Ranked[],
): Promise<OrbitEntry[]> {
  const profiles = await fieldsFor(db, network, ranks);
  const now = clock.now();
  const cards: OrbitEntry[] = [];
  for (const [index, { personId, kind, mutualCount }] of ranks.entries()) {
    const profile = profiles[index];
    if (!profile) continue;
    cards.push({
      personId,
      kind,
      mutualCount,
      firstName: profile.firstName,
      age: ageOn(profile.birthDate, now),
      city: isShownTo(profile.cityAudience, kind) ? profile.city : null,
      avatarUrl: profile.avatar && photoUrl(profile.avatar, "card"),
    });
  }
  return cards;
}
