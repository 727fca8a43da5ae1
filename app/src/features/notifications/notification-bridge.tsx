import { defaultChoices, notificationRoutes } from "@orbit/contract/api/notifications";
import type { MemberEvent } from "@orbit/contract/events";
import { focusManager } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { connections, onMemberEvent } from "@/data/live";
import { useRoute } from "@/data/use-route";
import { notifier } from "@/device/notifier";
import { watchForeground } from "@/device/presence";
import { useUnreadWarnings } from "@/features/safety/notices";
import { leadsTo } from "./leads-to";
import { askOnFirstArrival } from "./use-permission";
import { usePush } from "./use-push";
import { notificationsFor, withdrawnBy } from "./wording";

/** Events that arrive this close together, as they do in catching up, are weighed as one burst. */
const BURST_MS = 400;

/** Nothing depends on a notification, so one that the system refuses is let go. */
function ignore(): void {}

/** Turns events into notifications. */
export function NotificationBridge(): null {
  const choices = useRoute(notificationRoutes.choices).data ?? defaultChoices;
  const routePath = usePathname();
  // A warning opens over whichever screen is showing, and so needs no announcement besides.
  const pathname = useUnreadWarnings().length > 0 ? "/settings/notices" : routePath;
  const pushed = usePush();

  const announce = useEffectEvent((events: MemberEvent[]) => {
    const isInView = (path: string): boolean => focusManager.isFocused() && leadsTo(path, pathname);
    for (const one of notificationsFor(events, choices, isInView)) notifier.show(one).catch(ignore);
  });

  // What was missed has been pushed already.
  const caughtUp = useEffectEvent((missed: MemberEvent[]) => pushed && missed.splice(0));

  useEffect(() => {
    const burst: MemberEvent[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = onMemberEvent((event) => {
      const withdrawn = withdrawnBy(event);
      if (withdrawn) notifier.dismiss((path) => path === withdrawn).catch(ignore);
      if (burst.push(event) === 1) timer = setTimeout(() => announce(burst.splice(0)), BURST_MS);
    });
    const stopCatchUps = connections.subscribe(() => caughtUp(burst));
    return () => {
      stop();
      stopCatchUps();
      clearTimeout(timer);
    };
  }, []);

  useEffect(() => {
    const dismissSeen = (): unknown =>
      notifier.dismiss((path) => leadsTo(path, pathname)).catch(ignore);
    dismissSeen();
    return watchForeground((inFront) => inFront && dismissSeen());
  }, [pathname]);

  useEffect(() => void askOnFirstArrival().catch(ignore), []);

  return null;
}
