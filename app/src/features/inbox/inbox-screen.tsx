import type { ReactNode } from "react";
import { t } from "@/i18n";
import { Screen } from "@/ui/screen";

export function InboxScreen(): ReactNode {
  return <Screen title={t("common.tabs.inbox")} />;
}
