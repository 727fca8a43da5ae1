import { moderationRoutes } from "@orbit/contract/api/moderation";
import type { Route } from "@orbit/contract/route";
import { type Action, useAction } from "@/data/use-action";
import { toast } from "@/device/toast";

const { reports, report, appeals, suspensions, log } = moderationRoutes;

/** A moderator's action. Afterwards it says `done`, and every moderation list is read again. */
export function useDecision<R extends Route>(
  route: R,
  done: string,
  onDone?: () => unknown,
): Action<R> {
  return useAction(route, {
    invalidates: [reports, report, appeals, suspensions, log],
    onSuccess() {
      toast.done(done);
      onDone?.();
    },
  });
}
