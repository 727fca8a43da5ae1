import { type ReactNode, useState } from "react";
import { ProveAddress, type Proved } from "@/features/accounts/prove-address";
import { isIdleRefusal } from "@/features/accounts/recycled-number";
import { t } from "@/i18n";
import { IdleAccount, type IdleNumber } from "./idle-account";
import { signIn } from "./sign-in";
import { SignInPage } from "./sign-in-page";

export function PhoneScreen(): ReactNode {
  const [idle, setIdle] = useState<IdleNumber>();

  async function enter({ address: phone, code, verifier }: Proved): Promise<void> {
    try {
      await signIn({ phone, code, verifier });
    } catch (error) {
      if (!isIdleRefusal(error)) throw error;
      setIdle({ phone, code, verifier });
    }
  }

  return (
    <SignInPage onBack={idle && (() => setIdle(undefined))}>
      {idle ? (
        <IdleAccount proof={idle} />
      ) : (
        <ProveAddress
          kind="phone"
          title={t("accounts.phone.title")}
          intro={t("accounts.phone.intro")}
          onCode={enter}
        />
      )}
    </SignInPage>
  );
}
