import { moderationRoutes } from "@orbit/contract/api/moderation";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { usePages } from "@/data/use-pages";
import { confirmSignOut } from "@/features/accounts/confirm-sign-out";
import { OperatorContact } from "@/features/safety/operator-contact";
import { t } from "@/i18n";
import { CountBadge, withCount } from "@/ui/count-badge";
import { ListRow, type ListRowProps, ListSection } from "@/ui/list";
import { Screen } from "@/ui/screen";

function LinkRow({ to, ...row }: ListRowProps & { to: string }): ReactNode {
  return <ListRow {...row} onPress={() => router.push(to)} />;
}

function NoticesRow(): ReactNode {
  const label = t("safety.notices.title");
  const count = usePages(moderationRoutes.notices).items?.filter(({ read }) => !read).length;
  return (
    <LinkRow
      to="/settings/notices"
      icon="shield"
      title={label}
      aria-label={withCount(label, count)}
      trailing={count ? <CountBadge count={count} /> : undefined}
    />
  );
}

export function SettingsScreen(): ReactNode {
  return (
    <Screen title={t("settings.title")} back="/me">
      <ListSection title={t("settings.you")}>
        <LinkRow to="/settings/account" icon="keyRound" title={t("settings.account")} />
        <LinkRow to="/settings/devices" icon="smartphone" title={t("settings.devices")} />
        <LinkRow to="/settings/notifications" icon="bell" title={t("settings.notifications")} />
        <LinkRow to="/settings/chat" icon="messageCircle" title={t("settings.chat")} />
      </ListSection>
      <ListSection title={t("settings.people")}>
        <LinkRow to="/settings/contacts" icon="bookUser" title={t("settings.contacts")} />
        <LinkRow to="/invitations" icon="ticket" title={t("settings.invitations")} />
        <LinkRow to="/settings/privacy" icon="eye" title={t("settings.privacy")} />
        <LinkRow to="/settings/hidden" icon="eyeOff" title={t("settings.hidden")} />
      </ListSection>
      <ListSection title={t("settings.safety")}>
        <LinkRow to="/settings/blocked" icon="ban" title={t("safety.blocked.title")} />
        <LinkRow to="/settings/past" icon="archive" title={t("safety.past.title")} />
        <NoticesRow />
      </ListSection>
      <ListSection title={t("settings.about")}>
        <LinkRow to="/settings/data" icon="download" title={t("settings.data")} />
        <LinkRow to="/privacy" icon="lock" title={t("safety.legal.privacy")} />
        <LinkRow to="/terms" icon="fileText" title={t("safety.legal.terms")} />
      </ListSection>
      <ListSection>
        <ListRow
          icon="logOut"
          title={t("common.signOut")}
          trailing={null}
          onPress={confirmSignOut}
        />
        <LinkRow to="/delete-account" icon="trash" danger title={t("settings.deleteAccount")} />
      </ListSection>
      <OperatorContact />
    </Screen>
  );
}
