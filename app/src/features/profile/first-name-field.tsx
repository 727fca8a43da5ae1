import { profileLimits } from "@orbit/contract/api/profiles";
import type { ReactNode } from "react";
import { useFormContext } from "react-hook-form";
import { t } from "@/i18n";
import { FormField } from "@/ui/form";

export function FirstNameField(): ReactNode {
  const { control } = useFormContext<{ firstName: string }>();
  return (
    <FormField
      control={control}
      name="firstName"
      label={t("profiles.firstName")}
      limit={profileLimits.firstName}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
