import { connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes } from "@orbit/contract/api/introductions";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { profileRoutes } from "@orbit/contract/api/profiles";
import type { Reply, Route } from "@orbit/contract/route";
import { invalidate } from "@/data/cached-replies";
import { type Action, useAction } from "@/data/use-action";
import { haptic } from "@/device/haptics";
import { toast } from "@/device/toast";
import { t } from "@/i18n";

const SHOWING_TIES = [
  profileRoutes.person,
  connectionRoutes.incoming,
  connectionRoutes.sent,
  introductionRoutes.offered,
  introductionRoutes.made,
  introductionRoutes.asks,
  introductionRoutes.sentAsks,
];

/** An action that changes where the member stands with someone, and so what several screens show. */
export function useTieAction<R extends Route>(
  route: R,
  onSuccess?: (reply: Reply<R>) => void,
): Action<R> {
  return useAction(route, {
    invalidates: SHOWING_TIES,
    onSuccess(reply) {
      // A long grid is many pages, which the button need not wait for.
      void invalidate(orbitRoutes.list);
      onSuccess?.(reply);
    },
  });
}

export function announceConnection(name: string): void {
  haptic();
  toast.done(t("connections.nowConnected", { name }));
}
