import type { OwnPhoto } from "@orbit/contract/api/photos";
import type { OwnProfile } from "@orbit/contract/api/profiles";
import { type DetailsValues, detailsValues } from "@/features/profile/details-form";
import { type TypedDate, typedFrom } from "@/features/profile/typed-date";

export const steps = ["basics", "photos", "details", "contacts", "city"] as const;
export type Step = (typeof steps)[number];

/** Where the member is, and each step's answers as they were typed. */
export interface Draft {
  step: Step;
  basics: { firstName: string; birthDate: TypedDate };
  photos: OwnPhoto[];
  details: DetailsValues;
  city: Pick<DetailsValues, "city" | "audiences">;
}

export type DraftEvent =
  | { type: "next"; from: Step }
  | { type: "back" }
  | { type: "reopen"; step: Step }
  | { type: "answer"; answers: Partial<Omit<Draft, "step">> };

/** Starts from what another device saved, if one did. */
export function newDraft(saved?: OwnProfile): Draft {
  const {
    city,
    audiences: { city: cityAudience, ...audiences } = {},
    ...details
  } = detailsValues(saved ?? {});
  return {
    step: "basics",
    basics: { firstName: saved?.firstName ?? "", birthDate: typedFrom(saved?.birthDate) },
    photos: saved?.photos ?? [],
    details: { ...details, audiences },
    city: { city, audiences: cityAudience ? { city: cityAudience } : {} },
  };
}

function stepBy(draft: Draft, count: number): Draft {
  return { ...draft, step: steps[steps.indexOf(draft.step) + count] ?? draft.step };
}

export function advance(draft: Draft, event: DraftEvent): Draft {
  switch (event.type) {
    case "next":
      // A step that finishes twice, or after the member has gone back, moves nobody on.
      return event.from === draft.step ? stepBy(draft, 1) : draft;
    case "back":
      return stepBy(draft, -1);
    case "reopen":
      return { ...draft, step: event.step };
    case "answer":
      return { ...draft, ...event.answers };
  }
}
