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
import { Confirmed, type WithConfirmation } from "./confirmed";
import { PasswordField } from "./password-field";
import { Step } from "./step";
import { useSubmit } from "./use-submit";

function NewPasswordForm({ withConfirmation }: { withConfirmation: WithConfirmation }): ReactNode {
  const { api } = useAccount();
  const form = useZodForm(accountRoutes.setPassword.body, { password: "" });
  const submit = useSubmit(form, {
    label: t("common.save"),
    field: "password",
    action: ({ password }) =>
      withConfirmation(async (confirmation) => {
        await api(accountRoutes.setPassword, { body: { password, confirmation } });
        toast.done(t("accounts.password.saved"));
        goBack("/settings/account");
        await invalidate(accountRoutes.me, accountRoutes.devices);
      }),
  });
  return (
    <Step intro={t("accounts.password.intro")}>
      <PasswordField
        control={form.control}
        name="password"
        label={t("accounts.password.new")}
        isNew
        onSubmitEditing={submit.onPress}
      />
      <Button {...submit} />
    </Step>
  );
}

export function PasswordScreen(): ReactNode {
  const hasOne = useMe().data?.hasPassword;
  return (
    <Screen
      title={t(hasOne ? "accounts.password.changeTitle" : "accounts.password.setTitle")}
      back="/settings/account"
    >
      <Confirmed>
        {(withConfirmation) => <NewPasswordForm withConfirmation={withConfirmation} />}
      </Confirmed>
    </Screen>
  );
}
