import { invitationRoutes } from "@orbit/contract/api/invitations";
import { useQuery } from "@tanstack/react-query";
import { queryClient, session } from "@/data/session";
import { useRoute } from "@/data/use-route";
import { useSession } from "@/data/use-session";
import { deviceStorage } from "@/device/storage";

function storageKey(): string {
  return `invitation/${session.getState().serverUrl}`;
}

/** The invitation that someone signed out has opened. It is on disk, so it outlasts a trip to their inbox. */
export async function heldInvitation(): Promise<string | undefined> {
  return (await deviceStorage.get(storageKey())) ?? undefined;
}

export async function holdInvitation(code: string | undefined): Promise<void> {
  await (code ? deviceStorage.set(storageKey(), code) : deviceStorage.remove(storageKey()));
  await queryClient.invalidateQueries({ queryKey: [session.getState().owner, "heldInvitation"] });
}

export interface HeldInvitation {
  code: string;
  firstName: string | null;
}

/** The held invitation, while it works. */
export function useHeldInvitation(): HeldInvitation | undefined {
  const { data: code } = useQuery({
    queryKey: [useSession().owner, "heldInvitation"],
    queryFn: async () => (await heldInvitation()) ?? "",
    networkMode: "always",
    meta: { persist: false },
  });
  const { data, isError } = useRoute(
    invitationRoutes.preview,
    { params: { code: code ?? "" } },
    { enabled: Boolean(code), persist: false },
  );
  return code && data && !isError ? { code, ...data } : undefined;
}
