import type { ModerationAction } from "@orbit/contract/api/moderation";
import type { ReactNode } from "react";
import { isolate, t } from "@/i18n";
import { formatDate, formatDateTime } from "@/i18n/dates";
import type { IconName } from "@/ui/icon";
import { ListRow } from "@/ui/list";
import { nameOrDeleted } from "./names";

const icons: Record<ModerationAction["kind"], IconName> = {
  dismiss: "check",
  warn: "triangleAlert",
  removePhoto: "image",
  suspend: "userRoundX",
  unsuspend: "userRoundCheck",
  refuseAppeal: "scale",
};

export function ActionRow({ action }: { action: ModerationAction }): ReactNode {
  const { kind, until, message } = action;
  const facts = {
    reason: t(`safety.reasons.${action.reason}`),
    when: formatDate(action.createdAt),
  };
  const detail = until
    ? t("moderation.log.detailUntil", { ...facts, until: formatDateTime(until) })
    : t("moderation.log.detail", facts);
  return (
    <ListRow
      icon={icons[kind]}
      title={t(`moderation.log.${kind}`, {
        moderator: nameOrDeleted(action.moderatorName),
        target: nameOrDeleted(action.targetName),
      })}
      subtitle={message ? `${detail}\n${isolate(message)}` : detail}
    />
  );
}
