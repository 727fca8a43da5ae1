import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { layout, radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { ChatPhoto } from "./chat-photo";
import { describeMessage } from "./describe-message";
import type { Entry } from "./entries";
import { LinkedText } from "./linked-text";
import { Quote } from "./quote";
import { useThreadScope } from "./thread-context";

const FEW_EMOJI =
  /^(?:\p{Extended_Pictographic}[\ufe0f\p{Emoji_Modifier}]?(?:\u200d\p{Extended_Pictographic}\ufe0f?)*){1,3}$/u;

interface BubbleProps {
  entry: Entry;
  /** Whether it continues the bubble above. */
  joined: boolean;
}

export function Bubble({ entry, joined }: BubbleProps): ReactNode {
  const { userId, name, deleted, jumpTo } = useThreadScope();
  const styles = useStyles();
  const { text, replyTo, outgoing } = entry;
  const mine = entry.senderId === userId;
  const photo = deleted && !mine ? null : entry.photo;
  const shape = [
    styles.bubble,
    mine ? styles.myTail : styles.theirTail,
    joined && (mine ? styles.myJoin : styles.theirJoin),
  ];

  if (!text && !photo) {
    return (
      <View style={[shape, styles.words, styles.empty]}>
        <Text variant="label" color="textMuted">
          {t(entry.unsent ? "chat.unsent" : "chat.photos.removed")}
        </Text>
      </View>
    );
  }
  if (!photo && !replyTo && !outgoing?.refusal && FEW_EMOJI.test(text)) {
    return (
      <Text variant="display" style={[styles.emoji, outgoing && styles.faint]}>
        {text}
      </Text>
    );
  }

  const solid = mine && !outgoing;
  const quote = replyTo && {
    name: replyTo.senderId === userId ? t("chat.you") : name,
    text: describeMessage(replyTo),
  };
  return (
    <View
      style={[shape, mine && (solid ? styles.mine : styles.pale), photo ? styles.narrow : null]}
    >
      {replyTo && quote && (
        <Touchable
          aria-label={t("chat.actions.quoted", quote)}
          onPress={() => jumpTo(replyTo.seq)}
          style={[styles.quote, photo ? styles.words : null]}
        >
          <Quote title={quote.name} text={quote.text} color={solid ? "onAccent" : "textMuted"} />
        </Touchable>
      )}
      {photo && <ChatPhoto entry={entry} handle={photo} />}
      {text ? (
        <LinkedText text={text} color={solid ? "onAccent" : "text"} style={styles.words} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: { borderRadius: radius.photo, overflow: "hidden", backgroundColor: colors.surface },
  myTail: { borderBottomEndRadius: space.xs },
  theirTail: { borderBottomStartRadius: space.xs },
  myJoin: { borderTopEndRadius: space.xs },
  theirJoin: { borderTopStartRadius: space.xs },
  mine: { backgroundColor: colors.accent },
  pale: { backgroundColor: colors.accentSoft },
  empty: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  narrow: { width: 216 },
  words: { minWidth: layout.target, paddingHorizontal: 14, paddingVertical: 10 },
  quote: { minHeight: layout.target, paddingHorizontal: 14, paddingTop: space.md },
  emoji: { lineHeight: 48 },
  faint: { opacity: 0.5 },
}));
