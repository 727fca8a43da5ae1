import type { ReactNode } from "react";
import { View } from "react-native";
import { CountBadge, withCount } from "./count-badge";
import { Text } from "./text";
import { themedStyles } from "./theme";
import { space } from "./tokens";
import { Touchable } from "./touchable";

interface SegmentedTabsProps<Value> {
  label: string;
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): unknown;
}

/** Tabs touch each other and the window's edges. Only an inline offset outranks the page's focus ring. */
const RING_INSIDE = -space.xs;

export function SegmentedTabs<Value extends string>(props: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  // Equal shares, until large text makes a tab need more.
  const minWidth = `${Math.floor(100 / props.tabs.length)}%` as const;
  return (
    <View role="tablist" aria-label={props.label} style={styles.list}>
      {props.tabs.map(({ value, label, count }) => {
        const selected = value === props.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={selected}
            aria-label={withCount(label, count)}
            onPress={() => props.onChange(value)}
            style={[
              styles.tab,
              { minWidth, outlineOffset: RING_INSIDE },
              selected && styles.selected,
            ]}
          >
            <Text strong centered color={selected ? "text" : "textMuted"} style={styles.label}>
              {label}
            </Text>
            <CountBadge count={count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    marginBottom: -1,
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.text },
  label: { flexShrink: 1 },
}));
