import { chatRoutes } from "@orbit/contract/api/chat";
import type { ReactNode } from "react";
import { updateReply } from "@/data/cached-replies";
import { useAction } from "@/data/use-action";
import { useRoute } from "@/data/use-route";
import { t } from "@/i18n";
import { SwitchRow } from "@/ui/choices";
import { Loaded } from "@/ui/error-state";
import { ListSection } from "@/ui/list";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";

export function ChatSettingsScreen(): ReactNode {
  const settings = useRoute(chatRoutes.settings);
  const save = useAction(chatRoutes.saveSettings, {
    onSuccess: (saved) => updateReply(chatRoutes.settings, () => saved),
  });
  return (
    <Screen title={t("chat.settings.title")} back="/settings">
      <Loaded query={settings} skeleton={<SkeletonRows count={2} avatar={false} />}>
        {(chosen) => (
          <ListSection note={t("chat.settings.intro")}>
            {(["typing", "receipts"] as const).map((name) => (
              <SwitchRow
                key={name}
                label={t(`chat.settings.${name}`)}
                hint={t(`chat.settings.${name}Hint`)}
                value={chosen[name]}
                disabledReason={save.disabledReason}
                onChange={(on) => save.run({ body: { [name]: on } })}
              />
            ))}
          </ListSection>
        )}
      </Loaded>
    </Screen>
  );
}
