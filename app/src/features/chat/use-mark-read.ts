import { focusManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { unreadIn } from "@/data/sync/chats";
import { useChats, useSync } from "@/data/use-sync";

const watchFocus = (listener: () => void): (() => void) => focusManager.subscribe(listener);

/** A thread counts as read only while its end is really in front of the member. */
export function useMarkRead(id: string, atEnd: boolean): void {
  const { calls } = useSync();
  const appInFront = useSyncExternalStore(watchFocus, () => focusManager.isFocused());
  const looking = useIsFocused() && appInFront && atEnd;
  const upTo = useChats((chats) => {
    const conversation = chats.conversations?.[id];
    return conversation && unreadIn(chats, conversation) ? chats.threads[id]?.at(-1)?.seq : 0;
  });
  useEffect(() => {
    if (looking && upTo) calls.markRead(id, upTo);
  }, [calls, id, looking, upTo]);
}
