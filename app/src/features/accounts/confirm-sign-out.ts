import { unsentCount } from "@/data/live";
import { auth } from "@/data/session";
import { t } from "@/i18n";
import { confirm } from "@/ui/dialog";

/** Asks first, warning of unsent messages, and resolves to whether the member signed out. */
export async function confirmSignOut(): Promise<boolean> {
  const count = await unsentCount();
  const agreed = await confirm({
    title: t("accounts.signOut.title"),
    message: count > 0 ? t("accounts.signOut.unsent", { count }) : t("accounts.signOut.message"),
    confirmLabel: t("common.signOut"),
    danger: count > 0,
  });
  if (agreed) await auth.signOut();
  return agreed;
}
