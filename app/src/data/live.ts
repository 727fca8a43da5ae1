import { chatLimits } from "@orbit/contract/api/chat";
import type { MemberEvent, ServerFrame } from "@orbit/contract/events";
import { createStore } from "zustand/vanilla";
import { isTransient } from "./api";
import { readAgain } from "./query-cache";
import { queryClient, session } from "./session";
import type { Account } from "./session-store";
import { without } from "./sync/chats";
import { Sync } from "./sync/sync";
import type { Timer } from "./sync/timing";

/** Lets the events of one change share a refresh. */
const REFRESH_DELAY_MS = 30;
const TYPING_SHOWN_MS = 2 * chatLimits.typingEveryMs;

const syncs = new WeakMap<Account, Sync>();
const listeners = new Set<(event: MemberEvent) => void>();
let refreshDue = false;

/** The conversations in which the other person is typing. */
export const typingIn = createStore<Record<string, Timer>>(() => ({}));

/** Goes up each time the socket has caught up. */
export const connections = createStore(() => 0);

function setTyping(id: string, typing: boolean): void {
  const timer = typingIn.getState()[id];
  clearTimeout(timer);
  if (typing) typingIn.setState({ [id]: setTimeout(() => setTyping(id, false), TYPING_SHOWN_MS) });
  else if (timer) typingIn.setState((all) => without(all, id), true);
}

/** Fetches again what is on screen, and marks the rest stale. Outside chat, events are rare. */
function refreshReplies(): void {
  if (refreshDue) return;
  refreshDue = true;
  setTimeout(() => {
    refreshDue = false;
    void readAgain(queryClient, [session.getState().owner]);
  }, REFRESH_DELAY_MS);
}

function onFrame(frame: ServerFrame): void {
  switch (frame.type) {
    case "pong":
    case "reset":
      return;
    case "ready":
      connections.setState((count) => count + 1);
      // The server is back, which the device's own network state does not show.
      void queryClient.invalidateQueries({ predicate: ({ state }) => isTransient(state.error) });
      return;
    case "typing":
      setTyping(frame.conversationId, true);
      return;
    case "message":
      if (frame.message.senderId !== session.getState().owner)
        setTyping(frame.message.conversationId, false);
      break;
    case "messageChanged":
    case "conversation":
      break;
    default:
      refreshReplies();
  }
  for (const listener of listeners) listener(frame);
}

export function syncOf(account: Account): Sync {
  const sync = syncs.get(account) ?? new Sync(account, { onFrame, onDoubt: refreshReplies });
  syncs.set(account, sync);
  return sync;
}

session.subscribe(({ account }, { account: before }) => {
  if (before && before !== account) syncOf(before).close();
});

/** Hears each event once it has been applied, until the returned function is called. */
export function onMemberEvent(listener: (event: MemberEvent) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** How many messages signing out would lose. */
export async function unsentCount(): Promise<number> {
  const { account } = session.getState();
  if (!account) return 0;
  const { restored, outbox, replica } = syncOf(account);
  await restored;
  await outbox.reload();
  return outbox.messages.filter(
    ({ refusal, conversationId }) => !refusal || replica.chats.conversations?.[conversationId],
  ).length;
}
