import { useMe } from "@/data/use-route";
import { useSession } from "@/data/use-session";

export type Stage = "signedOut" | "onboarding" | "suspended" | "member";

/** Which part of the app the person belongs in. Undefined until their account has been read once. */
export function useStage(): Stage | undefined {
  const { account } = useSession();
  const { data: me } = useMe();
  if (!account) return "signedOut";
  if (!me) return undefined;
  if (me.status === "suspended") return "suspended";
  return me.profileComplete ? "member" : "onboarding";
}
