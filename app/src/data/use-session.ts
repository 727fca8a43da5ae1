import { useRef } from "react";
import { useStore } from "zustand";
import { session } from "./session";
import type { Account, SessionState } from "./session-store";

export function useSession(): SessionState {
  return useStore(session);
}

/** For screens behind sign-in. One that is still leaving after a sign-out keeps its account. */
export function useAccount(): Account {
  const { account } = useSession();
  const last = useRef(account);
  last.current = account ?? last.current;
  if (!last.current) throw new Error("useAccount needs a signed-in member");
  return last.current;
}
