import type { Face, OrbitEntry } from "@orbit/contract/api/orbit";
import { photoUrl } from "@orbit/contract/api/photos";
import { isShownTo } from "@orbit/contract/audiences";
import { agesOn } from "@orbit/contract/birth-date";
import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { type Argument, oneOf, prepared } from "#platform/database/sql";
import type { Network } from "#platform/graph/network";
import { CardCache, type CardFields, cardColumns } from "./card-cache.ts";
import type { Ranked } from "./ranking.ts";

const cardFields = prepared((db, argument: Argument<{ ids: string }>) =>
  db
    .selectFrom("profiles")
    .select(cardColumns)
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

/** A change to a profile is a change to the graph, which ends its copy here. */
const caches = new WeakMap<Network, CardCache>();

async function fieldsFor(
  db: Db,
  network: Network,
  ranks: Ranked[],
): Promise<(CardFields | undefined)[]> {
  const cache = caches.get(network) ?? new CardCache();
  caches.set(network, cache);
  // Taken before the read, so that a change meanwhile leaves the copy marked as stale.
  const revisions = ranks.map(({ node }) => network.revisionOf(node));
  const copies = ranks.map(({ node }, index) => cache.get(node, revisions[index] as number));
  const missing = ranks.filter((_, index) => !copies[index]).map((rank) => rank.personId);
  if (missing.length === 0) return copies;
  const rows = await cardFields(db, { ids: JSON.stringify(missing) });
  const read = new Map(rows.map((row) => [row.userId, row]));
  return ranks.map((rank, index) => {
    if (copies[index]) return copies[index];
    const fields = read.get(rank.personId);
    if (fields) cache.set(rank.node, revisions[index] as number, fields);
    return fields;
  });
}

export async function cardsFor(
  { db, clock }: Context,
  network: Network,
  ranks: Ranked[],
): Promise<OrbitEntry[]> {
  const profiles = await fieldsFor(db, network, ranks);
  const ageOf = agesOn(clock.now());
  const cards: OrbitEntry[] = [];
  for (const [index, { kind, mutualCount }] of ranks.entries()) {
    const profile = profiles[index];
    if (!profile) continue;
    cards.push({
      personId: profile.userId,
      kind,
      mutualCount,
      firstName: profile.firstName,
      age: ageOf(profile.birthDate),
      city: isShownTo(profile.cityAudience, kind) ? profile.city : null,
      avatarUrl: profile.avatar && photoUrl(profile.avatar, "card"),
    });
  }
  return cards;
}
