import { ApiError } from "@orbit/contract/errors";
import { t } from "@/i18n";
import { formatMoment } from "@/i18n/dates";
import { NetworkError } from "./api";

/** What happened and what to do next, for anything that a call can throw. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return t("common.noReply");
  if (!(error instanceof ApiError)) return t("common.unexpected");
  const reason = t(`errors.${error.code}`);
  if (error.retryAt === undefined) return reason;
  return `${reason} ${t("common.retryAt", { when: formatMoment(error.retryAt) })}`;
}
