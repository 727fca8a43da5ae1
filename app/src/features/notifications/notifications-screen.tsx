import { choiceNames, notificationRoutes } from "@orbit/contract/api/notifications";
import type { ReactNode } from "react";
import { updateReply } from "@/data/cached-replies";
import { useAction } from "@/data/use-action";
import { useMe, useRoute } from "@/data/use-route";
import { t } from "@/i18n";
import { SwitchRow } from "@/ui/choices";
import { Loaded } from "@/ui/error-state";
import { ListSection } from "@/ui/list";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";
import { PermissionNotice } from "./permission-notice";

export function NotificationsScreen(): ReactNode {
  const moderates = useMe().data?.role === "moderator";
  const names = choiceNames.filter((name) => moderates || name !== "reports");
  const choices = useRoute(notificationRoutes.choices);
  const choose = useAction(notificationRoutes.choose, {
    onSuccess: (saved) => updateReply(notificationRoutes.choices, () => saved),
  });
  return (
    <Screen title={t("notifications.title")} back="/settings">
      <PermissionNotice />
      <Loaded query={choices} skeleton={<SkeletonRows count={names.length} avatar={false} />}>
        {(chosen) => (
          <ListSection title={t("notifications.section")} note={t("notifications.note")}>
            {names.map((name) => (
              <SwitchRow
                key={name}
                label={t(`notifications.choices.${name}`)}
                hint={t(`notifications.choices.${name}Hint`)}
                value={chosen[name]}
                disabledReason={choose.disabledReason}
                onChange={(on) => choose.run({ body: { [name]: on } })}
              />
            ))}
          </ListSection>
        )}
      </Loaded>
    </Screen>
  );
}
