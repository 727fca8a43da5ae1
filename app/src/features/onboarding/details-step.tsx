import type { ReactNode } from "react";
import { FormProvider } from "react-hook-form";
import { DetailSections } from "@/features/profile/detail-sections";
import { detailsForm } from "@/features/profile/details-form";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FieldError } from "@/ui/field-error";
import { useZodForm } from "@/ui/form";
import { StepScreen } from "./step-screen";
import { type Onboarding, useKeptAnswers } from "./use-onboarding";

export function DetailsStep({ onboarding }: { onboarding: Onboarding }): ReactNode {
  const { draft, send } = onboarding;
  const form = useZodForm(detailsForm, draft.details);
  useKeptAnswers(form, "details", send);
  const faulty = Object.keys(form.formState.errors).length > 0;
  return (
    <StepScreen
      onboarding={onboarding}
      heading={{ title: t("onboarding.details.title"), lead: t("onboarding.details.lead") }}
      footer={
        <>
          <FieldError error={faulty ? t("profiles.edit.checkFields") : undefined} />
          <Button
            label={t("common.continue")}
            onPress={form.handleSubmit(() => send({ type: "next", from: "details" }))}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <DetailSections />
      </FormProvider>
    </StepScreen>
  );
}
