import { accountLimits, accountRoutes, type FreshProof } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import { type ReactNode, useState } from "react";
import { useMe } from "@/data/use-route";
import { useAccount } from "@/data/use-session";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Loaded } from "@/ui/error-state";
import { ProveOwner } from "./prove-owner";

/** Makes a call that needs a confirmation. If that has run out, the member is asked again. */
export type WithConfirmation = (call: (confirmation: string) => Promise<void>) => Promise<void>;

/** In memory alone, so that adding an email and then a password asks once. */
let last: { token: string; confirmation: string; reusedUntil: number } | undefined;

/** Shows its content once the member has proved that the account is theirs. */
export function Confirmed({
  children,
}: {
  children(withConfirmation: WithConfirmation): ReactNode;
}): ReactNode {
  const { api, token } = useAccount();
  const me = useMe();
  const [confirmation, setConfirmation] = useState(() =>
    last?.token === token && Date.now() < last.reusedUntil ? last.confirmation : undefined,
  );

  async function prove(body: FreshProof): Promise<void> {
    const reply = await api(accountRoutes.confirm, { body });
    // The rest of its life is left for filling in the form.
    last = { ...reply, token, reusedUntil: Date.now() + accountLimits.confirmationLifeMs / 3 };
    setConfirmation(reply.confirmation);
  }

  if (!confirmation)
    return <Loaded query={me}>{(me) => <ProveOwner me={me} onProof={prove} />}</Loaded>;
  return children((call) =>
    call(confirmation).catch((error: unknown) => {
      if (!(error instanceof ApiError && error.code === "confirmationNeeded")) throw error;
      last = undefined;
      setConfirmation(undefined);
      toast.error(t("accounts.confirm.expired"));
    }),
  );
}
