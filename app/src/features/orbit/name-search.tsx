import { orbitLimits } from "@orbit/contract/api/orbit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { TextField, type TextFieldProps } from "@/ui/text-field";
import { layout, space } from "@/ui/tokens";

export function NameSearch(props: Omit<TextFieldProps, "label">): ReactNode {
  return (
    <View style={{ paddingHorizontal: layout.gutter, paddingBottom: space.sm }}>
      <TextField
        hideLabel
        icon="search"
        label={t("orbit.search.label")}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={orbitLimits.search}
        {...props}
      />
    </View>
  );
}
