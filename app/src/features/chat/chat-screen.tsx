import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { connections } from "@/data/live";
import { useOnline } from "@/data/use-online";
import { useAccount } from "@/data/use-session";
import { useChats, useSync } from "@/data/use-sync";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { ErrorState } from "@/ui/error-state";
import { Divider } from "@/ui/list";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";
import { ChatMenu, ChatTitle, INBOX } from "./chat-header";
import { Composer } from "./composer";
import { nameIn } from "./describe-message";
import { type Entry, entriesOf } from "./entries";
import { Thread } from "./thread";
import { Greeting, ThreadSkeleton } from "./thread-edges";
import { type Load, useLoad } from "./use-load";

function useEntries(id: string): readonly Entry[] {
  const { userId } = useAccount();
  const thread = useChats((chats) => chats.threads[id]);
  const waiting = useStore(
    useSync().outbox.store,
    useShallow((all) => all.filter(({ conversationId }) => conversationId === id)),
  );
  return useMemo(() => entriesOf(thread ?? [], waiting, userId), [thread, waiting, userId]);
}

/** Reads the thread's end on opening and after each reconnection, which may have been a reset. */
function useNewest(id: string): Load {
  const { calls } = useSync();
  const load = useLoad(
    useCallback(() => Promise.all([calls.loadConversation(id), calls.loadNewest(id)]), [calls, id]),
  );
  const connection = useStore(connections);
  const online = useOnline();
  const { run } = load;
  useEffect(() => {
    if (online) void run();
  }, [run, online, connection]);
  return load;
}

function Chat({ id }: { id: string }): ReactNode {
  const conversation = useChats((chats) => chats.conversations?.[id]);
  const entries = useEntries(id);
  const load = useNewest(id);
  const online = useOnline();
  const gone = !conversation && load.done;

  function empty(): ReactNode {
    if (gone) {
      return (
        <EmptyState icon="messageCircle" title={t("chat.gone")} message={t("chat.goneHint")}>
          <Button
            variant="secondary"
            label={t("chat.toInbox")}
            onPress={() => router.dismissTo(INBOX)}
          />
        </EmptyState>
      );
    }
    if (conversation && conversation.lastSeq < conversation.firstSeq)
      return <Greeting conversation={conversation} />;
    if (load.error || !online) return <ErrorState error={load.error} onRetry={load.run} />;
    return <ThreadSkeleton />;
  }

  // The same elements each time, so that a message on its way redraws only the thread.
  const { title, menu, composer } = useMemo(
    () => ({
      title: conversation && <ChatTitle conversation={conversation} />,
      menu: <ChatMenu conversation={conversation} />,
      composer: conversation && !conversation.deleted && <Composer conversation={conversation} />,
    }),
    [conversation],
  );

  function footer(): ReactNode {
    if (composer) return composer;
    if (!conversation && !(gone && entries.length > 0)) return null;
    return (
      <Text variant="label" color="textMuted" centered>
        {t(conversation ? "chat.readOnly" : "chat.gone")}
      </Text>
    );
  }

  return (
    <Screen
      title={conversation ? nameIn(conversation) : t("chat.title")}
      titleContent={title}
      actions={menu}
      back={INBOX}
      scroll={false}
      footer={footer()}
    >
      <Divider />
      <Thread id={id} conversation={conversation} entries={entries} empty={empty()} />
    </Screen>
  );
}

export function ChatScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Chat key={id} id={id} />;
}
