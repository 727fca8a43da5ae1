import { emailAddress } from "@orbit/contract/contact-hash";
import { type ReactNode, useState } from "react";
import { z } from "zod";
import { useConfig } from "@/data/use-route";
import { emailInput } from "@/features/accounts/fields";
import { PasswordField } from "@/features/accounts/password-field";
import { ProveAddress } from "@/features/accounts/prove-address";
import { Step } from "@/features/accounts/step";
import { useSubmit } from "@/features/accounts/use-submit";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { FormField, useZodForm } from "@/ui/form";
import { Column } from "@/ui/stack";
import { signIn } from "./sign-in";
import { SignInPage } from "./sign-in-page";

const schema = z.object({ email: emailAddress, password: z.string().min(1) });

export function EmailScreen(): ReactNode {
  const canSendCodes = useConfig().data?.channels.email !== "off";
  const [purpose, setPurpose] = useState<"create" | "reset">();
  const form = useZodForm(schema, { email: "", password: "" });
  const submit = useSubmit(form, {
    label: t("accounts.email.signIn"),
    field: "password",
    action: signIn,
  });

  if (purpose) {
    return (
      <SignInPage onBack={() => setPurpose(undefined)}>
        <ProveAddress
          kind="email"
          title={t(`accounts.email.${purpose}Title`)}
          intro={t(`accounts.email.${purpose}Intro`)}
          initial={form.getValues("email")}
          withPassword
          onCode={({ address, ...proof }) => signIn({ email: address, ...proof })}
        />
      </SignInPage>
    );
  }
  return (
    <SignInPage>
      <Step title={t("accounts.email.signInTitle")}>
        <Column gap="lg">
          <FormField
            control={form.control}
            name="email"
            label={t("accounts.email.label")}
            {...emailInput}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus("password")}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t("accounts.password.label")}
            onSubmitEditing={submit.onPress}
          />
        </Column>
        <Column gap="sm">
          <Button {...submit} />
          {canSendCodes && (
            <>
              <Button
                variant="secondary"
                label={t("accounts.email.create")}
                onPress={() => setPurpose("create")}
              />
              <Button
                small
                variant="link"
                label={t("accounts.email.forgot")}
                onPress={() => setPurpose("reset")}
              />
            </>
          )}
        </Column>
      </Step>
    </SignInPage>
  );
}
