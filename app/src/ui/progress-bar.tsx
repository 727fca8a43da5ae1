import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "./theme";
import { radius } from "./tokens";

/** `value` runs from 0 to 1. */
export function ProgressBar({ label, value }: { label: string; value: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 4,
    alignSelf: "stretch",
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { height: 4, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
