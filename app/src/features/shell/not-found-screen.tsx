import { router } from "expo-router";
import type { ReactNode } from "react";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";

export function NotFoundScreen(): ReactNode {
  const title = t("common.notFound.title");
  return (
    <Screen title={title} header={false}>
      <EmptyState icon="search" title={title} message={t("common.notFound.message")}>
        <Button label={t("common.goHome")} onPress={() => router.replace("/")} />
      </EmptyState>
    </Screen>
  );
}
