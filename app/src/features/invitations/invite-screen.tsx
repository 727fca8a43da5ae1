import { invitationRoutes } from "@orbit/contract/api/invitations";
import { ApiError } from "@orbit/contract/errors";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useAction } from "@/data/use-action";
import { useRoute } from "@/data/use-route";
import { useSession } from "@/data/use-session";
import { canChangeServer } from "@/device/default-server";
import { toast } from "@/device/toast";
import { readServerLink } from "@/features/accounts/servers";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Loaded } from "@/ui/error-state";
import { Screen } from "@/ui/screen";
import { Skeleton } from "@/ui/skeleton";
import { Column } from "@/ui/stack";
import { space } from "@/ui/tokens";
import { type HeldInvitation, holdInvitation } from "./held-invitation";
import { OpenInApp } from "./open-in-app";
import { OtherServer } from "./other-server";

const skeleton = (
  <Column gap="xl" style={{ alignItems: "center", paddingTop: space.xxxl * 2 }}>
    <Skeleton width={168} height={168} />
    <Skeleton width={220} height={space.xxl} />
    <Skeleton width={260} />
    <Skeleton width={260} height={52} />
  </Column>
);

function goHome(): void {
  router.dismissTo("/");
}

function ToWelcome({ code }: { code: string }): null {
  useEffect(() => {
    void holdInvitation(code).then(() => router.dismissTo("/welcome"));
  }, [code]);
  return null;
}

function Offer({ code, firstName: name }: HeldInvitation): ReactNode {
  const accept = useAction(invitationRoutes.accept, {
    onSuccess(): void {
      toast.done(t("invitations.holder.accepted"));
      goHome();
    },
  });
  if (name === null) {
    return (
      <EmptyState
        icon="ticket"
        title={t("invitations.holder.fromOperator")}
        message={t("invitations.holder.alreadyIn")}
      >
        <Button label={t("common.goHome")} onPress={goHome} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="ticket"
      title={t("invitations.holder.from", { name })}
      message={t("invitations.holder.ask", { name })}
    >
      <Button
        label={t("invitations.holder.accept")}
        busy={accept.busy}
        disabledReason={accept.disabledReason}
        onPress={() => accept.run({ params: { code } })}
      />
      <Button variant="ghost" label={t("invitations.holder.notNow")} onPress={goHome} />
      <OpenInApp code={code} />
    </EmptyState>
  );
}

function Invitation({ code }: { code: string }): ReactNode {
  const { account } = useSession();
  const preview = useRoute(invitationRoutes.preview, { params: { code } }, { persist: false });
  if (preview.error instanceof ApiError && preview.error.status < 500) {
    return (
      <EmptyState
        icon="unlink"
        title={t("invitations.holder.gone")}
        message={t("errors.invitationGone")}
      >
        <Button variant="secondary" label={t("common.goHome")} onPress={goHome} />
      </EmptyState>
    );
  }
  return (
    <>
      <Loaded query={preview} skeleton={skeleton}>
        {({ firstName }) =>
          account ? <Offer code={code} firstName={firstName} /> : <ToWelcome code={code} />
        }
      </Loaded>
      {/* The screen has no header, and a link that opens the app leaves nothing to go back to. */}
      {!preview.data && <Button variant="ghost" label={t("common.goHome")} onPress={goHome} />}
    </>
  );
}

/** Where an invitation link lands, signed in or out. */
export function InviteScreen(): ReactNode {
  const { code, server = "" } = useLocalSearchParams<{ code: string; server?: string }>();
  const { serverUrl } = useSession();
  const named = (canChangeServer && readServerLink(String(server))?.serverUrl) || serverUrl;
  return (
    <Screen title={t("invitations.holder.title")} header={false}>
      {named === serverUrl ? <Invitation code={code} /> : <OtherServer serverUrl={named} />}
    </Screen>
  );
}
