import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { badgeIcons } from "@/features/orbit/badge";
import { t } from "@/i18n";
import { Icon, type IconName } from "@/ui/icon";
import { rider } from "@/ui/mark-shape";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { themedStyles, useColors } from "@/ui/theme";
import { radius, space } from "@/ui/tokens";

// Positions are in a square from -50 to 50. The faces are Pablo Stanley's Open Peeps (CC0).
const INNER = 26;
const OUTER = 43;
const people = {
  you: { ...rider(0, 0, 12.5), face: require("../../../assets/welcome/0.webp") },
  left: { ...rider(INNER, 160, 8.5), face: require("../../../assets/welcome/1.webp") },
  top: { ...rider(INNER, -88, 8.5), face: require("../../../assets/welcome/2.webp") },
  right: { ...rider(INNER, 22, 8.5), face: require("../../../assets/welcome/3.webp") },
  shared: { ...rider(OUTER, -36, 8), face: require("../../../assets/welcome/4.webp") },
  upper: { ...rider(OUTER, -146, 7), face: require("../../../assets/welcome/5.webp") },
  lower: { ...rider(OUTER, 60, 7), face: require("../../../assets/welcome/6.webp") },
  far: { ...rider(OUTER, 116, 6.5), face: require("../../../assets/welcome/7.webp") },
};
const TIES = [
  ["you", "left"],
  ["you", "top"],
  ["you", "right"],
  ["top", "shared"],
  ["right", "shared"],
  ["top", "upper"],
  ["right", "lower"],
  ["left", "far"],
] as const;

/** Below this size the badges would cover the faces. */
const BADGES_FROM = 240;

function Badge({
  icon,
  label,
  style,
}: {
  icon: IconName;
  label: string;
  style: ViewStyle;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.badge, style]}>
      <Icon name={icon} size={14} color="accent" />
      <Text variant="caption" strong maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Row>
  );
}

/** The mark with people on its rings: you, those you know, and those they know. It fills the room left. */
export function OrbitArt(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [size, setSize] = useState(0);
  const scaled = (length: number): number => (length * size) / 100;
  return (
    <View
      aria-hidden
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      <View style={[styles.canvas, { width: size, height: size }]}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
          <Circle r={OUTER} fill="none" stroke={colors.border} strokeWidth={0.45} />
          <Circle r={INNER} fill={colors.accentSoft} />
          {TIES.map(([from, to]) => (
            <Line
              key={from + to}
              x1={people[from].cx}
              y1={people[from].cy}
              x2={people[to].cx}
              y2={people[to].cy}
              stroke={colors.accent}
              strokeWidth={0.5}
              strokeLinecap="round"
              strokeDasharray={from === "you" ? undefined : "0.1 1.4"}
            />
          ))}
          <Circle r={people.you.r + 0.7} fill={colors.accent} />
        </Svg>
        {Object.entries(people).map(([name, { cx, cy, r, face }]) => (
          <View
            key={name}
            style={[
              styles.face,
              {
                left: scaled(50 + cx - r),
                top: scaled(50 + cy - r),
                width: scaled(2 * r),
                height: scaled(2 * r),
              },
            ]}
          >
            <Image source={face} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          </View>
        ))}
        {size >= BADGES_FROM && (
          <>
            <Badge
              icon={badgeIcons.contact}
              label={t("accounts.welcome.friend")}
              style={{ left: scaled(2), top: scaled(66) }}
            />
            <Badge
              icon={badgeIcons.secondDegree}
              label={t("accounts.welcome.friendOfFriend")}
              style={{ right: scaled(-2), top: scaled(32) }}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  room: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 400,
    alignItems: "center",
    justifyContent: "center",
  },
  canvas: { position: "absolute", direction: "ltr" },
  face: {
    position: "absolute",
    overflow: "hidden",
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surface,
  },
  badge: {
    position: "absolute",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
