import { accountRoutes } from "@orbit/contract/api/accounts";
import { profileInput } from "@orbit/contract/api/profiles";
import type { ReactNode } from "react";
import { FormProvider, useController } from "react-hook-form";
import { z } from "zod";
import { invalidate } from "@/data/cached-replies";
import { useConfig, useMe } from "@/data/use-route";
import { VerifyPhone } from "@/features/accounts/verify-phone";
import { BirthDateField } from "@/features/profile/birth-date-field";
import { FirstNameField } from "@/features/profile/first-name-field";
import { FormSection } from "@/features/profile/form-section";
import { readTypedDate } from "@/features/profile/typed-date";
import { t } from "@/i18n";
import { describeIssue } from "@/i18n/issues";
import { Button } from "@/ui/button";
import { FieldError } from "@/ui/field-error";
import { useZodForm } from "@/ui/form";
import { Notice } from "@/ui/notice";
import { StepScreen } from "./step-screen";
import { type Onboarding, useKeptAnswers } from "./use-onboarding";

const basicsForm = z.object({
  firstName: profileInput.shape.firstName,
  birthDate: z
    .object({ day: z.string(), month: z.string(), year: z.string() })
    .superRefine((typed, context) => {
      const { fault } = readTypedDate(typed, Date.now());
      if (fault)
        context.addIssue(fault === "incomplete" ? t("profiles.birthDate.incomplete") : fault);
    }),
});

export function BasicsStep({ onboarding }: { onboarding: Onboarding }): ReactNode {
  const { draft, send } = onboarding;
  const form = useZodForm(basicsForm, draft.basics);
  useKeptAnswers(form, "basics", send);
  const birthDate = useController({ control: form.control, name: "birthDate" });
  const hasNumber = useMe().data?.phoneCountry != null;
  const channel = useConfig().data?.channels.phone;
  const needsNumber = !hasNumber && channel !== undefined && channel !== "off";
  const submit = form.handleSubmit(() => {
    if (!needsNumber) send({ type: "next", from: "basics" });
  });

  return (
    <StepScreen
      onboarding={onboarding}
      heading={{ title: t("onboarding.basics.title"), lead: t("onboarding.basics.lead") }}
      footer={
        <>
          <FieldError
            error={
              needsNumber && form.formState.isSubmitted ? t("errors.numberMissing") : undefined
            }
          />
          <Button label={t("common.continue")} onPress={submit} />
        </>
      }
    >
      <FormProvider {...form}>
        <FirstNameField />
      </FormProvider>
      <BirthDateField
        hint={t("profiles.birthDate.hint")}
        value={birthDate.field.value}
        onChange={birthDate.field.onChange}
        onSubmit={submit}
        error={describeIssue(birthDate.fieldState.error)}
      />
      {hasNumber && (
        <Notice
          icon="shieldCheck"
          title={t("onboarding.basics.verified")}
          message={t("onboarding.basics.numberUse")}
        />
      )}
      {needsNumber && (
        <FormSection title={t("onboarding.basics.number")} note={t("onboarding.basics.numberUse")}>
          <VerifyPhone onVerified={() => invalidate(accountRoutes.me)} />
        </FormSection>
      )}
    </StepScreen>
  );
}
