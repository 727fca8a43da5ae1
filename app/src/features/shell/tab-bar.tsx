import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useInboxBadge } from "@/features/inbox/use-inbox-badge";
import { t } from "@/i18n";
import { CountBadge, withCount } from "@/ui/count-badge";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { themedStyles } from "@/ui/theme";
import { layout, radius, space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";
import { tabs } from "./tabs";

export function TabBar({
  current,
  moderator,
}: {
  current?: string;
  moderator: boolean;
}): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const unread = useInboxBadge();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      <View role="tablist" aria-label={t("common.tabs.label")} style={styles.tabs}>
        {tabs
          .filter(({ name }) => moderator || name !== "moderation")
          .map(({ route, href, name, icon }) => {
            const label = t(`common.tabs.${name}`);
            const count = name === "inbox" ? unread : 0;
            const selected = route === current;
            const color = selected ? "text" : "textMuted";
            return (
              <Touchable
                key={route}
                role="tab"
                aria-selected={selected}
                aria-label={withCount(label, count)}
                onPress={() => router.navigate(href)}
                style={styles.tab}
              >
                <Text
                  variant="caption"
                  color={color}
                  strong={selected}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.3}
                >
                  {label}
                </Text>
                <View style={[styles.icon, selected && styles.selected]}>
                  <Icon name={icon} size={22} color={selected ? "accent" : color} />
                  <View style={styles.badge}>
                    <CountBadge count={count} />
                  </View>
                </View>
              </Touchable>
            );
          })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  tabs: { width: "100%", maxWidth: layout.column, alignSelf: "center", flexDirection: "row" },
  // Reversed, so that the word comes before the count, as it does in the label.
  tab: {
    flex: 1,
    flexDirection: "column-reverse",
    alignItems: "center",
    gap: 2,
    paddingVertical: space.sm,
  },
  icon: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.pill },
  selected: { backgroundColor: colors.accentSoft },
  badge: { position: "absolute", top: -2, start: 30 },
}));
