import { router } from "expo-router";
import { useEffect } from "react";
import { notifier } from "@/device/notifier";

/** Opens the screen that a tapped notification names. */
export function NotificationTaps(): null {
  useEffect(
    () =>
      notifier.onOpen((path) => {
        // A push comes from outside, so it may name a screen and never another site.
        if (/^\/\w/.test(path)) router.navigate(path);
      }),
    [],
  );
  return null;
}
