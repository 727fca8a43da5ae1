import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { t } from "@/i18n";
import { useColors } from "./theme";
import type { ColorRole } from "./tokens";

export function Spinner({ color = "textMuted" }: { color?: ColorRole }): ReactNode {
  return <ActivityIndicator aria-label={t("common.loading")} color={useColors()[color]} />;
}
