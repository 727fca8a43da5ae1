import { unreadIn } from "@/data/sync/chats";
import { useChats } from "@/data/use-sync";

/** Conversations with something unread, leaving out muted ones. */
export function useUnreadCount(): number {
  return useChats(
    (chats) =>
      Object.values(chats.conversations ?? {}).filter(
        (conversation) => !conversation.muted && unreadIn(chats, conversation) > 0,
      ).length,
  );
}
