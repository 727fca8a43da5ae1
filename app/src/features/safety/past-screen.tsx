import { safetyRoutes } from "@orbit/contract/api/safety";
import type { ReactNode } from "react";
import { usePages } from "@/data/use-pages";
import { t } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { Divider, ListRow } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";
import { ListIntro } from "./list-intro";
import { PersonMenu } from "./person-menu";

export function PastScreen(): ReactNode {
  const past = usePages(safetyRoutes.past);
  return (
    <Screen title={t("safety.past.title")} back="/settings" scroll={false}>
      <PagedList
        pages={past}
        header={past.items?.length ? <ListIntro>{t("safety.past.intro")}</ListIntro> : null}
        skeleton={<SkeletonRows avatar={false} />}
        ItemSeparatorComponent={Divider}
        renderItem={(person) => (
          <ListRow
            title={person.firstName}
            subtitle={person.blocked ? t("safety.past.blocked") : undefined}
            trailing={<PersonMenu {...person} />}
          />
        )}
        empty={
          <EmptyState
            icon="archive"
            title={t("safety.past.emptyTitle")}
            message={t("safety.past.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
