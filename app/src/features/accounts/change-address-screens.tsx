import { accountRoutes } from "@orbit/contract/api/accounts";
import type { ReactNode } from "react";
import { invalidate } from "@/data/cached-replies";
import { useMe } from "@/data/use-route";
import { useAccount } from "@/data/use-session";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { goBack } from "@/ui/navigation";
import { Screen } from "@/ui/screen";
import { ProveAddress, type Proved } from "./prove-address";
import { VerifyPhone } from "./verify-phone";

const ACCOUNT = "/settings/account";

function finish(message: string): void {
  toast.done(message);
  goBack(ACCOUNT);
}

export function ChangePhoneScreen(): ReactNode {
  const hasOne = useMe().data?.phoneCountry;
  return (
    <Screen title={t(`accounts.settings.${hasOne ? "changePhone" : "addPhone"}`)} back={ACCOUNT}>
      <VerifyPhone
        intro={t("accounts.settings.phoneIntro")}
        onVerified={() => finish(t("accounts.settings.phoneSaved"))}
      />
    </Screen>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const { api } = useAccount();
  const hasOne = useMe().data?.email;

  async function save({ address: email, code, verifier }: Proved): Promise<void> {
    await api(accountRoutes.setEmail, { body: { email, code, verifier } });
    await invalidate(accountRoutes.me);
    finish(t("accounts.settings.emailSaved"));
  }

  return (
    <Screen title={t(`accounts.settings.${hasOne ? "changeEmail" : "addEmail"}`)} back={ACCOUNT}>
      <ProveAddress kind="email" intro={t("accounts.settings.emailIntro")} onCode={save} />
    </Screen>
  );
}
