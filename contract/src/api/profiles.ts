import { z } from "zod";
import { type ErrorDefinition, id, type Route } from "../route.ts";
import { line, paragraph, required } from "../text.ts";
import { standing } from "./connections.ts";
import { face, orbitKind } from "./orbit.ts";
import { ownPhoto } from "./photos.ts";

export const profileLimits = {
  minAge: 18,
  maxAge: 120,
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
  impossibleBirthDate: { status: 400, message: "That isn't a possible birth date." },
  birthDateFixed: { status: 409, message: "Your birth date can't be changed." },
  tooManyPhotos: { status: 400, message: `Choose up to ${profileLimits.maxPhotos} photos` },
  repeatedPhoto: { status: 400, message: "Each photo can be used only once." },
  profileMissing: { status: 409, message: "Save your name, birth date and photos first." },
  numberMissing: { status: 409, message: "Verify your phone number first." },
} as const satisfies Record<string, ErrorDefinition>;

const detail = line(profileLimits.detail).nullish();

/** The limit comes first, so that an overlong list is refused without being read. */
function tags(max: number): z.ZodArray<z.ZodString> {
  return z
    .array(required(line(profileLimits.tag)))
    .max(max)
    .overwrite((all) => [...new Set(all)]);
}

export const details = z.object({
  bio: paragraph(profileLimits.bio).nullish(),
  status: line(profileLimits.status).nullish(),
  activities: tags(profileLimits.activities).nullish(),
  interests: tags(profileLimits.interests).nullish(),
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

export type DetailField = keyof Details;

export const audience = z.enum(["everyone", "connections", "onlyMe"]);
export type Audience = z.infer<typeof audience>;

const audiences = z.partialRecord(details.keyof(), audience);
export type Audiences = z.output<typeof audiences>;

export const profileInput = details.extend({
  firstName: required(line(profileLimits.firstName)),
  birthDate: z.iso.date("impossibleBirthDate"),
  photos: z
    .array(id)
    .min(profileLimits.minPhotos, "tooFewPhotos")
    .max(profileLimits.maxPhotos, "tooManyPhotos")
    .refine((handles) => new Set(handles).size === handles.length, "repeatedPhoto"),
  audiences: audiences
    .optional()
    .describe(
      "Who sees each field. One that is left out keeps its earlier choice. With none, sexuality, religion and ethnicity go to connections, and the rest to everyone",
    ),
});
export type ProfileInput = z.output<typeof profileInput>;

const ownProfile = profileInput.extend({
  photos: z.array(ownPhoto),
  audiences,
});
export type OwnProfile = z.output<typeof ownProfile>;

/** A profile as another member sees it. A field that is kept from them is absent, like an empty one. */
export const shownProfile = details.extend({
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
