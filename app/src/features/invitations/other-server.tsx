import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { session } from "@/data/session";
import { useSession } from "@/data/use-session";
import { toast } from "@/device/toast";
import { confirmSignOut } from "@/features/accounts/confirm-sign-out";
import { hostOf, isOrbitServer } from "@/features/accounts/servers";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

/** Nothing is sent to the server that a link names until the person agrees. */
export function OtherServer({ serverUrl }: { serverUrl: string }): ReactNode {
  const current = useSession();
  const [busy, setBusy] = useState(false);
  const host = hostOf(serverUrl);

  async function change(): Promise<void> {
    setBusy(true);
    const answers = await isOrbitServer(serverUrl);
    setBusy(false);
    if (!answers) return toast.error(t("accounts.server.notFound", { host }));
    if (!current.account || (await confirmSignOut())) await session.setServerUrl(serverUrl);
  }

  return (
    <EmptyState
      icon="server"
      title={t("invitations.otherServer.title", { host })}
      message={t("invitations.otherServer.message")}
    >
      <Button
        label={t("invitations.otherServer.switch")}
        busy={busy}
        onPress={() => void change()}
      />
      <Button
        variant="ghost"
        label={t("invitations.otherServer.stay", { host: hostOf(current.serverUrl) })}
        onPress={() => router.dismissTo("/")}
      />
    </EmptyState>
  );
}
