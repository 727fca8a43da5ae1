import { router } from "expo-router";
import { useEffect } from "react";
import { notifier } from "@/device/notifier";
import { tabs } from "@/features/shell/tabs";
import { leadsTo } from "./leads-to";

function open(path: string): void {
  // A push comes from outside, so it may name a screen and never another site.
  if (!/^\/\w/.test(path)) return;
  // From a screen above the tabs, navigating would stack a second set of them.
  if (router.canDismiss() && tabs.some(({ href }) => leadsTo(path, href))) router.dismissTo(path);
  else router.navigate(path);
}

/** Opens the screen that a tapped notification names. */
export function NotificationTaps(): null {
  useEffect(() => notifier.onOpen(open), []);
  return null;
}
