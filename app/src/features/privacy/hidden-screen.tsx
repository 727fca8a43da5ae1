import { privacyRoutes } from "@orbit/contract/api/privacy";
import { type ReactNode, useState } from "react";
import { useOfflineReason } from "@/data/use-online";
import { usePages } from "@/data/use-pages";
import { useAddressBook } from "@/features/contacts/use-address-book";
import { ListIntro } from "@/features/safety/list-intro";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Divider } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { RefreshButton } from "@/ui/refresh-button";
import { Screen } from "@/ui/screen";
import { SkeletonRows } from "@/ui/skeleton";
import { HiddenRow } from "./hidden-rows";
import { HideSheet } from "./hide-sheet";

export function HiddenScreen(): ReactNode {
  const hides = usePages(privacyRoutes.hides);
  const book = useAddressBook();
  const [hiding, setHiding] = useState(false);
  const add = (
    <Button
      icon="eyeOff"
      label={t("privacy.hide.title")}
      disabledReason={useOfflineReason()}
      onPress={() => setHiding(true)}
    />
  );
  const note = <ListIntro>{t("privacy.hidden.note")}</ListIntro>;
  return (
    <Screen
      title={t("privacy.hidden.title")}
      back="/settings"
      scroll={false}
      actions={<RefreshButton refresh={hides.refetch} />}
      footer={add}
    >
      <PagedList
        pages={hides}
        header={hides.items?.length ? note : null}
        skeleton={<SkeletonRows avatar={false} />}
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            icon="eyeOff"
            title={t("privacy.hidden.empty")}
            message={t("privacy.hide.message")}
          />
        }
        renderItem={(hide) => <HiddenRow hide={hide} />}
      />
      {hiding && <HideSheet book={book} onClose={() => setHiding(false)} />}
    </Screen>
  );
}
