import { accountLimits } from "@orbit/contract/api/accounts";
import { SECOND } from "@orbit/contract/time";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { describeError } from "@/data/describe-error";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { type SentCode, sendCode } from "./codes";

export function ResendButton({
  sent,
  onSent,
}: {
  sent: SentCode;
  onSent(sent: SentCode): void;
}): ReactNode {
  const [now, setNow] = useState(Date.now);
  const waitMs = accountLimits.codeGapMs - Math.max(0, now - sent.sentAt);
  const waiting = waitMs > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNow(Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [waiting]);

  const resend = useMutation({
    mutationFn: () => sendCode(sent.to),
    onSuccess(next): void {
      onSent(next);
      toast.done(t("accounts.code.resent"));
    },
    onError: (error) => toast.error(describeError(error)),
  });
  const seconds = Math.ceil(waitMs / SECOND);
  return (
    <Button
      small
      variant={waiting ? "ghost" : "link"}
      label={waiting ? t("accounts.code.resendIn", { seconds }) : t("accounts.code.resend")}
      disabled={waiting}
      busy={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
