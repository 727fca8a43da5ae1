import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { direction } from "@/i18n";
import { icons } from "./icons";
import { useColors } from "./theme";
import type { ColorRole } from "./tokens";

export type IconName = keyof typeof icons;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

const POINTS_SIDEWAYS = /Left$|Right$|^send$|^logOut$/;

/** Decoration: the text or the control beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  const Glyph = icons[name];
  const colors = useColors();
  const mirrored = direction === "rtl" && POINTS_SIDEWAYS.test(name);
  return (
    <View aria-hidden style={mirrored && { transform: [{ scaleX: -1 }] }}>
      <Glyph size={size} color={colors[color]} strokeWidth={2} />
    </View>
  );
});
