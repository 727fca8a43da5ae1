import { accountRoutes } from "@orbit/contract/api/accounts";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useAction } from "@/data/use-action";
import { useMe } from "@/data/use-route";
import { t } from "@/i18n";
import { SwitchRow } from "@/ui/choices";
import { Loaded } from "@/ui/error-state";
import { Divider, ListRow, ListSection } from "@/ui/list";
import { Screen } from "@/ui/screen";
import { FindabilityChoice } from "./findability-choice";

export function PrivacyScreen(): ReactNode {
  const me = useMe();
  const update = useAction(privacyRoutes.update, { invalidates: [accountRoutes.me] });
  return (
    <Screen title={t("privacy.title")} back="/settings">
      <Loaded query={me}>
        {({ paused }) => (
          <>
            <FindabilityChoice />
            <Divider />
            <ListSection>
              <ListRow
                icon="eyeOff"
                title={t("privacy.hidden.title")}
                subtitle={t("privacy.hide.summary")}
                onPress={() => router.push("/settings/hidden")}
              />
              <SwitchRow
                icon="circlePause"
                label={t("privacy.pause.label")}
                hint={t("privacy.pause.hint")}
                value={paused}
                disabledReason={update.disabledReason}
                onChange={(wanted) => update.run({ body: { paused: wanted } })}
              />
            </ListSection>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
