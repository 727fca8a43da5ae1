import type { ReactElement, ReactNode } from "react";
import { t } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { Divider } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { Screen } from "@/ui/screen";
import { AcceptedOfferRow, MadeRow, SentAskRow, SentRequestRow } from "./sent-rows";
import { type Sent, useSent } from "./use-requests";

function renderRow(item: Sent): ReactElement {
  if ("people" in item) return <MadeRow made={item} />;
  if ("asker" in item) return <SentAskRow ask={item} />;
  if ("introducer" in item) return <AcceptedOfferRow offer={item} />;
  return <SentRequestRow request={item} />;
}

export function SentScreen(): ReactNode {
  return (
    <Screen title={t("inbox.sent.title")} back="/inbox?tab=requests" scroll={false}>
      <PagedList
        pages={useSent()}
        renderItem={renderRow}
        rowsAct
        ItemSeparatorComponent={Divider}
        empty={
          <EmptyState
            icon="send"
            title={t("inbox.sent.empty")}
            message={t("inbox.sent.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
