import type { ComponentRef, Ref } from "react";
import type { View } from "react-native";

/** A phone moves its screen reader to what arrives. The web's twin does that for a browser. */
export function useArrivalFocus(_shown: unknown): Ref<ComponentRef<typeof View>> {
  return null;
}
