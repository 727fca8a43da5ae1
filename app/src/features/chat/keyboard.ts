import { Platform } from "react-native";

const touchScreen = Platform.OS === "web" ? matchMedia("(pointer: coarse)") : undefined;

/** A browser on a desktop, where there is a real keyboard too. */
export function hasMouse(): boolean {
  return touchScreen?.matches === false;
}

/** Enter sends on a desktop, unless it comes with Shift or ends an input method's composition. */
export function isSendKey({ key, shiftKey, isComposing }: Partial<KeyboardEvent>): boolean {
  return hasMouse() && key === "Enter" && !shiftKey && !isComposing;
}
