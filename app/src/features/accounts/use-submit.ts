import { useRef, useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { isTransient } from "@/data/api";
import { t } from "@/i18n";
import type { ButtonProps } from "@/ui/button";
import { showFormError } from "@/ui/form";

interface Submission<Input extends FieldValues, Output> {
  label: string;
  /** Where a refusal that names no field is shown. */
  field: FieldPath<Input>;
  action(values: Output): Promise<unknown>;
}

/** The props of a form's main button. When the server or a sender fails, it toasts and offers a retry. */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  { label, field, action }: Submission<Input, Output>,
): ButtonProps {
  const [failed, setFailed] = useState(false);
  const running = useRef(false);

  async function submit(values: Output): Promise<void> {
    if (running.current) return;
    running.current = true;
    try {
      await action(values);
      setFailed(false);
    } catch (error) {
      setFailed(isTransient(error));
      showFormError(form, error, isTransient(error) ? undefined : field);
    } finally {
      running.current = false;
    }
  }

  return {
    label: failed ? t("common.retry") : label,
    busy: form.formState.isSubmitting,
    onPress: () => form.handleSubmit(submit)(),
  };
}
