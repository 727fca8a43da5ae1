import { useEffect } from "react";
import { useOnline } from "@/data/use-online";
import { useSession } from "@/data/use-session";
import { notifier } from "@/device/notifier";

/** A signed-out device drops its notifications itself, since a sign-out with no network never reaches the server. */
export function useLetGoWhenSignedOut(): void {
  const { ready, account } = useSession();
  const signedOut = ready && !account;
  const online = useOnline();
  // Runs again when the network returns, since unsubscribing may need it.
  useEffect(() => {
    if (signedOut) void Promise.allSettled([notifier.dismiss(() => true), notifier.unsubscribe()]);
  }, [signedOut, online]);
}
