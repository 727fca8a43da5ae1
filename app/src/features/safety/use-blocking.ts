import { connectionRoutes } from "@orbit/contract/api/connections";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { useAction } from "@/data/use-action";
import { toast } from "@/device/toast";
import { t } from "@/i18n";

const affected = [
  safetyRoutes.blocked,
  safetyRoutes.past,
  orbitRoutes.list,
  connectionRoutes.incoming,
];

interface Blocking {
  run(): Promise<unknown>;
  busy: boolean;
  disabledReason: string | undefined;
}

/** Blocks or unblocks one person, and says so. */
export function useBlocking(
  change: "block" | "unblock",
  personId: string,
  name: string,
  onDone?: () => unknown,
): Blocking {
  const action = useAction(safetyRoutes[change], {
    invalidates: affected,
    onSuccess() {
      toast.done(t(`safety.${change}.done`, { name }));
      onDone?.();
    },
  });
  return { ...action, run: () => action.run({ params: { personId } }) };
}
