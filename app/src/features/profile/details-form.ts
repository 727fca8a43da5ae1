import { type Audiences, audience, type Details, details } from "@orbit/contract/api/profiles";
import { detailFields, sensitiveFields } from "@orbit/contract/audiences";
import { z } from "zod";
import { t } from "@/i18n";

export type TagField = "activities" | "interests";

/** Without blanks, or repeats in another case. */
export function distinctTags(tags: readonly string[]): string[] {
  const trimmed = tags.map((tag) => tag.trim());
  const folded = trimmed.map((tag) => tag.toLowerCase());
  return trimmed.filter((tag, index) => tag && folded.indexOf(tag.toLowerCase()) === index);
}

/** In the form a list's last entry is what is still being typed, so that saving never drops it. */
function typedTags(field: TagField): z.ZodType<Details[TagField], string[] | undefined> {
  return z
    .array(z.string())
    .optional()
    .transform((tags = []): Details[TagField] => distinctTags(tags))
    .pipe(details.shape[field]);
}

/** The form holds an audience that has not been chosen as undefined. */
const chosenAudiences = z
  .partialRecord(details.keyof(), audience.optional())
  .transform(
    (held): Audiences => Object.fromEntries(Object.entries(held).filter(([, chosen]) => chosen)),
  );

export const detailsForm = details
  .extend({
    activities: typedTags("activities").optional(),
    interests: typedTags("interests").optional(),
    audiences: chosenAudiences.optional(),
  })
  .superRefine((values, context) => {
    for (const field of sensitiveFields) {
      if (values[field] && !values.audiences?.[field])
        context.addIssue({
          code: "custom",
          path: ["audiences", field],
          message: t("profiles.audience.missing"),
        });
    }
  });
export type DetailsValues = z.input<typeof detailsForm>;

export function detailsValues(saved: Details & { audiences?: Audiences }): DetailsValues {
  return {
    ...Object.fromEntries(detailFields.map((field) => [field, saved[field] ?? ""])),
    activities: [...(saved.activities ?? []), ""],
    interests: [...(saved.interests ?? []), ""],
    audiences: { ...saved.audiences },
  };
}
