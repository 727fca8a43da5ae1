import { accountRoutes } from "@orbit/contract/api/accounts";
import type { ReactNode } from "react";
import { invalidate } from "@/data/cached-replies";
import { useAccount } from "@/data/use-session";
import { t } from "@/i18n";
import { rememberOwnNumber } from "./own-number";
import { ProveAddress, type Proved } from "./prove-address";
import { confirmNotMine, isIdleRefusal } from "./recycled-number";

interface VerifyPhoneProps {
  intro?: string;
  onVerified(): unknown;
}

/** Adds a number to the signed-in account, or changes it. */
export function VerifyPhone({ intro, onVerified }: VerifyPhoneProps): ReactNode {
  const { api } = useAccount();

  async function save({ address: phone, code, verifier }: Proved): Promise<void> {
    const body = { phone, code, verifier };
    try {
      await api(accountRoutes.setPhone, { body });
    } catch (error) {
      if (!isIdleRefusal(error) || !(await confirmNotMine())) throw error;
      await api(accountRoutes.setPhone, { body: { ...body, notMine: true } });
    }
    await rememberOwnNumber(phone);
    await invalidate(accountRoutes.me);
    onVerified();
  }

  return <ProveAddress kind="phone" intro={intro ?? t("accounts.verifyPhone")} onCode={save} />;
}
