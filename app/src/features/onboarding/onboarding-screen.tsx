import type { ReactNode } from "react";
import { t } from "@/i18n";
import { Screen } from "@/ui/screen";

export function OnboardingScreen(): ReactNode {
  return <Screen title={t("common.tabs.profile")} />;
}
