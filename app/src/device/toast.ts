import { requireOptionalNativeModule } from "expo";
import { AccessibilityInfo, Alert, Platform, ToastAndroid } from "react-native";

type Preset = "done" | "error";

/** A toast has one short line on iOS and two on Android, and cuts off the rest. */
const MOST_CHARACTERS = Platform.OS === "ios" ? 34 : 70;

function showOnIos(title: string, preset: Preset): void {
  // Expo Go lacks burnt's native module, without which importing it throws.
  if (!requireOptionalNativeModule("Burnt")) {
    Alert.alert("", title);
    return;
  }
  const burnt: typeof import("burnt") = require("burnt");
  burnt.toast({ title, preset, duration: preset === "done" ? 3 : 5 });
  AccessibilityInfo.announceForAccessibility(title);
}

function show(text: string, preset: Preset): void {
  if (text.length > MOST_CHARACTERS) Alert.alert("", text);
  else if (Platform.OS === "ios") showOnIos(text, preset);
  // burnt gives Android milliseconds where it expects this constant, so its toasts are all short.
  else ToastAndroid.show(text, ToastAndroid.LONG);
}

export const toast = {
  done: (text: string): void => show(text, "done"),
  error: (text: string): void => show(text, "error"),
};
