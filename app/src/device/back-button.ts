import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While there is an `onBack`, Android's Back calls it and stays on the screen. */
export function useBackButton(onBack: (() => unknown) | undefined): void {
  const taken = onBack !== undefined && Platform.OS === "android";
  const press = useEffectEvent(() => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!taken) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => press());
    return () => subscription.remove();
  }, [taken]);
}
