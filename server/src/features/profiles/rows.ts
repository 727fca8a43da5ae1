import type { Audiences, Details, OwnProfile, ProfileInput } from "@orbit/contract/api/profiles";
import { audienceOf, filledDetails, sensitiveFields } from "@orbit/contract/audiences";
import { ownPhotoOf } from "#features/photos/store-photo";
import type { Db } from "#platform/database/database";
import { type Argument, prepared } from "#platform/database/sql";
import type { Tables } from "#platform/database/tables/all";

export function profileRow(userId: string, input: ProfileInput, now: number): Tables["profiles"] {
  const filled = filledDetails(input);
  const { city = null, ...details } = filled;
  const audiences = { ...input.audiences };
  for (const field of sensitiveFields) {
    if (filled[field]) audiences[field] = audienceOf(field, audiences);
  }
  return {
    userId,
    firstName: input.firstName,
    birthDate: input.birthDate,
    avatar: input.photos[0] ?? null,
    city,
    cityAudience: audienceOf("city", audiences),
    photos: JSON.stringify(input.photos),
    details: JSON.stringify(details),
    audiences: JSON.stringify(audiences),
    updatedAt: now,
  };
}

export function profileIn(row: Tables["profiles"]): OwnProfile {
  return {
    firstName: row.firstName,
    birthDate: row.birthDate,
    photos: (JSON.parse(row.photos) as string[]).map(ownPhotoOf),
    ...filledDetails({ ...(JSON.parse(row.details) as Details), city: row.city }),
    audiences: JSON.parse(row.audiences) as Audiences,
  };
}

const rowOf = prepared((db, argument: Argument<{ userId: string }>) =>
  db.selectFrom("profiles").selectAll().where("userId", "=", argument("userId")),
);

export async function readProfile(db: Db, userId: string): Promise<OwnProfile | undefined> {
  const [row] = await rowOf(db, { userId });
  return row && profileIn(row);
}
