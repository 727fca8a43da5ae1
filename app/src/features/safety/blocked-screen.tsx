import { type BlockedPerson, safetyRoutes } from "@orbit/contract/api/safety";
import type { ReactNode } from "react";
import { usePages } from "@/data/use-pages";
import { t } from "@/i18n";
import { formatDate } from "@/i18n/dates";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Divider, ListRow } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";
import { Row } from "@/ui/stack";
import { ListIntro } from "./list-intro";
import { PersonMenu } from "./person-menu";
import { useBlocking } from "./use-blocking";

function BlockedRow({ personId, firstName, createdAt }: BlockedPerson): ReactNode {
  const name = firstName ?? t("safety.someone");
  const unblock = useBlocking("unblock", personId, name);
  return (
    <ListRow
      title={firstName ?? t("safety.blocked.nameless")}
      subtitle={t("safety.blocked.since", { date: formatDate(createdAt) })}
      trailing={
        <Row gap="xs">
          <Button
            small
            variant="secondary"
            label={t("safety.unblock.action")}
            accessibilityLabel={t("safety.unblock.named", { name })}
            busy={unblock.busy}
            disabledReason={unblock.disabledReason}
            onPress={unblock.run}
          />
          <PersonMenu personId={personId} firstName={firstName} blocked />
        </Row>
      }
    />
  );
}

export function BlockedScreen(): ReactNode {
  const blocked = usePages(safetyRoutes.blocked);
  return (
    <Screen title={t("safety.blocked.title")} back="/settings" scroll={false}>
      <PagedList
        pages={blocked}
        header={blocked.items?.length ? <ListIntro>{t("safety.blocked.intro")}</ListIntro> : null}
        skeleton={<SkeletonRows avatar={false} />}
        ItemSeparatorComponent={Divider}
        renderItem={(person) => <BlockedRow {...person} />}
        rowsAct
        empty={
          <EmptyState
            icon="ban"
            title={t("safety.blocked.emptyTitle")}
            message={t("safety.blocked.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
