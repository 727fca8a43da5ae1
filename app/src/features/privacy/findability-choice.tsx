import { accountRoutes } from "@orbit/contract/api/accounts";
import { findability, privacyRoutes } from "@orbit/contract/api/privacy";
import type { ReactNode } from "react";
import { useAction } from "@/data/use-action";
import { useMe } from "@/data/use-route";
import { t } from "@/i18n";
import { RadioGroup } from "@/ui/choices";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

/** It shows only what the server has stored, so a choice that failed to save never looks made. */
export function FindabilityChoice(): ReactNode {
  const { data: me } = useMe();
  const update = useAction(privacyRoutes.update, { invalidates: [accountRoutes.me] });
  return (
    <Column gap="xs">
      <RadioGroup
        label={t("privacy.findability.label")}
        options={findability.options.map((value) => ({
          value,
          label: t(`privacy.findability.${value}`),
        }))}
        value={me?.findability}
        disabled={Boolean(update.disabledReason)}
        onChange={(chosen) => update.run({ body: { findability: chosen } })}
      />
      <Text variant="label" color="textMuted">
        {update.disabledReason ?? t("privacy.findability.note")}
      </Text>
    </Column>
  );
}
