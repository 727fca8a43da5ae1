import { accountRoutes } from "@orbit/contract/api/accounts";
import type { ReactNode } from "react";
import { invalidate } from "@/data/cached-replies";
import { useMe } from "@/data/use-route";
import { useAccount } from "@/data/use-session";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { goBack } from "@/ui/navigation";
import { Screen } from "@/ui/screen";
import { Confirmed } from "./confirmed";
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
      <Confirmed>
        {(withConfirmation) => (
          <VerifyPhone
            withConfirmation={withConfirmation}
            intro={t("accounts.settings.phoneIntro")}
            onVerified={() => finish(t("accounts.settings.phoneSaved"))}
          />
        )}
      </Confirmed>
    </Screen>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const { api } = useAccount();
  const hasOne = useMe().data?.email;

  async function save(
    { address: email, code, verifier }: Proved,
    confirmation: string,
  ): Promise<void> {
    await api(accountRoutes.setEmail, { body: { email, code, verifier, confirmation } });
    await invalidate(accountRoutes.me);
    finish(t("accounts.settings.emailSaved"));
  }

  return (
    <Screen title={t(`accounts.settings.${hasOne ? "changeEmail" : "addEmail"}`)} back={ACCOUNT}>
      <Confirmed>
        {(withConfirmation) => (
          <ProveAddress
            kind="email"
            intro={t("accounts.settings.emailIntro")}
            onCode={(proved) => withConfirmation((confirmation) => save(proved, confirmation))}
          />
        )}
      </Confirmed>
    </Screen>
  );
}
