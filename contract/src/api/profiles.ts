import { z } from "zod";
import { type ErrorDefinition, id, type Route } from "../route.ts";
import { line, paragraph, required } from "../text.ts";
import { standing } from "./connections.ts";
import { face, orbitKind } from "./orbit.ts";

export const profileLimits = {
  minAge: 18,
  minPhotos: 4,
  maxPhotos: 6,
  firstName: 40,
  bio: 500,
  status: 60,
  detail: 60,
  tag: 40,
  activities: 10,
  interests: 15,
  mutualFaces: 10,
} as const;

export const profileErrors = {
  tooFewPhotos: { status: 400, message: `Add at least ${profileLimits.minPhotos} photos` },
  tooYoung: { status: 400, message: `You must be ${profileLimits.minAge} or older.` },
} as const satisfies Record<string, ErrorDefinition>;

const detail = line(profileLimits.detail).nullish();
const tag = required(line(profileLimits.tag));

const details = z.object({
  bio: paragraph(profileLimits.bio).nullish(),
  status: line(profileLimits.status).nullish(),
  activities: z.array(tag).max(profileLimits.activities).nullish(),
  interests: z.array(tag).max(profileLimits.interests).nullish(),
  pronouns: detail,
  gender: detail,
  sexuality: detail,
  religion: detail,
  ethnicity: detail,
  hometown: detail,
  city: detail,
  jobTitle: detail,
});
export type Details = z.output<typeof details>;

export const audience = z.enum(["everyone", "connections", "onlyMe"]);
export type Audience = z.infer<typeof audience>;

export const profileInput = details.extend({
  firstName: required(line(profileLimits.firstName)),
  birthDate: z.iso.date(),
  photos: z.array(id).min(profileLimits.minPhotos, "tooFewPhotos").max(profileLimits.maxPhotos),
  audiences: z.partialRecord(details.keyof(), audience).optional(),
});
export type ProfileInput = z.output<typeof profileInput>;

const ownProfile = profileInput.extend({
  photos: z.array(z.object({ handle: id, url: z.string() })),
});
export type OwnProfile = z.output<typeof ownProfile>;

/** A profile as another member sees it. */
const shownProfile = details.extend({
  firstName: z.string(),
  age: z.number(),
  photos: z.array(z.object({ url: z.string() })),
});
export type ShownProfile = z.output<typeof shownProfile>;

const person = shownProfile.extend({
  personId: id,
  kind: orbitKind,
  mutualCount: z.number(),
  mutuals: z.array(face),
  standing,
});
export type Person = z.output<typeof person>;

export const profileRoutes = {
  own: {
    method: "GET",
    path: "/me/profile",
    access: "active",
    summary: "Read your profile",
    reply: ownProfile,
  },
  save: {
    method: "PUT",
    path: "/me/profile",
    access: "active",
    summary: "Replace your profile",
    body: profileInput,
    reply: ownProfile,
  },
  complete: {
    method: "POST",
    path: "/me/complete",
    access: "active",
    summary: "End onboarding and become visible",
    body: z.object({ acceptTerms: z.literal(true) }),
  },
  person: {
    method: "GET",
    path: "/people/:id",
    access: "member",
    summary: "Read the profile of someone in your orbit",
    reply: person,
  },
} as const satisfies Record<string, Route>;
