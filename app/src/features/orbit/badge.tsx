import type { OrbitEntry, OrbitKind } from "@orbit/contract/api/orbit";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { Icon, type IconName } from "@/ui/icon";
import { Text } from "@/ui/text";
import { useColors } from "@/ui/theme";
import { type ColorRole, radius, space } from "@/ui/tokens";

type Closeness = Pick<OrbitEntry, "kind" | "mutualCount">;

export const badgeIcons: Record<OrbitKind, IconName> = {
  connected: "check",
  requester: "userRoundPlus",
  contact: "bookUser",
  secondDegree: "usersRound",
};

export function badgeText({ kind, mutualCount }: Closeness): string {
  return kind === "secondDegree"
    ? t("orbit.badge.secondDegree", { count: mutualCount })
    : t(`orbit.badge.${kind}`);
}

/** Only a request wants something of the viewer, so only it takes the accent. */
function lookOf(kind: OrbitKind, onPhoto: boolean): { fill: ColorRole; ink: ColorRole } {
  if (kind === "requester") return { fill: "accent", ink: "onAccent" };
  if (!onPhoto) return { fill: "surface", ink: "text" };
  return kind === "connected"
    ? { fill: "background", ink: "text" }
    : { fill: "scrim", ink: "onPhoto" };
}

interface BadgeProps {
  of: Closeness;
  onPhoto?: boolean;
}

/** Neighbours in the grid mostly wear the same badge, so a reused card keeps its own. */
function looksSame(one: BadgeProps, other: BadgeProps): boolean {
  const sameCount = one.of.kind !== "secondDegree" || one.of.mutualCount === other.of.mutualCount;
  return one.of.kind === other.of.kind && one.onPhoto === other.onPhoto && sameCount;
}

export const Badge = memo(function Badge({ of, onPhoto = false }: BadgeProps): ReactNode {
  const { fill, ink } = lookOf(of.kind, onPhoto);
  const backgroundColor = useColors()[fill];
  return (
    <View style={[styles.badge, !onPhoto && styles.roomy, { backgroundColor }]}>
      <Icon name={badgeIcons[of.kind]} size={onPhoto ? 13 : 16} color={ink} />
      <Text variant={onPhoto ? "caption" : "label"} color={ink} strong style={styles.text}>
        {badgeText(of)}
      </Text>
    </View>
  );
}, looksSame);

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  roomy: { gap: space.sm, paddingHorizontal: space.md, borderRadius: radius.pill },
  text: { flexShrink: 1 },
});
