// These libraries would be a third of the web build, so browsers get the plain twin of this file.
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

export { BottomSheetTextInput as SheetTextInput } from "@gorhom/bottom-sheet";
export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";
export { KeyboardProvider } from "react-native-keyboard-controller";
export { useReducedMotion } from "react-native-reanimated";

export function AboveKeyboard(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
