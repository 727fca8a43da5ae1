import {
  type Invitation,
  invitationLimits,
  invitationLink,
  invitationRoutes,
} from "@orbit/contract/api/invitations";
import { DAY } from "@orbit/contract/time";
import { invalidate } from "@/data/cached-replies";
import { showFailure } from "@/data/show-failure";
import { useConfig } from "@/data/use-route";
import { useSession } from "@/data/use-session";
import { shareText } from "@/device/share";
import { toast } from "@/device/toast";
import { t } from "@/i18n";

export function useInvitationLink(): (invitation: Invitation) => string {
  const { serverUrl } = useSession();
  const publicUrl = useConfig().data?.publicUrl;
  return ({ id }) => invitationLink(publicUrl ?? serverUrl, id);
}

export async function shareInvitation(link: string): Promise<void> {
  // The link is added outside the translation, where no direction mark can end up inside it.
  const outcome = await shareText(`${t("invitations.text")} ${link}`).catch(showFailure);
  if (outcome === "copied") toast.done(t("invitations.copied"));
}

/** So that a share sheet opened and closed again does not leave a link behind each time. */
function isFresh({ uses, maxUses, expiresAt }: Invitation): boolean {
  const lastsMs = (invitationLimits.days - 1) * DAY;
  return uses === 0 && maxUses === invitationLimits.uses && expiresAt - Date.now() > lastsMs;
}

/** Opens the share sheet with an invitation on the usual terms. */
export function useInvite(): () => Promise<void> {
  const { api } = useSession();
  const linkTo = useInvitationLink();
  return async () => {
    try {
      const open = await api(invitationRoutes.list);
      const invitation =
        open.items.find(isFresh) ?? (await api(invitationRoutes.create, { body: {} }));
      void invalidate(invitationRoutes.list);
      await shareInvitation(linkTo(invitation));
    } catch (error) {
      showFailure(error);
    }
  };
}
