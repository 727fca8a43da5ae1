import { moderationLimits, optionalMessage, requiredMessage } from "@orbit/contract/api/moderation";
import type { ReactNode } from "react";
import type { z } from "zod";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FormField, useZodForm } from "@/ui/form";
import { Sheet, type SheetProps } from "@/ui/sheet";

export type SheetState = Pick<SheetProps, "open" | "onClose">;

interface DecisionSheetProps extends SheetState {
  title: string;
  submitLabel: string;
  needsMessage?: boolean;
  danger?: boolean;
  action: { busy: boolean; disabledReason: string | undefined };
  onSubmit(message: string): unknown;
  /** Choices above the message. */
  children?: ReactNode;
}

type Message = z.infer<typeof optionalMessage>;

/** Confirms a decision, with a message for the member. What is typed outlasts closing the sheet. */
export function DecisionSheet(props: DecisionSheetProps): ReactNode {
  const { submitLabel, needsMessage, danger, action, onSubmit, children, ...sheet } = props;
  const schema: z.ZodType<Message, Message> = needsMessage ? requiredMessage : optionalMessage;
  const form = useZodForm(schema, { message: "" });
  return (
    <Sheet {...sheet}>
      {children}
      <FormField
        control={form.control}
        name="message"
        label={t(needsMessage ? "moderation.message" : "moderation.optionalMessage")}
        hint={t("moderation.messageHint")}
        limit={moderationLimits.message}
        multiline
      />
      <Button
        label={submitLabel}
        variant={danger ? "danger" : "primary"}
        busy={action.busy}
        disabledReason={action.disabledReason}
        onPress={form.handleSubmit(({ message }) => onSubmit(message ?? ""))}
      />
    </Sheet>
  );
}
