import type { Conversation } from "@orbit/contract/api/chat";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { showFailure } from "@/data/show-failure";
import { useOfflineReason } from "@/data/use-online";
import { useSync } from "@/data/use-sync";
import { openPerson } from "@/features/orbit/open-person";
import { PersonMenu } from "@/features/safety/person-menu";
import { t } from "@/i18n";
import { Icon } from "@/ui/icon";
import { Avatar } from "@/ui/photo";
import { Text } from "@/ui/text";
import { layout, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { nameIn } from "./describe-message";

export const INBOX = "/inbox?tab=messages";

export function ChatTitle({ conversation }: { conversation: Conversation }): ReactNode {
  const { personId, avatarUrl, deleted, muted } = conversation;
  const name = nameIn(conversation);
  const face = (
    <>
      <Avatar url={avatarUrl} size={36} />
      <Text variant="heading" heading={1} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {muted && <Icon name="bellOff" size={16} color="textMuted" />}
    </>
  );
  if (deleted) return <View style={styles.title}>{face}</View>;
  return (
    <Touchable
      role="link"
      aria-label={t("chat.viewProfile", { name })}
      onPress={() => openPerson(personId)}
      style={styles.title}
    >
      {face}
    </Touchable>
  );
}

/** It outlasts the conversation, so that a block cannot end a report that is being written. */
export function ChatMenu({ conversation }: { conversation: Conversation | undefined }): ReactNode {
  const { calls } = useSync();
  const disabledReason = useOfflineReason();
  const [last, setLast] = useState(conversation);
  if (conversation && conversation !== last) setLast(conversation);
  if (!last) return null;
  const { id, personId, firstName, deleted, muted } = last;
  return (
    <PersonMenu
      personId={personId}
      firstName={deleted ? null : firstName}
      onGone={() => router.dismissTo(INBOX)}
      extraItems={[
        conversation &&
          !deleted && {
            label: t(muted ? "chat.unmute" : "chat.mute"),
            hint: muted ? undefined : t("chat.muteHint"),
            icon: muted ? "bell" : "bellOff",
            disabledReason,
            onPress: () => calls.choose(id, { muted: !muted }).catch(showFailure),
          },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    maxWidth: "100%",
    minHeight: layout.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  name: { flexShrink: 1 },
});
