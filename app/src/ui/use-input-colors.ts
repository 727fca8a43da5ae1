import { Platform, type TextInputProps } from "react-native";
import { useColors } from "./theme";

export function useInputColors(): TextInputProps {
  const { accent, selection, textMuted } = useColors();
  return {
    placeholderTextColor: textMuted,
    // iOS thins this colour behind selected text, and Android paints it as it is.
    selectionColor: Platform.OS === "android" ? selection : accent,
    cursorColor: accent,
    selectionHandleColor: accent,
  };
}
