import { zodResolver } from "@hookform/resolvers/zod";
import { ApiError } from "@orbit/contract/errors";
import type { ReactNode } from "react";
import {
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  get,
  type UseFormReturn,
  useController,
  useForm,
} from "react-hook-form";
import type { z } from "zod";
import { describeError } from "@/data/describe-error";
import { toast } from "@/device/toast";
import { describeIssue } from "@/i18n/issues";
import { TextField, type TextFieldProps } from "./text-field";

/** A form checked by the same schema as the server checks. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Shows a refusal beside the field that it names, or else beside `field`, or else in a toast. */
export function showFormError<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  error: unknown,
  field?: FieldPath<Input>,
): void {
  const message = describeError(error);
  const named = error instanceof ApiError ? error.field : undefined;
  const known = named && get(form.getValues(), named) !== undefined;
  const name = known ? (named as FieldPath<Input>) : field;
  if (name && error instanceof ApiError) form.setError(name, { message }, { shouldFocus: true });
  else toast.error(message);
}

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ""}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={describeIssue(fieldState.error)}
      {...rest}
    />
  );
}
