import type { ReactNode } from "react";
import { t } from "@/i18n";
import { ListRow, ListSection } from "@/ui/list";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";
import { ExportButton } from "./export-button";

export function DataScreen(): ReactNode {
  return (
    <Screen title={t("privacy.export.title")} back="/settings">
      <Text color="textMuted">{t("privacy.export.message")}</Text>
      <ListSection note={t("privacy.export.note")}>
        <ListRow icon="image" title={t("privacy.export.profile")} />
        <ListRow icon="usersRound" title={t("privacy.export.ties")} />
        <ListRow icon="messageCircle" title={t("privacy.export.messages")} />
        <ListRow icon="shield" title={t("privacy.export.settings")} />
      </ListSection>
      <ExportButton variant="primary" />
    </Screen>
  );
}
