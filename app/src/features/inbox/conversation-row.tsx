import type { Conversation, NewMessage } from "@orbit/contract/api/chat";
import { excerpt } from "@orbit/contract/message-preview";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { typingIn } from "@/data/live";
import { unreadIn } from "@/data/sync/chats";
import { useChats, useSync } from "@/data/use-sync";
import { describeMessage, nameIn } from "@/features/chat/describe-message";
import { isolate, t } from "@/i18n";
import { daysBetween, formatDay, formatTime } from "@/i18n/dates";
import { Icon } from "@/ui/icon";
import { Avatar } from "@/ui/photo";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { type ColorRole, radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";

/** Past this text size, the time would leave only a letter or two of the name beside it. */
const CROWDED_FROM = 1.5;

function describeOwn({ text }: NewMessage): string {
  return describeMessage({ text: excerpt(text), hasPhoto: false, unsent: false });
}

/** The row's second line: whatever about the conversation most wants attention. */
function useSummary(conversation: Conversation, unread: number): [string, ColorRole] {
  const { id, lastMessage, personId } = conversation;
  const { outbox, drafts } = useSync();
  const typing = useStore(typingIn, (all) => id in all);
  const draft = useStore(drafts.store, (all) => all[id]);
  const outgoing = useStore(outbox.store, (all) => {
    const here = all.filter(({ conversationId }) => conversationId === id);
    return here.find(({ refusal }) => refusal) ?? here.at(-1);
  });
  if (outgoing?.refusal)
    return [t("chat.inbox.failed", { text: describeOwn(outgoing.body) }), "danger"];
  if (typing) return [t("chat.inbox.typing"), "accent"];
  if (!unread && (draft?.text || draft?.photo))
    return [t("chat.inbox.draft", { text: describeOwn(draft) }), "textMuted"];
  if (!unread && outgoing)
    return [t("chat.inbox.sending", { text: describeOwn(outgoing.body) }), "textMuted"];
  if (!lastMessage) return [t("chat.inbox.sayHello"), "textMuted"];
  const text = describeMessage(lastMessage);
  const theirs = lastMessage.senderId === personId || lastMessage.unsent;
  return [theirs ? isolate(text) : t("chat.inbox.you", { text }), unread ? "text" : "textMuted"];
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const { id, lastMessageAt: at, muted } = conversation;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const unread = useChats((chats) => unreadIn(chats, conversation));
  const [summary, color] = useSummary(conversation, unread);
  const name = nameIn(conversation);
  const when = daysBetween(at, Date.now()) > 0 ? formatDay(at) : formatTime(at);
  const spoken = [
    isolate(name),
    when,
    summary,
    unread > 0 && t("chat.inbox.unread", { count: unread }),
    muted && t("chat.muted"),
  ];
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => router.push(`/chat/${id}`)}
      style={styles.row}
    >
      <Avatar url={conversation.avatarUrl} size={56} />
      <Column gap="xs" style={styles.fill}>
        <Row gap="sm" wrap={fontScale > CROWDED_FROM}>
          <Text variant="heading" numberOfLines={1} style={styles.shrink}>
            {name}
          </Text>
          {muted && <Icon name="bellOff" size={16} color="textMuted" />}
          <Text variant="caption" color="textMuted" style={styles.end}>
            {when}
          </Text>
        </Row>
        <Row gap="sm">
          <Text
            variant="label"
            color={color}
            strong={unread > 0}
            numberOfLines={1}
            style={styles.shrink}
          >
            {summary}
          </Text>
          {unread > 0 && <View style={[styles.dot, styles.end, muted && styles.quiet]} />}
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.md },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  end: { marginStart: "auto", flexShrink: 0 },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
  quiet: { backgroundColor: colors.outline },
}));
