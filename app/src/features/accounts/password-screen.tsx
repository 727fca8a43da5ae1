import { accountRoutes } from "@orbit/contract/api/accounts";
import type { ReactNode } from "react";
import { invalidate } from "@/data/cached-replies";
import { useMe } from "@/data/use-route";
import { useAccount } from "@/data/use-session";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { useZodForm } from "@/ui/form";
import { goBack } from "@/ui/navigation";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";
import { PasswordField } from "./password-field";
import { useSubmit } from "./use-submit";

export function PasswordScreen(): ReactNode {
  const { api } = useAccount();
  const hasOne = useMe().data?.hasPassword;
  const form = useZodForm(accountRoutes.setPassword.body, { current: "", password: "" });
  const submit = useSubmit(form, {
    label: t("common.save"),
    field: hasOne ? "current" : "password",
    async action(body): Promise<void> {
      await api(accountRoutes.setPassword, { body });
      toast.done(t("accounts.password.saved"));
      goBack("/settings/account");
      await invalidate(accountRoutes.me, accountRoutes.devices);
    },
  });
  return (
    <Screen
      title={t(hasOne ? "accounts.password.changeTitle" : "accounts.password.setTitle")}
      back="/settings/account"
      footer={<Button {...submit} />}
    >
      <Text color="textMuted">
        {t(hasOne ? "accounts.password.changeIntro" : "accounts.password.setIntro")}
      </Text>
      {hasOne && (
        <PasswordField
          control={form.control}
          name="current"
          label={t("accounts.password.current")}
          onSubmitEditing={() => form.setFocus("password")}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t("accounts.password.new")}
        isNew
        onSubmitEditing={submit.onPress}
      />
    </Screen>
  );
}
