import {
  type Invitation,
  invitationLimits,
  invitationRoutes,
} from "@orbit/contract/api/invitations";
import { type ReactNode, useState } from "react";
import { useAction } from "@/data/use-action";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { RadioGroup } from "@/ui/choices";
import { Column } from "@/ui/stack";

const USES = [1, invitationLimits.uses, invitationLimits.maxUses];
const DAYS = [1, invitationLimits.days, invitationLimits.maxDays];

export function InvitationForm({
  onCreated,
}: {
  onCreated(invitation: Invitation): void;
}): ReactNode {
  const [maxUses, setMaxUses] = useState<number>(invitationLimits.uses);
  const [days, setDays] = useState<number>(invitationLimits.days);
  const create = useAction(invitationRoutes.create, {
    invalidates: [invitationRoutes.list],
    onSuccess: onCreated,
  });
  return (
    <Column gap="lg">
      <RadioGroup
        pills
        label={t("invitations.form.who")}
        options={USES.map((count) => ({
          value: count,
          label: t("invitations.form.people", { count }),
        }))}
        value={maxUses}
        onChange={setMaxUses}
      />
      <RadioGroup
        pills
        label={t("invitations.form.howLong")}
        options={DAYS.map((count) => ({
          value: count,
          label: t("invitations.form.days", { count }),
        }))}
        value={days}
        onChange={setDays}
      />
      <Button
        label={t("invitations.form.submit")}
        busy={create.busy}
        disabledReason={create.disabledReason}
        onPress={() => create.run({ body: { maxUses, days } })}
      />
    </Column>
  );
}
