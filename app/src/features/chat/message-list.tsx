import type { Conversation } from "@orbit/contract/api/chat";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { type NativeScrollEvent, Platform, View } from "react-native";
import { nextOlder } from "@/data/sync/pages";
import { useChats, useSync } from "@/data/use-sync";
import { t } from "@/i18n";
import { IconButton } from "@/ui/icon-button";
import { ListCell } from "@/ui/list-cell";
import { DRAW_DISTANCE } from "@/ui/paged-list";
import { themedStyles } from "@/ui/theme";
import { layout, space } from "@/ui/tokens";
import type { Entry } from "./entries";
import { MessageRow } from "./message-row";
import { useThreadScope } from "./thread-context";
import { Earlier, Typing } from "./thread-edges";
import { useJustPrepended } from "./use-just-prepended";
import { useLoad } from "./use-load";
import { useMarkRead } from "./use-mark-read";

/** Within this share of a screen from the end, the list follows new messages. */
const NEAR_END = 0.25;
/** More than the list ever draws above the top of the screen. */
const NEARBY_ROWS = 20;
/** A browser draws on the thread that answers taps, and there a spare cell that is redrawn late shifts the list. */
const drawing = Platform.select<object>({
  web: { drawDistance: 150, maxItemsInRecyclePool: 0 },
  default: { drawDistance: DRAW_DISTANCE },
});
const position = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  id: string;
  conversation: Conversation | undefined;
  entries: readonly Entry[];
  /** A message to bring into view, paging back to it if need be. */
  sought: number | undefined;
  onFound(): void;
}

function nearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentOffset.y + layoutMeasurement.height * (1 + NEAR_END) >= contentSize.height;
}

export function MessageList(props: MessageListProps): ReactNode {
  const { id, conversation, entries, sought, onFound } = props;
  const { userId, name } = useThreadScope();
  const { calls } = useSync();
  const styles = useStyles();
  const list = useRef<FlashListRef<Entry>>(null);
  const [atEnd, setAtEnd] = useState(true);
  const older = useLoad(useCallback(() => calls.loadOlder(id), [calls, id]));
  const thread = useChats((chats) => chats.threads[id]);
  const hasOlder = Boolean(conversation && thread && nextOlder(thread, conversation));
  const toEnd = useCallback(() => list.current?.scrollToEnd({ animated: false }), []);
  // FlashList first gives its cells whichever messages now have their indexes, and only then goes
  // back to those that were on screen. The rows skip that detour.
  const prepended = useJustPrepended(entries);
  useMarkRead(id, atEnd);

  const justWritten = entries.at(-1)?.outgoing?.id;
  useEffect(() => {
    if (justWritten) toEnd();
  }, [justWritten, toEnd]);

  useEffect(() => {
    if (sought === undefined || older.busy || prepended > 0) return;
    const index = entries.findIndex(({ seq }) => seq === sought);
    if (index < 0 && hasOlder && !older.error) return void older.run();
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
    onFound();
  });

  const lastSeen = entries.findLast(
    ({ senderId, seq }) => senderId === userId && seq <= (conversation?.seenSeq ?? 0),
  );
  const last = thread?.at(-1);
  function stateOf(entry: Entry): "sent" | "seen" | undefined {
    if (entry.unsent || entry.senderId !== userId) return undefined;
    if (entry === lastSeen) return "seen";
    return entry === last ? "sent" : undefined;
  }

  return (
    <View role="region" aria-label={t("chat.messages", { name })} style={styles.fill}>
      <FlashList
        ref={list}
        data={entries}
        keyExtractor={(entry) => entry.id}
        CellRendererComponent={ListCell}
        {...drawing}
        getItemType={(entry) => (entry.photo ? "photo" : "text")}
        renderItem={({ item, index }) => (
          <MessageRow
            entry={item}
            before={entries[index - 1]}
            after={entries[index + 1]}
            state={stateOf(item)}
            passing={index < prepended - NEARBY_ROWS}
          />
        )}
        maintainVisibleContentPosition={position}
        onStartReached={() => hasOlder && !older.busy && older.run()}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setAtEnd(nearEnd(nativeEvent))}
        // A browser would drop the composer's focus each time the list follows a message.
        keyboardDismissMode={Platform.OS === "web" ? "none" : "interactive"}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={hasOlder ? <Earlier load={older} /> : null}
      />
      <Typing id={id} name={name} />
      {!atEnd && (
        <IconButton
          icon="arrowDown"
          variant={conversation?.unread ? "primary" : "surface"}
          label={t(conversation?.unread ? "chat.latestUnread" : "chat.latest")}
          onPress={toEnd}
          style={styles.latest}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  latest: {
    position: "absolute",
    end: layout.gutter,
    bottom: space.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
