import { useUnreadCount } from "@/features/chat/use-unread-count";
import { useReceived } from "./use-requests";

export function useInboxBadge(): number {
  return (useReceived().items?.length ?? 0) + useUnreadCount();
}
