import { router, useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useMemo } from "react";
import { showFailure } from "@/data/show-failure";
import { latestFirst } from "@/data/sync/chats";
import { useChats, useSync } from "@/data/use-sync";
import { useLoad } from "@/features/chat/use-load";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Divider } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { ConversationRow } from "./conversation-row";

export function MessagesTab(): ReactNode {
  const { calls } = useSync();
  const conversations = useChats((chats) => chats.conversations);
  const items = useMemo(
    () => conversations && Object.values(conversations).sort(latestFirst),
    [conversations],
  );
  const { run, error } = useLoad(useCallback(() => calls.loadInbox(), [calls]));
  useFocusEffect(useCallback(() => void run(), [run]));

  async function refetch(): Promise<void> {
    const failure = await run();
    if (failure && items) showFailure(failure);
  }

  return (
    <PagedList
      pages={{ items, error, refetch, hasMore: false, loadingMore: false, loadMore: run }}
      ItemSeparatorComponent={Divider}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      empty={
        <EmptyState
          icon="messageCircle"
          title={t("chat.inbox.empty")}
          message={t("chat.inbox.emptyHint")}
        >
          <Button
            variant="secondary"
            label={t("chat.inbox.browse")}
            onPress={() => router.navigate("/")}
          />
        </EmptyState>
      }
    />
  );
}
