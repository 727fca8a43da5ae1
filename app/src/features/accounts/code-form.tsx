import { accountLimits, newPassword } from "@orbit/contract/api/accounts";
import { asciiDigits } from "@orbit/contract/text";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FormField, useZodForm } from "@/ui/form";
import { Column } from "@/ui/stack";
import { fonts, space, typeScale } from "@/ui/tokens";
import { PasswordField } from "./password-field";
import { useSubmit } from "./use-submit";

const { codeDigits } = accountLimits;

/** A whole pasted message is cut down to its code, whatever other digits it holds. */
function codeIn(text: string): string {
  const whole = text.match(/\d+/g)?.findLast((digits) => digits.length === codeDigits);
  return whole ?? text.replace(/\D/g, "").slice(0, codeDigits);
}

export interface TypedCode {
  code: string;
  /** Empty unless the form asks for one. */
  password: string;
}

interface CodeFormProps {
  withPassword?: boolean;
  onSubmit(typed: TypedCode): Promise<unknown>;
}

export function CodeForm({ withPassword, onSubmit }: CodeFormProps): ReactNode {
  const form = useZodForm(
    z.object({
      code: z.string().length(codeDigits, t("accounts.code.incomplete", { count: codeDigits })),
      password: withPassword ? newPassword : z.string(),
    }),
    { code: "", password: "" },
  );
  const submit = useSubmit(form, { label: t("common.continue"), field: "code", action: onSubmit });

  function type(text: string): void {
    const code = codeIn(asciiDigits(text));
    const changed = code !== form.getValues("code");
    form.setValue("code", code);
    form.clearErrors("code");
    if (!changed || code.length < codeDigits) return;
    if (withPassword) form.setFocus("password");
    else submit.onPress();
  }

  return (
    <>
      <Column gap="lg">
        <FormField
          control={form.control}
          name="code"
          label={t("accounts.code.label")}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onChangeText={type}
          onSubmitEditing={submit.onPress}
          style={styles.code}
        />
        {withPassword && (
          <PasswordField
            control={form.control}
            name="password"
            label={t("accounts.password.new")}
            isNew
            onSubmitEditing={submit.onPress}
          />
        )}
      </Column>
      <Button {...submit} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.strong,
    fontSize: typeScale.title.fontSize,
    letterSpacing: space.md,
    textAlign: "center",
  },
});
