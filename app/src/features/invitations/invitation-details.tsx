import { type Invitation, invitationRoutes } from "@orbit/contract/api/invitations";
import type { ReactNode } from "react";
import { useAction } from "@/data/use-action";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Column } from "@/ui/stack";
import { Text } from "@/ui/text";
import { QrCode } from "./qr-code";
import { shareInvitation, useInvitationLink } from "./use-invite";

interface InvitationDetailsProps {
  invitation: Invitation;
  onRevoked(): void;
}

export function InvitationDetails({ invitation, onRevoked }: InvitationDetailsProps): ReactNode {
  const link = useInvitationLink()(invitation);
  const revoke = useAction(invitationRoutes.revoke, {
    invalidates: [invitationRoutes.list],
    onSuccess(): void {
      toast.done(t("invitations.sheet.revoked"));
      onRevoked();
    },
  });
  return (
    <Column gap="lg">
      <QrCode text={link} label={t("invitations.sheet.qr")} />
      <Column gap="xs">
        <Text variant="label" strong centered selectable>
          {link}
        </Text>
        <Text variant="label" color="textMuted" centered>
          {t("invitations.sheet.note")}
        </Text>
      </Column>
      <Column gap="xs">
        <Button
          icon="share"
          label={t("invitations.sheet.share")}
          onPress={() => shareInvitation(link)}
        />
        <Button
          variant="ghost"
          label={t("invitations.sheet.revoke")}
          busy={revoke.busy}
          disabledReason={revoke.disabledReason}
          onPress={() => revoke.run({ params: { code: invitation.id } })}
        />
      </Column>
    </Column>
  );
}
