import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  type ViewStyle,
} from "react-native";
import { type Colors, palettes } from "./tokens";

export function useScheme(): "light" | "dark" {
  return useColorScheme() === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Makes a hook that returns these styles in the current colour scheme. */
export function themedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(define: (colors: Colors) => Styles): () => Styles {
  const sheets = {
    light: StyleSheet.create(define(palettes.light)) as Styles,
    dark: StyleSheet.create(define(palettes.dark)) as Styles,
  };
  return function useStyles(): Styles {
    return sheets[useScheme()];
  };
}
