import { accountRoutes } from "@orbit/contract/api/accounts";
import { moderationRoutes, type Suspension } from "@orbit/contract/api/moderation";
import { SECOND } from "@orbit/contract/time";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useRoute } from "@/data/use-route";
import { confirmSignOut } from "@/features/accounts/confirm-sign-out";
import { ExportButton } from "@/features/privacy/export-button";
import { t } from "@/i18n";
import { formatDateTime } from "@/i18n/dates";
import { Loaded } from "@/ui/error-state";
import { ListRow, ListSection } from "@/ui/list";
import { Notice } from "@/ui/notice";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";
import { Text } from "@/ui/text";
import { AppealButton } from "./appeal-button";
import { OperatorContact } from "./operator-contact";

/** A suspended account has no socket, so this screen asks whether anything has changed. */
const polled = { refetchInterval: 30 * SECOND };

function Explanation({ reason, message, until, inherited, appeal }: Suspension): ReactNode {
  return (
    <>
      <Text color="textMuted">
        {until
          ? t("safety.suspended.until", { when: formatDateTime(until) })
          : t("safety.suspended.noEnd")}
      </Text>
      <Notice
        icon="shieldAlert"
        accent
        title={t("safety.suspended.reason", { reason: t(`safety.reasons.${reason}`) })}
        message={
          message ?? t(inherited ? "safety.suspended.inherited" : "safety.suspended.noMessage")
        }
      />
      {appeal ? (
        <Notice
          icon="scale"
          title={t(appeal.answer ? "safety.suspended.refused" : "safety.suspended.waiting")}
          message={appeal.answer ?? appeal.text}
        />
      ) : (
        <AppealButton />
      )}
    </>
  );
}

export function SuspendedScreen(): ReactNode {
  const own = useRoute(moderationRoutes.ownSuspension, {}, polled);
  useRoute(accountRoutes.me, {}, polled);
  return (
    <Screen title={t("safety.suspended.title")}>
      <Loaded query={own} skeleton={<SkeletonRows count={2} avatar={false} />}>
        {({ suspension }) => suspension && <Explanation {...suspension} />}
      </Loaded>
      <ExportButton />
      <ListSection>
        <ListRow
          icon="fileText"
          title={t("safety.legal.terms")}
          onPress={() => router.push("/terms")}
        />
        <ListRow
          icon="logOut"
          title={t("common.signOut")}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash"
          danger
          title={t("settings.deleteAccount")}
          onPress={() => router.push("/delete-account")}
        />
      </ListSection>
      <OperatorContact />
    </Screen>
  );
}
