import { moderationLimits } from "@orbit/contract/api/moderation";
import { reportInput, reportReason, safetyLimits, safetyRoutes } from "@orbit/contract/api/safety";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { useAction } from "@/data/use-action";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Checkbox, RadioGroup } from "@/ui/choices";
import { FormField, showFormError, useZodForm } from "@/ui/form";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";

interface ReportSheetProps {
  open: boolean;
  onClose(): void;
  personId: string;
  name: string;
  onBlock?(): unknown;
}

/** The form outlives the sheet, so closing it by accident loses nothing. */
export function ReportSheet({ personId, name, onBlock, ...sheet }: ReportSheetProps): ReactNode {
  const form = useZodForm(reportInput, { targetId: personId, note: "" });
  const reason = useController({ control: form.control, name: "reason" });
  const [alsoBlock, setAlsoBlock] = useState(false);
  const report = useAction(safetyRoutes.report, {
    onError: (error) => showFormError(form, error, "note"),
    onSuccess() {
      sheet.onClose();
      form.reset();
      toast.done(t("safety.report.done"));
      // After the report, whose evidence is the profile as it could still be seen.
      if (alsoBlock) onBlock?.();
    },
  });
  return (
    <Sheet {...sheet} title={t("safety.report.title", { name })}>
      <Text variant="label" color="textMuted">
        {t("safety.report.intro", { count: moderationLimits.evidenceMessages })}
      </Text>
      <RadioGroup
        pills
        label={t("safety.report.reason")}
        options={reportReason.options.map((value) => ({
          value,
          label: t(`safety.reasons.${value}`),
        }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={reason.fieldState.error && t("common.issues.choose")}
      />
      <FormField
        control={form.control}
        name="note"
        label={t("safety.report.note")}
        limit={safetyLimits.note}
        multiline
      />
      {onBlock && (
        <Checkbox
          label={t("safety.report.alsoBlock", { name })}
          value={alsoBlock}
          onChange={setAlsoBlock}
        />
      )}
      <Button
        label={t("safety.report.send")}
        busy={report.busy}
        disabledReason={report.disabledReason}
        onPress={form.handleSubmit((body) => report.run({ body }))}
      />
    </Sheet>
  );
}
