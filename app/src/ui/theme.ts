import {
  Appearance,
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from "react-native";
import { create } from "zustand";
import { type Colors, palettes } from "./tokens";

// One reader for the whole app: in Chromium, reading the scheme in a render can swallow its change event.
const useAppearance = create(() => ({ dark: Appearance.getColorScheme() === "dark" }));
Appearance.addChangeListener(({ colorScheme }) =>
  useAppearance.setState({ dark: colorScheme === "dark" }),
);

export function useScheme(): "light" | "dark" {
  return useAppearance().dark ? "dark" : "light";
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** Makes a hook that returns these styles in the current colour scheme. */
export function themedStyles<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(define: (colors: Colors) => Styles): () => Styles {
  const sheets: { light?: Styles; dark?: Styles } = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create(define(palettes[scheme])) as Styles;
    return sheets[scheme];
  };
}
