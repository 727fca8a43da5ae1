import { connectionRoutes } from "@orbit/contract/api/connections";
import type { Person } from "@orbit/contract/api/profiles";
import { router } from "expo-router";
import { toast } from "@/device/toast";
import { useTieAction } from "@/features/connections/use-tie-action";
import { t } from "@/i18n";
import { confirm } from "@/ui/dialog";
import type { MenuItem } from "@/ui/menu";

/** What a profile's menu adds for a connection. */
export function useConnectionItems(person: Person, onGone: () => void): MenuItem[] {
  const { personId, firstName: name, standing } = person;
  const params = { personId };
  const setQuiet = useTieAction(connectionRoutes.setQuiet);
  const disconnect = useTieAction(connectionRoutes.disconnect, () => {
    toast.done(t("connections.disconnect.done", { name }));
    onGone();
  });
  if (standing.state !== "connected") return [];
  const { quiet } = standing;
  const { disabledReason } = disconnect;

  async function confirmDisconnect(): Promise<void> {
    const sure = await confirm({
      title: t("connections.disconnect.title", { name }),
      message: t("connections.disconnect.message"),
      confirmLabel: t("connections.disconnect.action"),
      danger: true,
    });
    if (sure) await disconnect.run({ params });
  }

  const introduce: MenuItem = {
    icon: "handshake",
    label: t("introductions.make.open"),
    disabledReason,
    onPress: () => router.push(`/introduce/${personId}`),
  };
  return [
    ...(quiet ? [] : [introduce]),
    {
      icon: "messageCircle",
      label: t(quiet ? "connections.quiet.undo" : "connections.quiet.make"),
      hint: t(quiet ? "connections.quiet.undoHint" : "connections.quiet.hint"),
      disabledReason,
      onPress: () => setQuiet.run({ params, body: { quiet: !quiet } }),
    },
    {
      icon: "userRoundMinus",
      label: t("connections.disconnect.action"),
      disabledReason,
      onPress: confirmDisconnect,
    },
  ];
}
