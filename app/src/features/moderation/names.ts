import { t } from "@/i18n";

export function nameOrDeleted(name: string | null): string {
  return name ?? t("moderation.deleted");
}
