import type { ComponentType, ReactNode } from "react";
import { ContactsStep } from "@/features/contacts/contacts-step";
import { t } from "@/i18n";
import { Screen } from "@/ui/screen";
import { Loading, Skeleton } from "@/ui/skeleton";
import { Steady } from "@/ui/steady";
import { space } from "@/ui/tokens";
import { BasicsStep } from "./basics-step";
import { CityStep } from "./city-step";
import { DetailsStep } from "./details-step";
import type { Draft, Step } from "./draft";
import { PhotosStep } from "./photos-step";
import { StepScreen } from "./step-screen";
import { type Onboarding, useOnboarding, useStoredDraft } from "./use-onboarding";

const screens: Record<Step, ComponentType<{ onboarding: Onboarding }>> = {
  basics: BasicsStep,
  photos: PhotosStep,
  details: DetailsStep,
  contacts: ({ onboarding }) => (
    <StepScreen
      onboarding={onboarding}
      heading={{ title: t("contacts.step.title"), lead: t("contacts.intro") }}
    >
      <ContactsStep onDone={() => onboarding.send({ type: "next", from: "contacts" })} />
    </StepScreen>
  ),
  city: CityStep,
};

export function OnboardingScreen(): ReactNode {
  const stored = useStoredDraft();
  if (stored) return <CurrentStep stored={stored} />;
  return (
    <Screen>
      <Loading style={{ gap: space.xl, paddingTop: space.xl }}>
        <Skeleton height={space.xs} />
        <Skeleton width="70%" height={space.xxl} />
        <Skeleton width="85%" />
        <Skeleton shape="field" height={space.xxxl} />
        <Skeleton shape="field" height={space.xxxl} />
      </Loading>
    </Screen>
  );
}

function CurrentStep({ stored }: { stored: Draft }): ReactNode {
  const onboarding = useOnboarding(stored);
  const Current = screens[onboarding.draft.step];
  return (
    <Steady place={onboarding.draft.step} style={{ flex: 1 }}>
      <Current onboarding={onboarding} />
    </Steady>
  );
}
