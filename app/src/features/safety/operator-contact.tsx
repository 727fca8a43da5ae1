import type { ReactNode } from "react";
import { useConfig } from "@/data/use-route";
import { t } from "@/i18n";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";

export function OperatorContact(): ReactNode {
  const operator = useConfig().data?.operator;
  if (!operator) return null;
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted" strong heading={2}>
        {t("safety.legal.operator")}
      </Text>
      <Text selectable>{operator.name}</Text>
      <Text variant="label" color="textMuted" selectable>
        {operator.contact ?? t("safety.legal.noContact")}
      </Text>
    </Column>
  );
}
