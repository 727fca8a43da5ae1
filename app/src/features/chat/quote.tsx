import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "@/ui/text";
import { useColors } from "@/ui/theme";
import { type ColorRole, space } from "@/ui/tokens";

interface QuoteProps {
  title: string;
  text: string;
  color?: ColorRole;
  style?: StyleProp<ViewStyle>;
}

export function Quote({ title, text, color = "textMuted", style }: QuoteProps): ReactNode {
  return (
    <View style={[styles.quote, { borderColor: useColors()[color] }, style]}>
      <Text variant="caption" color={color} strong numberOfLines={1}>
        {title}
      </Text>
      <Text variant="label" color={color} numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { borderStartWidth: 2, paddingStart: space.sm } });
