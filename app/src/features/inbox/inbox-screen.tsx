import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useUnreadCount } from "@/features/chat/use-unread-count";
import { t } from "@/i18n";
import { Screen } from "@/ui/screen";
import { SegmentedTabs } from "@/ui/segmented-tabs";
import { MessagesTab } from "./messages-tab";
import { RequestsTab } from "./requests-tab";
import { useReceived } from "./use-requests";

const tabs = ["requests", "messages"] as const;
type Tab = (typeof tabs)[number];

export function InboxScreen(): ReactNode {
  const { tab: asked } = useLocalSearchParams<{ tab?: string }>();
  const { items: waiting } = useReceived();
  const unread = useUnreadCount();
  // Chosen once, so that answering the last request does not pull the tab away.
  const [opening, setOpening] = useState<Tab>();
  if (waiting && !opening) setOpening(waiting.length > 0 ? "requests" : "messages");
  const tab = tabs.find((known) => known === asked) ?? opening ?? "messages";
  return (
    <Screen title={t("common.tabs.inbox")} scroll={false}>
      <SegmentedTabs<Tab>
        label={t("common.tabs.inbox")}
        tabs={[
          { value: "requests", label: t("inbox.requests"), count: waiting?.length },
          { value: "messages", label: t("inbox.messages"), count: unread },
        ]}
        value={tab}
        onChange={(chosen) => router.setParams({ tab: chosen })}
      />
      {tab === "requests" ? <RequestsTab /> : <MessagesTab />}
    </Screen>
  );
}
