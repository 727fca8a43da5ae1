import { accountLimits, type Proof } from "@orbit/contract/api/accounts";
import { DAY } from "@orbit/contract/time";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { isTransient } from "@/data/api";
import { describeError } from "@/data/describe-error";
import { toast } from "@/device/toast";
import { confirmNotMine } from "@/features/accounts/recycled-number";
import { Step } from "@/features/accounts/step";
import { BirthDateField } from "@/features/profile/birth-date-field";
import { readTypedDate, typedFrom } from "@/features/profile/typed-date";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Column } from "@/ui/stack";
import { signIn } from "./sign-in";

export type IdleNumber = Proof & { phone: string };

/** The number is proved, but it may have changed hands since its account was last used. */
export function IdleAccount({ proof }: { proof: IdleNumber }): ReactNode {
  const [typed, setTyped] = useState(typedFrom());
  const [error, setError] = useState<string>();
  const answer = useMutation({
    mutationFn: (given: { birthDate: string } | { notMine: true }) =>
      signIn({ ...proof, ...given }),
    onError: (failure) => (isTransient(failure) ? toast.error : setError)(describeError(failure)),
  });

  function open(): void {
    const { birthDate } = readTypedDate(typed, Date.now());
    setError(birthDate ? undefined : t("common.issues.date"));
    if (birthDate && !answer.isPending) answer.mutate({ birthDate });
  }

  async function disown(): Promise<void> {
    if (await confirmNotMine()) answer.mutate({ notMine: true });
  }

  return (
    <Step
      title={t("accounts.idle.title")}
      intro={t("accounts.idle.intro", { days: accountLimits.idleMs / DAY })}
    >
      <BirthDateField value={typed} onChange={setTyped} onSubmit={open} error={error} />
      <Column gap="sm">
        <Button label={t("common.continue")} busy={answer.isPending} onPress={open} />
        <Button variant="secondary" label={t("accounts.idle.notMine")} onPress={disown} />
      </Column>
    </Step>
  );
}
