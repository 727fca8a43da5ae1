import { type DetailField as Field, profileLimits } from "@orbit/contract/api/profiles";
import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { t } from "@/i18n";
import { FormField } from "@/ui/form";
import { Column } from "@/ui/stack";
import type { TextFieldProps } from "@/ui/text-field";
import { AudienceField } from "./audience-field";
import type { DetailsValues, TagField } from "./details-form";

interface DetailFieldProps extends Partial<TextFieldProps> {
  name: Exclude<Field, TagField>;
}

/** One optional field of the surrounding form, with its audience. */
export function DetailField({ name, ...input }: DetailFieldProps): ReactNode {
  const { control } = useFormContext<DetailsValues>();
  return (
    <Column gap="sm">
      <FormField
        control={control}
        name={name}
        label={t(`profiles.fields.${name}`)}
        limit={profileLimits.detail}
        {...input}
      />
      <AudienceField field={name} />
    </Column>
  );
}
