import { profileRoutes } from "@orbit/contract/api/profiles";
import { shownTo } from "@orbit/contract/audiences";
import { type ReactNode, useState } from "react";
import { useRoute } from "@/data/use-route";
import { t } from "@/i18n";
import { Loaded } from "@/ui/error-state";
import { Screen } from "@/ui/screen";
import { SegmentedTabs } from "@/ui/segmented-tabs";
import { Text } from "@/ui/text";
import { ProfileSkeleton, ProfileView } from "./profile-view";

/** Everyone who is not a connection sees what a contact does. */
const viewers = ["contact", "connected"] as const;

export function PreviewScreen(): ReactNode {
  const profile = useRoute(profileRoutes.own);
  const [viewer, setViewer] = useState<(typeof viewers)[number]>("contact");
  return (
    <Screen title={t("profiles.preview.title")} back="/me">
      <SegmentedTabs
        label={t("profiles.preview.viewers")}
        tabs={viewers.map((value) => ({ value, label: t(`profiles.preview.${value}`) }))}
        value={viewer}
        onChange={setViewer}
      />
      <Text variant="label" color="textMuted" centered>
        {t(`profiles.preview.note.${viewer}`)}
      </Text>
      <Loaded query={profile} skeleton={<ProfileSkeleton />}>
        {(own) => <ProfileView profile={shownTo(own, viewer, Date.now())} />}
      </Loaded>
    </Screen>
  );
}
