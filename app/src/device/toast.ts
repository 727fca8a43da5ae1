import { requireOptionalNativeModule } from "expo";
import { AccessibilityInfo, Alert, Platform } from "react-native";

/** An iOS toast has one short line, and cuts off the rest. */
const IOS_TOAST_CHARACTERS = 34;

function show(title: string, preset: "done" | "error"): void {
  if (Platform.OS === "ios") {
    const inExpoGo = !requireOptionalNativeModule("Burnt");
    if (inExpoGo || title.length > IOS_TOAST_CHARACTERS) {
      Alert.alert(title);
      return;
    }
    AccessibilityInfo.announceForAccessibility(title);
  }
  // Importing burnt throws on iOS where its native module is missing.
  const burnt: typeof import("burnt") = require("burnt");
  burnt.toast({ title, preset, duration: preset === "done" ? 3 : 5 });
}

export const toast = {
  done: (text: string): void => show(text, "done"),
  error: (text: string): void => show(text, "error"),
};
