import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { t } from "@/i18n";
import { Icon } from "./icon";
import { useReducedMotion } from "./phone-parts";
import { useColors } from "./theme";
import type { ColorRole } from "./tokens";

export function Spinner({ color = "textMuted" }: { color?: ColorRole }): ReactNode {
  const colors = useColors();
  const label = t("common.loading");
  if (!useReducedMotion()) return <ActivityIndicator aria-label={label} color={colors[color]} />;
  return (
    <View accessible role="progressbar" aria-label={label} style={{ alignItems: "center" }}>
      <Icon name="ellipsis" color={color} />
    </View>
  );
}
