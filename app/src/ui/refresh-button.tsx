import { type ReactNode, useState } from "react";
import { useOfflineReason } from "@/data/use-online";
import { t } from "@/i18n";
import { IconButton } from "./icon-button";

/** What pulling does, as a button, for a list that can change without the app being told. */
export function RefreshButton({ refresh }: { refresh(): Promise<unknown> }): ReactNode {
  const [busy, setBusy] = useState(false);
  return (
    <IconButton
      icon="refreshCw"
      label={t("common.refresh")}
      busy={busy}
      disabledReason={useOfflineReason()}
      onPress={() => {
        setBusy(true);
        void refresh().finally(() => setBusy(false));
      }}
    />
  );
}
