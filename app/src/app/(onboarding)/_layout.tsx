import type { ReactNode } from "react";
import { Gate } from "@/features/shell/gate";

export default function OnboardingLayout(): ReactNode {
  return <Gate admits="onboarding" />;
}
