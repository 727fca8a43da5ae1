import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { Divider, ListRow } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { Steady } from "@/ui/steady";
import { AskRow, OfferRow } from "./introduction-rows";
import { RequestRow } from "./request-row";
import { type Received, useReceived } from "./use-requests";

function rowFor(item: Received): ReactElement {
  if ("asker" in item) return <AskRow ask={item} />;
  if ("introducer" in item) return <OfferRow offer={item} />;
  return <RequestRow request={item} />;
}

// The list reuses rows, so the key keeps one person's spinner or swipe from passing to the next.
function renderRow(item: Received, index: number): ReactElement {
  return (
    <Steady key={item.id} place={index}>
      {rowFor(item)}
    </Steady>
  );
}

export function RequestsTab(): ReactNode {
  return (
    <PagedList
      pages={useReceived()}
      renderItem={renderRow}
      ItemSeparatorComponent={Divider}
      header={
        <View>
          <ListRow
            icon="send"
            title={t("inbox.sent.title")}
            onPress={() => router.push("/requests/sent")}
          />
          <Divider />
        </View>
      }
      empty={
        <EmptyState
          icon="userRoundPlus"
          title={t("inbox.empty.title")}
          message={t("inbox.empty.message")}
        />
      }
    />
  );
}
