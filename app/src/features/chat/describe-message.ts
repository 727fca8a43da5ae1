import type { Conversation, MessagePreview } from "@orbit/contract/api/chat";
import { t } from "@/i18n";

export function nameIn({ deleted, firstName }: Conversation): string {
  return deleted ? t("chat.deletedUser") : firstName;
}

/** One line that stands for a message. */
export function describeMessage(preview: Omit<MessagePreview, "senderId">): string {
  if (preview.unsent) return t("chat.unsent");
  return preview.text.replace(/\s+/g, " ") || t("chat.photo");
}
