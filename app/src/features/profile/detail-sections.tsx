import { profileLimits } from "@orbit/contract/api/profiles";
import type { ReactNode } from "react";
import { t } from "@/i18n";
import { DetailField } from "./detail-field";
import { FormSection } from "./form-section";
import { TagsField } from "./tags-field";

/** The optional fields, apart from the city. `children` open the section of basics. */
export function DetailSections({ children }: { children?: ReactNode }): ReactNode {
  return (
    <>
      <FormSection title={t("profiles.sections.words")}>
        <DetailField
          name="bio"
          multiline
          limit={profileLimits.bio}
          placeholder={t("profiles.examples.bio")}
        />
        <DetailField
          name="status"
          limit={profileLimits.status}
          placeholder={t("profiles.examples.status")}
        />
        <TagsField name="activities" />
        <TagsField name="interests" />
      </FormSection>
      <FormSection title={t("profiles.sections.facts")}>
        {children}
        <DetailField name="jobTitle" />
        <DetailField name="hometown" autoCapitalize="words" />
        <DetailField name="pronouns" autoCapitalize="none" autoCorrect={false} />
        <DetailField name="gender" />
      </FormSection>
      <FormSection
        title={t("profiles.sections.personal")}
        note={t("profiles.sections.personalNote")}
      >
        <DetailField name="sexuality" />
        <DetailField name="religion" />
        <DetailField name="ethnicity" />
      </FormSection>
    </>
  );
}
