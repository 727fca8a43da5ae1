import { previewOf } from "@orbit/contract/message-preview";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import { onMemberEvent } from "@/data/live";
import { t } from "@/i18n";
import { Text } from "@/ui/text";
import { describeMessage } from "./describe-message";
import { useThreadScope } from "./thread-context";

/** Reads each arriving message to a screen reader. The list cannot: scrolling changes it too. */
export function Announcer({ conversationId }: { conversationId: string }): ReactNode {
  const { userId, name } = useThreadScope();
  const [latest, setLatest] = useState<{ id: string; words: string }>();

  useEffect(
    () =>
      onMemberEvent((event) => {
        if (event.type === "messageChanged" && event.message.unsent) setLatest(undefined);
        if (event.type !== "message") return;
        const { message } = event;
        if (message.conversationId !== conversationId || message.senderId === userId) return;
        const words = t("chat.announce", { name, text: describeMessage(previewOf(message)) });
        if (Platform.OS === "web") setLatest({ id: message.id, words });
        else AccessibilityInfo.announceForAccessibility(words);
      }),
    [conversationId, userId, name],
  );

  if (Platform.OS !== "web") return null;
  return (
    <Text role="status" aria-label={t("chat.newMessages")} style={styles.unseen}>
      {latest && <Text key={latest.id}>{latest.words}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
