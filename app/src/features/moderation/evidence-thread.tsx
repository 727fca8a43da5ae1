import type { ReportInFull } from "@orbit/contract/api/moderation";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { formatDateTime } from "@/i18n/dates";
import { Photo } from "@/ui/photo";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";
import { nameOrDeleted } from "./names";

/** Someone's own words, tinted when they are the target's. */
export function EvidenceBubble({
  text,
  fromTarget,
}: {
  text: string;
  fromTarget: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, fromTarget && styles.targets]}>
      <Text selectable>{text}</Text>
    </View>
  );
}

/** The chat as the reporter had it. */
export function EvidenceThread({ report }: { report: ReportInFull }): ReactNode {
  const styles = useStyles();
  const { messages } = report.evidence;
  if (messages.length === 0)
    return <Text color="textMuted">{t("moderation.report.noMessages")}</Text>;
  return messages.map(({ fromTarget, text, photoUrl, unsent, createdAt }, index) => {
    const name = nameOrDeleted(fromTarget ? report.targetName : report.reporterName);
    return (
      <Column key={index} gap="xs" style={fromTarget ? styles.theirs : styles.reporters}>
        <Text variant="caption" color="textMuted">
          {t(unsent ? "moderation.report.unsentBy" : "moderation.report.sentBy", {
            name,
            when: formatDateTime(createdAt),
          })}
        </Text>
        {photoUrl && (
          <Photo
            url={photoUrl}
            label={t("moderation.report.photo", { name })}
            style={styles.photo}
          />
        )}
        {text ? <EvidenceBubble text={text} fromTarget={fromTarget} /> : null}
      </Column>
    );
  });
}

const useStyles = themedStyles((colors) => ({
  theirs: { alignItems: "flex-start" },
  reporters: { alignItems: "flex-end" },
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.photo,
    backgroundColor: colors.surface,
  },
  targets: { alignSelf: "flex-start", backgroundColor: colors.accentSoft },
  photo: { width: 240, height: 300, borderRadius: radius.photo },
}));
