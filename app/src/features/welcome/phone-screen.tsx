import type { ReactNode } from "react";
import { ProveAddress } from "@/features/accounts/prove-address";
import { t } from "@/i18n";
import { signIn } from "./sign-in";
import { SignInPage } from "./sign-in-page";

export function PhoneScreen(): ReactNode {
  return (
    <SignInPage>
      <ProveAddress
        kind="phone"
        title={t("accounts.phone.title")}
        intro={t("accounts.phone.intro")}
        onCode={({ address: phone, code, verifier }) => signIn({ phone, code, verifier })}
      />
    </SignInPage>
  );
}
