export { Fragment as KeyboardProvider } from "react";
export {
  TextInput as SheetTextInput,
  View as AboveKeyboard,
  View as GestureRoot,
} from "react-native";

const reducedMotion = matchMedia("(prefers-reduced-motion: reduce)");

export function useReducedMotion(): boolean {
  return reducedMotion.matches;
}
