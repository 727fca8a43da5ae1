import { appealInput, moderationLimits, moderationRoutes } from "@orbit/contract/api/moderation";
import { type ReactNode, useState } from "react";
import { useAction } from "@/data/use-action";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FormField, showFormError, useZodForm } from "@/ui/form";
import { Sheet } from "@/ui/sheet";

export function AppealButton(): ReactNode {
  const [open, setOpen] = useState(false);
  const form = useZodForm(appealInput, { text: "" });
  const appeal = useAction(moderationRoutes.appeal, {
    invalidates: [moderationRoutes.ownSuspension],
    onSuccess: () => setOpen(false),
    onError: (error) => showFormError(form, error),
  });
  return (
    <>
      <Button
        label={t("safety.suspended.appeal")}
        disabledReason={appeal.disabledReason}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t("safety.suspended.appealTitle")}>
        <FormField
          control={form.control}
          name="text"
          label={t("safety.suspended.appealLabel")}
          hint={t("safety.suspended.appealHint")}
          limit={moderationLimits.appeal}
          multiline
        />
        <Button
          label={t("safety.suspended.sendAppeal")}
          busy={appeal.busy}
          disabledReason={appeal.disabledReason}
          onPress={form.handleSubmit((body) => appeal.run({ body }))}
        />
      </Sheet>
    </>
  );
}
