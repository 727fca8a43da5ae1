import { excerpt, previewOf } from "@orbit/contract/message-preview";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { shallow } from "zustand/shallow";
import { t } from "@/i18n";
import { formatDay, formatTime } from "@/i18n/dates";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { layout, radius, space } from "@/ui/tokens";
import { Bubble } from "./bubble";
import { describeMessage } from "./describe-message";
import { clustered, type Entry, startsDay } from "./entries";
import { Failure } from "./failure";
import { MessageTarget } from "./message-target";
import { useThreadScope } from "./thread-context";

interface MessageRowProps {
  entry: Entry;
  before: Entry | undefined;
  after: Entry | undefined;
  /** Said beneath it, for the latest of the member's messages to get that far. */
  state: "sent" | "seen" | undefined;
  /** Out of sight for now, so its cell may keep whatever it last drew. */
  passing: boolean;
}

function Reactions({ entry }: { entry: Entry }): ReactNode {
  const { userId, name } = useThreadScope();
  const styles = useStyles();
  const label = entry.reactions.map(({ personId, emoji }) =>
    t("chat.actions.reacted", { name: personId === userId ? t("chat.you") : name, emoji }),
  );
  return (
    <View accessible role="img" aria-label={label.join(", ")} style={styles.reactions}>
      <Text variant="label">{entry.reactions.map(({ emoji }) => emoji).join(" ")}</Text>
    </View>
  );
}

function footnote({ entry, state }: MessageRowProps): string {
  if (entry.outgoing) return t("chat.state.sending");
  const time = formatTime(entry.createdAt);
  return state ? `${time} · ${t(`chat.state.${state}`)}` : time;
}

function needsNoRedraw(drawn: MessageRowProps, next: MessageRowProps): boolean {
  return next.passing || shallow(drawn, next);
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactNode {
  const { entry, before, after, state } = props;
  const { userId, name, openActions } = useThreadScope();
  const styles = useStyles();
  const { outgoing } = entry;
  const mine = entry.senderId === userId;
  const joined = clustered(before, entry);
  const summary = describeMessage(previewOf(entry));
  const speaker = mine ? t("chat.you") : name;
  const footed = !clustered(entry, after) || state === "seen";

  return (
    <View style={[styles.row, !joined && styles.apart]}>
      {startsDay(before, entry) && (
        <Row gap="md" style={styles.day}>
          <View style={styles.rule} />
          <Text variant="caption" color="textMuted" strong heading={2}>
            {formatDay(entry.createdAt)}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      <View role="group" aria-label={speaker} style={mine ? styles.mine : styles.theirs}>
        <MessageTarget
          mine={mine}
          style={styles.bubble}
          label={t("chat.actions.open", { text: excerpt(summary) })}
          speaker={speaker}
          text={entry.text || summary}
          onOpen={entry.unsent ? undefined : () => openActions(entry)}
        >
          <Bubble entry={entry} joined={joined} />
        </MessageTarget>
        {entry.reactions.length > 0 && <Reactions entry={entry} />}
        {outgoing?.refusal ? (
          <Failure outgoing={outgoing} refusal={outgoing.refusal} />
        ) : (
          footed && (
            <Text variant="caption" color="textMuted" style={styles.foot}>
              {footnote(props)}
            </Text>
          )
        )}
      </View>
    </View>
  );
}, needsNoRedraw);

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: layout.gutter, paddingTop: 2 },
  apart: { paddingTop: space.md },
  day: { paddingTop: space.xs, paddingBottom: space.lg },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  mine: { alignItems: "flex-end" },
  theirs: { alignItems: "flex-start" },
  bubble: { maxWidth: "80%" },
  foot: { paddingTop: space.xs, paddingHorizontal: space.xs },
  reactions: {
    marginTop: -space.sm,
    marginHorizontal: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surface,
  },
}));
