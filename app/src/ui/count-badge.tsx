import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { radius, space } from "./tokens";

const MOST = 99;

function capped(count: number): string {
  return count > MOST ? `${MOST}+` : String(count);
}

/** The label of a control that holds a badge, with the count as the badge shows it. */
export function withCount(label: string, count: number | undefined): string {
  return count ? t("common.withNews", { label, shown: capped(count) }) : label;
}

/** Hidden from screen readers: the control that holds it says the count in its label. */
export function CountBadge({ count }: { count: number | undefined }): ReactNode {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="caption" color="onAccent" strong centered maxFontSizeMultiplier={1.3}>
        {capped(count)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
