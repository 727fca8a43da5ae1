import { type Invitation, invitationRoutes } from "@orbit/contract/api/invitations";
import { type ReactNode, useState } from "react";
import { useOfflineReason } from "@/data/use-online";
import { usePages } from "@/data/use-pages";
import { ListIntro } from "@/features/safety/list-intro";
import { t } from "@/i18n";
import { formatDateTime } from "@/i18n/dates";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Divider, ListRow } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { RefreshButton } from "@/ui/refresh-button";
import { Screen } from "@/ui/screen";
import { Sheet } from "@/ui/sheet";
import { SkeletonRows } from "@/ui/skeleton";
import { InvitationDetails } from "./invitation-details";
import { InvitationForm } from "./invitation-form";
import { QrCode } from "./qr-code";
import { useInvitationLink } from "./use-invite";

export function InvitationsScreen(): ReactNode {
  const invitations = usePages(invitationRoutes.list);
  const linkTo = useInvitationLink();
  const [shown, setShown] = useState<Invitation | "new">();
  const close = (): void => setShown(undefined);
  return (
    <Screen
      title={t("invitations.title")}
      back="/settings"
      scroll={false}
      actions={<RefreshButton refresh={invitations.refetch} />}
      footer={
        <Button
          icon="plus"
          label={t("invitations.create")}
          disabledReason={useOfflineReason()}
          onPress={() => setShown("new")}
        />
      }
    >
      <PagedList
        pages={invitations}
        header={
          invitations.items?.length ? <ListIntro>{t("invitations.empty.message")}</ListIntro> : null
        }
        ItemSeparatorComponent={Divider}
        skeleton={<SkeletonRows count={3} />}
        empty={
          <EmptyState
            icon="ticket"
            title={t("invitations.empty.title")}
            message={t("invitations.empty.message")}
          />
        }
        renderItem={(invitation) => (
          <ListRow
            leading={<QrCode text={linkTo(invitation)} width={64} />}
            title={t("invitations.used", { uses: invitation.uses, maxUses: invitation.maxUses })}
            subtitle={t("invitations.until", { when: formatDateTime(invitation.expiresAt) })}
            onPress={() => setShown(invitation)}
          />
        )}
      />
      <Sheet
        open={shown !== undefined}
        title={t(shown === "new" ? "invitations.create" : "invitations.sheet.title")}
        onClose={close}
      >
        {shown === "new" ? (
          <InvitationForm onCreated={setShown} />
        ) : (
          shown && <InvitationDetails invitation={shown} onRevoked={close} />
        )}
      </Sheet>
    </Screen>
  );
}
