import { connectionLimits, note } from "@orbit/contract/api/connections";
import type { ReactNode } from "react";
import { z } from "zod";
import type { Action } from "@/data/use-action";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { confirm } from "@/ui/dialog";
import { FormField, useZodForm } from "@/ui/form";
import { Sheet } from "@/ui/sheet";

const noteForm = z.object({ note });

interface NoteSheetProps {
  title: string;
  placeholder: string;
  hint?: string;
  sendLabel: string;
  action: Pick<Action<never>, "busy" | "disabledReason">;
  /** Resolves to undefined when it failed, which keeps the sheet and the note. */
  onSend(note: string | null | undefined): Promise<unknown>;
  onClose(): void;
  /** Above the note. */
  children?: ReactNode;
}

/** Open while it is mounted. It asks before it throws a note away. */
export function NoteSheet(props: NoteSheetProps): ReactNode {
  const { title, placeholder, hint, sendLabel, action, onSend, onClose, children } = props;
  const form = useZodForm(noteForm, { note: "" });
  const written = Boolean(form.watch("note")?.trim());

  async function close(): Promise<void> {
    const question = {
      title: t("connections.note.discardTitle"),
      message: t("connections.note.discardMessage"),
      confirmLabel: t("connections.note.discard"),
      cancelLabel: t("connections.note.keep"),
      danger: true,
    };
    if (!written || (await confirm(question))) onClose();
  }
  const send = form.handleSubmit(async (values) => {
    if (await onSend(values.note)) onClose();
  });

  return (
    <Sheet open title={title} guarded={written} onClose={close}>
      {children}
      <FormField
        control={form.control}
        name="note"
        multiline
        label={t("connections.note.optional")}
        placeholder={placeholder}
        hint={hint}
        limit={connectionLimits.note}
      />
      <Button
        label={sendLabel}
        busy={action.busy}
        disabledReason={action.disabledReason}
        onPress={send}
      />
    </Sheet>
  );
}
