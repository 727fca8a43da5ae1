import type { Face, OrbitEntry } from "@orbit/contract/api/orbit";
import { photoUrl } from "@orbit/contract/api/photos";
import { isShownTo } from "@orbit/contract/audiences";
import { ageOn } from "@orbit/contract/birth-date";
import type { Context } from "#platform/context";
import type { Db } from "#platform/database/database";
import { type Argument, oneOf, prepared } from "#platform/database/sql";
import type { Rank } from "./ranking.ts";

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

export async function cardsFor({ db, clock }: Context, ranks: Rank[]): Promise<OrbitEntry[]> {
  const rows = await cardFields(db, { ids: JSON.stringify(ranks.map((rank) => rank.personId)) });
  const profiles = new Map(rows.map((row) => [row.userId, row]));
  const now = clock.now();
  return ranks.flatMap(({ personId, kind, mutualCount }) => {
    const profile = profiles.get(personId);
    if (!profile) return [];
    return {
      personId,
      kind,
      mutualCount,
      firstName: profile.firstName,
      age: ageOn(profile.birthDate, now),
      city: isShownTo(profile.cityAudience, kind) ? profile.city : null,
      avatarUrl: profile.avatar && photoUrl(profile.avatar, "card"),
    };
  });
}
