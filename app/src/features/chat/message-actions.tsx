import { chatLimits, type Reaction, reaction } from "@orbit/contract/api/chat";
import { previewOf } from "@orbit/contract/message-preview";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import { showFailure } from "@/data/show-failure";
import { useOfflineReason } from "@/data/use-online";
import { useSync } from "@/data/use-sync";
import { haptic } from "@/device/haptics";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { confirm } from "@/ui/dialog";
import { Menu, type MenuItem } from "@/ui/menu";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { layout, radius } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { describeMessage } from "./describe-message";
import type { Entry } from "./entries";
import { linksIn } from "./links";
import { Quote } from "./quote";
import { useThreadScope } from "./thread-context";

interface MessageActionsProps {
  entry: Entry;
  onClose(): void;
}

function ReactionPicker({ entry, onClose }: MessageActionsProps): ReactNode {
  const { userId } = useThreadScope();
  const { calls } = useSync();
  const styles = useStyles();
  const offline = Boolean(useOfflineReason());
  const chosen = entry.reactions.find(({ personId }) => personId === userId)?.emoji;

  function toggle(emoji: Reaction): void {
    onClose();
    haptic();
    calls.react(entry, emoji === chosen ? null : emoji).catch(showFailure);
  }
  return (
    <Row gap="xs" style={styles.picker}>
      {reaction.options.map((emoji) => (
        <Touchable
          key={emoji}
          aria-label={t(emoji === chosen ? "chat.actions.unreact" : "chat.actions.react", {
            emoji,
          })}
          disabled={offline}
          onPress={() => toggle(emoji)}
          style={[styles.emoji, emoji === chosen && styles.chosen]}
        >
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

function useItems(entry: Entry, open: boolean): (MenuItem | false)[] {
  const { userId, openPhoto } = useThreadScope();
  const { calls, drafts } = useSync();
  const disabledReason = useOfflineReason();

  async function copy(): Promise<void> {
    if (await setStringAsync(entry.text).catch(() => false)) toast.done(t("chat.actions.copied"));
    else toast.error(t("common.unexpected"));
  }
  async function unsend(): Promise<void> {
    const sure = await confirm({
      title: t("chat.actions.unsendTitle"),
      message: t("chat.actions.unsendMessage", { count: chatLimits.unsentKeptDays }),
      confirmLabel: t("chat.actions.unsend"),
      danger: true,
    });
    if (sure) await calls.unsend(entry).catch(showFailure);
  }
  // A phone's screen reader takes a bubble as one control, so what is inside it is offered here.
  const onPhone = Platform.OS !== "web";
  return [
    open && {
      label: t("chat.actions.reply"),
      icon: "reply",
      onPress: () => drafts.edit(entry.conversationId, { replyTo: entry.id }),
    },
    entry.text !== "" && { label: t("chat.actions.copy"), icon: "copy", onPress: copy },
    onPhone &&
      entry.photo !== null && {
        label: t("chat.photos.view"),
        icon: "image",
        onPress: () => openPhoto(entry),
      },
    ...[...new Set(onPhone ? linksIn(entry.text).map(({ href }) => href) : [])].map(
      (href): MenuItem => ({
        label: href,
        icon: "externalLink",
        onPress: () => Linking.openURL(href).catch(showFailure),
      }),
    ),
    entry.senderId === userId &&
      !entry.outgoing && {
        label: t("chat.actions.unsend"),
        icon: "trash",
        danger: true,
        disabledReason,
        onPress: unsend,
      },
  ];
}

export function MessageActions({ entry, onClose }: MessageActionsProps): ReactNode {
  const { userId, name, deleted } = useThreadScope();
  const open = !deleted && !entry.outgoing;
  const items = useItems(entry, open);
  return (
    <Menu open items={items} title={t("chat.actions.title")} onClose={onClose}>
      <Quote
        title={entry.senderId === userId ? t("chat.you") : name}
        text={describeMessage(previewOf(entry))}
      />
      {open && <ReactionPicker entry={entry} onClose={onClose} />}
    </Menu>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { justifyContent: "space-between" },
  emoji: {
    flex: 1,
    maxWidth: 56,
    minHeight: layout.target,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  chosen: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
