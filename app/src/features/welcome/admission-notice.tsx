import type { ReactNode } from "react";
import { useConfig } from "@/data/use-route";
import { t } from "@/i18n";
import { Notice } from "@/ui/notice";

/** Says who may join before anyone asks for a code. */
export function AdmissionNotice({ invited }: { invited: boolean }): ReactNode {
  const { inviteOnly, emailDomains = [] } = useConfig().data?.admission ?? {};
  const rules = [
    emailDomains.length > 0 && t("accounts.welcome.domains", { domains: emailDomains.join(", ") }),
    inviteOnly && !invited && t("accounts.welcome.inviteOnly"),
  ].filter(Boolean);
  return rules.length > 0 ? <Notice icon="lock" message={rules.join(" ")} /> : null;
}
