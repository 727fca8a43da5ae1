import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "./icon";
import { Column } from "./stack";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { radius, space } from "./tokens";

interface NoticeProps {
  title?: string;
  message: string;
  icon?: IconName;
  /** Tints it, for something that wants a decision. */
  accent?: boolean;
  /** Small buttons beneath the message. */
  children?: ReactNode;
}

/** An explanation set apart from the page. */
export function Notice({
  title,
  message,
  icon = "info",
  accent,
  children,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.notice, accent && styles.accent]}>
      <Icon name={icon} color={accent ? "accent" : "textMuted"} />
      <Column gap="xs" style={styles.words}>
        {title ? (
          <Text variant="label" strong>
            {title}
          </Text>
        ) : null}
        <Text variant="label" color={title ? "textMuted" : "text"}>
          {message}
        </Text>
        {children}
      </Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  accent: { backgroundColor: colors.accentSoft },
  words: { flex: 1 },
}));
