import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { FormProvider } from "react-hook-form";
import { readCity } from "@/device/location";
import { CityField } from "@/features/profile/city-field";
import { detailsForm } from "@/features/profile/details-form";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Checkbox } from "@/ui/choices";
import { useZodForm } from "@/ui/form";
import { ListRow, ListSection } from "@/ui/list";
import { StepScreen } from "./step-screen";
import { type Onboarding, useKeptAnswers } from "./use-onboarding";

export function CityStep({ onboarding }: { onboarding: Onboarding }): ReactNode {
  const { draft, send, save, finish, busy, disabledReason } = onboarding;
  const form = useZodForm(detailsForm, draft.city);
  useKeptAnswers(form, "city", send);
  const [accepted, setAccepted] = useState(false);

  const submit = form.handleSubmit(async ({ city, audiences }) => {
    if (!accepted) return;
    const details = detailsForm.parse(draft.details);
    if (await save({ ...details, city, audiences: { ...details.audiences, ...audiences } }))
      await finish();
  });

  return (
    <StepScreen
      onboarding={onboarding}
      heading={{
        title: t("onboarding.city.title"),
        lead: t(readCity ? "onboarding.city.located" : "onboarding.city.typed"),
      }}
      footer={
        <>
          <Checkbox
            label={t("onboarding.terms.accept")}
            value={accepted}
            onChange={setAccepted}
            error={
              form.formState.isSubmitted && !accepted ? t("onboarding.terms.missing") : undefined
            }
          />
          <Button
            label={t("onboarding.finish")}
            busy={busy}
            disabledReason={disabledReason}
            onPress={submit}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <CityField />
      </FormProvider>
      <ListSection title={t("onboarding.terms.title")} note={t("onboarding.terms.note")}>
        <ListRow
          role="link"
          icon="fileText"
          title={t("onboarding.terms.terms")}
          onPress={() => router.push("/terms")}
        />
        <ListRow
          role="link"
          icon="shield"
          title={t("onboarding.terms.privacy")}
          onPress={() => router.push("/privacy")}
        />
      </ListSection>
    </StepScreen>
  );
}
