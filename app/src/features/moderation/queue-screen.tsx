import { moderationRoutes } from "@orbit/contract/api/moderation";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { invalidate } from "@/data/cached-replies";
import { usePages } from "@/data/use-pages";
import { t } from "@/i18n";
import { IconButton } from "@/ui/icon-button";
import { RefreshButton } from "@/ui/refresh-button";
import { Screen } from "@/ui/screen";
import { SegmentedTabs } from "@/ui/segmented-tabs";
import { ReportsTab } from "./reports-tab";
import { SuspensionsTab } from "./suspensions-tab";

const tabs = ["reports", "appeals", "suspensions"] as const;

export function QueueScreen(): ReactNode {
  const [tab, setTab] = useState<(typeof tabs)[number]>("reports");
  const appeals = usePages(moderationRoutes.appeals, {}, { persist: false });
  return (
    <Screen
      title={t("moderation.title")}
      wide
      scroll={false}
      actions={
        <>
          <IconButton
            icon="gavel"
            label={t("moderation.log.title")}
            onPress={() => router.push("/moderation/log")}
          />
          <RefreshButton
            refresh={() => invalidate(...tabs.map((list) => moderationRoutes[list]))}
          />
        </>
      }
    >
      <SegmentedTabs
        label={t("moderation.title")}
        value={tab}
        onChange={setTab}
        tabs={tabs.map((value) => ({
          value,
          label: t(`moderation.tabs.${value}`),
          count: value === "appeals" ? appeals.items?.length : undefined,
        }))}
      />
      {tab === "reports" ? <ReportsTab /> : <SuspensionsTab key={tab} name={tab} />}
    </Screen>
  );
}
