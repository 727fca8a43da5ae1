import { connectionRoutes } from "@orbit/contract/api/connections";
import { t } from "@/i18n";
import type { ButtonProps } from "@/ui/button";
import { confirm } from "@/ui/dialog";
import { useTieAction } from "./use-tie-action";

/** What a button needs to cancel a request, once the member has confirmed. */
export function useCancelRequest(
  id: string,
  name: string,
): Pick<ButtonProps, "onPress" | "busy" | "disabledReason"> {
  const { run, busy, disabledReason } = useTieAction(connectionRoutes.cancel);
  async function onPress(): Promise<void> {
    const sure = await confirm({
      title: t("connections.cancel.title", { name }),
      message: t("connections.cancel.message"),
      confirmLabel: t("connections.cancel.confirm"),
      cancelLabel: t("connections.cancel.keep"),
    });
    if (sure) await run({ params: { id } });
  }
  return { onPress, busy, disabledReason };
}
