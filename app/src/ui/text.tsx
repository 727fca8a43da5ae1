import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  Platform,
  StyleSheet,
} from "react-native";
import { themedStyles } from "./theme";
import { type ColorRole, fonts, largestText, typeScale } from "./tokens";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorRole;
  strong?: boolean;
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = "body",
  color = "text",
  strong,
  centered,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      {...(heading && { role: "heading", "aria-level": heading })}
      maxFontSizeMultiplier={Math.min(
        largestText.multiple,
        largestText.fontSize / typeScale[variant].fontSize,
      )}
      style={[
        styles.text,
        styles[variant],
        inks[color],
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  // Without these bounds, a browser lets a long word push past the edge of its row.
  text: { minWidth: 0, maxWidth: "100%" },
  strong: { fontFamily: fonts.strong },
  centered: { textAlign: "center", ...Platform.select<object>({ web: { textWrap: "balance" } }) },
});

const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])),
);
