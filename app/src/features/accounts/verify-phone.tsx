import { accountRoutes } from "@orbit/contract/api/accounts";
import type { ReactNode } from "react";
import { invalidate } from "@/data/cached-replies";
import { useAccount } from "@/data/use-session";
import { t } from "@/i18n";
import type { WithConfirmation } from "./confirmed";
import { rememberOwnNumber } from "./own-number";
import { ProveAddress, type Proved } from "./prove-address";
import { confirmNotMine, isIdleRefusal } from "./recycled-number";

interface VerifyPhoneProps {
  intro?: string;
  /** Left out for the first number, during onboarding. */
  withConfirmation?: WithConfirmation;
  onVerified(): unknown;
}

/** Adds a number to the signed-in account, or changes it. */
export function VerifyPhone({ intro, withConfirmation, onVerified }: VerifyPhoneProps): ReactNode {
  const { api } = useAccount();

  async function save(
    { address: phone, code, verifier }: Proved,
    confirmation?: string,
  ): Promise<void> {
    const body = { phone, code, verifier, confirmation };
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

  return (
    <ProveAddress
      kind="phone"
      intro={intro ?? t("accounts.verifyPhone")}
      onCode={(proved) =>
        withConfirmation?.((confirmation) => save(proved, confirmation)) ?? save(proved)
      }
    />
  );
}
