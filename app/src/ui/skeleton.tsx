import type { ReactNode } from "react";
import { type DimensionValue, type StyleProp, View, type ViewStyle } from "react-native";
import { t } from "@/i18n";
import { Column, Row } from "./stack";
import { useColors } from "./theme";
import { radius, space } from "./tokens";

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  shape?: keyof typeof radius;
  style?: StyleProp<ViewStyle>;
}

/** One grey block: a line of text, unless it is given another size. */
export function Skeleton({ width, height = 14, shape = "pill", style }: SkeletonProps): ReactNode {
  const { surface } = useColors();
  return (
    <View
      style={[{ width, height, borderRadius: radius[shape], backgroundColor: surface }, style]}
    />
  );
}

/** Holds a screen's skeleton blocks, and tells screen readers that it is loading. */
export function Loading({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={style}>
      {children}
    </View>
  );
}

export function SkeletonRows({
  count = 6,
  avatar = true,
}: {
  count?: number;
  avatar?: boolean;
}): ReactNode {
  return Array.from({ length: count }, (_, row) => row).map((row) => (
    <Row key={row} gap="md" style={{ paddingVertical: space.md }}>
      {avatar && <Skeleton width={48} height={48} />}
      <Column gap="sm" style={{ flex: 1 }}>
        <Skeleton width={row % 2 ? "30%" : "42%"} />
        <Skeleton width={row % 3 ? "76%" : "60%"} />
      </Column>
    </Row>
  ));
}
