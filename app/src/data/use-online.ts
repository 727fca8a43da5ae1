import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { t } from "@/i18n";

const subscribe = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}

/** A control's `disabledReason` while there is no network. */
export function useOfflineReason(): string | undefined {
  return useOnline() ? undefined : t("common.needsNetwork");
}
