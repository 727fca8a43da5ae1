import type { ComponentType, ReactNode } from "react";
import { ContactsStep } from "@/features/contacts/contacts-step";
import { Screen } from "@/ui/screen";
import { Loading, SkeletonRows } from "@/ui/skeleton";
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
    <StepScreen onboarding={onboarding}>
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
      <Loading>
        <SkeletonRows count={3} avatar={false} />
      </Loading>
    </Screen>
  );
}

function CurrentStep({ stored }: { stored: Draft }): ReactNode {
  const onboarding = useOnboarding(stored);
  const Current = screens[onboarding.draft.step];
  return <Current onboarding={onboarding} />;
}
