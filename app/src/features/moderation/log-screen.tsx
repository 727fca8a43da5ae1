import { moderationRoutes } from "@orbit/contract/api/moderation";
import type { ReactNode } from "react";
import { usePages } from "@/data/use-pages";
import { t } from "@/i18n";
import { RefreshButton } from "@/ui/refresh-button";
import { Screen } from "@/ui/screen";
import { ActionRow } from "./action-row";
import { ModerationList } from "./moderation-list";

export function LogScreen(): ReactNode {
  const log = usePages(moderationRoutes.log, {}, { persist: false });
  return (
    <Screen
      title={t("moderation.log.title")}
      back="/moderation"
      scroll={false}
      actions={<RefreshButton refresh={log.refetch} />}
    >
      <ModerationList
        name="log"
        pages={log}
        renderItem={(action) => <ActionRow action={action} />}
      />
    </Screen>
  );
}
