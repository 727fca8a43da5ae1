import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { markShape } from "./mark-shape";
import { useColors } from "./theme";

/** The logo. */
export function Mark({ size = 48 }: { size?: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        {markShape.rings.map((r) => (
          <Circle key={r} r={r} fill="none" stroke={colors.text} strokeWidth={markShape.stroke} />
        ))}
        {markShape.riders.map((dot) => (
          <Circle
            key={dot.cx}
            {...dot}
            fill={colors.text}
            stroke={colors.background}
            strokeWidth={markShape.stroke}
          />
        ))}
        <Circle r={markShape.centre} fill={colors.accent} />
      </Svg>
    </View>
  );
}
