import { usePreventRemove } from "expo-router";
import { useEffect, useState } from "react";
import { t } from "@/i18n";
import { confirm } from "@/ui/dialog";

/** Asks before the screen is left with changes. The function it gives leaves without asking. */
export function useDiscardGuard(changed: boolean): (leave: () => void) => void {
  const [exit, setExit] = useState<{ leave(): void }>();
  usePreventRemove(changed && !exit, async ({ repeat }) => {
    const discard = await confirm({
      title: t("profiles.edit.discardTitle"),
      message: t("profiles.edit.discardMessage"),
      confirmLabel: t("profiles.edit.discard"),
      cancelLabel: t("profiles.edit.keep"),
      danger: true,
    });
    if (discard) setExit({ leave: repeat });
  });
  // Only after the render that lifts the guard.
  useEffect(() => exit?.leave(), [exit]);
  return (leave) => setExit({ leave });
}
