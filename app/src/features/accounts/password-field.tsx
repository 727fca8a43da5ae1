import { accountLimits } from "@orbit/contract/api/accounts";
import { type ReactNode, useState } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { t } from "@/i18n";
import { FormField } from "@/ui/form";
import { IconButton } from "@/ui/icon-button";

interface PasswordFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  /** States the rules, and lets a password manager suggest one. */
  isNew?: boolean;
  onSubmitEditing?(): unknown;
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...field
}: PasswordFieldProps<Input, Output>): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <FormField
      {...field}
      hint={isNew ? t("accounts.password.hint", { count: accountLimits.passwordMin }) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      passwordRules={isNew ? `minlength: ${accountLimits.passwordMin};` : undefined}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={shown ? "eyeOff" : "eye"}
          label={t(shown ? "accounts.password.hide" : "accounts.password.show")}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
