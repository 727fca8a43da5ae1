import { connectionRoutes } from "@orbit/contract/api/connections";
import type { Action } from "@/data/use-action";
import { haptic } from "@/device/haptics";
import { announceConnection, useTieAction } from "@/features/connections/use-tie-action";

export function useRequest(name: string): Action<typeof connectionRoutes.request> {
  return useTieAction(connectionRoutes.request, ({ state }) => {
    // They had asked first, so this request answered theirs.
    if (state === "accepted") announceConnection(name);
    else haptic();
  });
}
