import type { OrbitKind } from "./api/orbit.ts";
import {
  type Audience,
  type Audiences,
  type DetailField,
  type Details,
  details,
  type OwnProfile,
  type ShownProfile,
} from "./api/profiles.ts";
import { ageOn } from "./birth-date.ts";

export const detailFields: readonly DetailField[] = details.keyof().options;

/** Family is in everyone's address book, so these are never shown widely unless the member says so. */
export const sensitiveFields: readonly DetailField[] = ["sexuality", "religion", "ethnicity"];

export function audienceOf(field: DetailField, chosen: Audiences): Audience {
  return chosen[field] ?? (sensitiveFields.includes(field) ? "connections" : "everyone");
}

export function isShownTo(audience: Audience, viewer: OrbitKind): boolean {
  return audience === "everyone" || (audience === "connections" && viewer === "connected");
}

/** Of these fields, the ones that are filled in. */
export function filledDetails(from: Details, fields = detailFields): Details {
  return Object.fromEntries(
    fields.filter((field) => from[field]?.length).map((field) => [field, from[field]]),
  );
}

/** What a viewer of this kind is given. The server's reply and the app's preview both come from here. */
export function shownTo(profile: OwnProfile, viewer: OrbitKind, now: number): ShownProfile {
  const allowed = detailFields.filter((field) =>
    isShownTo(audienceOf(field, profile.audiences), viewer),
  );
  return {
    firstName: profile.firstName,
    age: ageOn(profile.birthDate, now),
    photos: profile.photos.map(({ url }) => ({ url })),
    ...filledDetails(profile, allowed),
  };
}
