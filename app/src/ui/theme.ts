import { useSyncExternalStore } from "react";
import {
  Appearance,
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from "react-native";
import { type Colors, palettes } from "./tokens";

function watchScheme(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

/** The web's `useColorScheme` subscribes afresh on each render, and so can miss a change. */
export function useScheme(): "light" | "dark" {
  return useSyncExternalStore(watchScheme, Appearance.getColorScheme) === "dark" ? "dark" : "light";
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
