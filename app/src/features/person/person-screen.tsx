import { type Person, profileRoutes } from "@orbit/contract/api/profiles";
import { ApiError } from "@orbit/contract/errors";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { isTransient } from "@/data/api";
import { useRoute } from "@/data/use-route";
import { Note } from "@/features/connections/note";
import { Badge } from "@/features/orbit/badge";
import { ProfileSkeleton, ProfileView } from "@/features/profile/profile-view";
import { PersonMenu } from "@/features/safety/person-menu";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Loaded } from "@/ui/error-state";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { MainAction } from "./main-action";
import { Mutuals } from "./mutuals";
import { useConnectionItems } from "./use-connection-items";
import { useOffer } from "./use-offer";

/** Past any chat or profile in between, since those may be of the person who has gone. */
function backToTabs(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace("/");
}

/** It outlasts the profile, so that someone who is blocked while looking can still report. */
function Menu({ person, gone }: { person: Person; gone: boolean }): ReactNode {
  const connectionItems = useConnectionItems(person, backToTabs);
  return (
    <PersonMenu
      personId={person.personId}
      firstName={person.firstName}
      extraItems={gone ? [] : connectionItems}
      onGone={backToTabs}
    />
  );
}

function Profile({ person }: { person: Person }): ReactNode {
  const { standing, mutualCount } = person;
  const offer = useOffer(person);
  return (
    <>
      <ProfileView profile={person} badge={<Badge of={person} />}>
        {standing.state === "incoming" && <Note text={standing.note} />}
        {offer && <Note text={offer.note} by={offer.introducer} />}
        {mutualCount > 0 && <Mutuals person={person} />}
      </ProfileView>
      {standing.state === "connected" && standing.quiet && (
        <Notice
          icon="messageCircle"
          title={t("connections.quiet.title")}
          message={t("connections.quiet.notice")}
        />
      )}
    </>
  );
}

export function PersonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRoute(profileRoutes.person, { params: { id } });
  const { error } = query;
  const person = !error || isTransient(error) ? query.data : undefined;
  const gone = error instanceof ApiError && ["notFound", "invalid"].includes(error.code);
  return (
    <Screen
      back
      title={person?.firstName}
      actions={query.data && <Menu person={query.data} gone={gone} />}
      footer={person && <MainAction person={person} />}
    >
      {gone ? (
        <EmptyState title={t("connections.gone.title")} message={t("connections.gone.message")}>
          <Button
            variant="secondary"
            label={t("common.goHome")}
            onPress={() => router.dismissTo("/")}
          />
        </EmptyState>
      ) : (
        <Loaded query={query} skeleton={<ProfileSkeleton />}>
          {(loaded) => <Profile person={loaded} />}
        </Loaded>
      )}
    </Screen>
  );
}
