import { ApiError } from "@orbit/contract/errors";
import { t } from "@/i18n";
import { confirm } from "@/ui/dialog";

/** The code was right, but the number's account has been idle for long enough to have changed hands. */
export function isIdleRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && ["numberIdle", "birthDateLimit"].includes(error.code);
}

export function confirmNotMine(): Promise<boolean> {
  return confirm({
    title: t("accounts.idle.confirmTitle"),
    message: t("accounts.idle.confirmMessage"),
    confirmLabel: t("accounts.idle.confirm"),
    danger: true,
  });
}
