import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { t } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { Divider, ListRow } from "@/ui/list";
import { PagedList } from "@/ui/paged-list";
import { AskRow, OfferRow } from "./introduction-rows";
import { RequestRow } from "./request-row";
import { type Received, useReceived } from "./use-requests";

// The list reuses rows, so the key keeps one person's spinner or swipe from passing to the next.
function renderRow(item: Received): ReactElement {
  if ("asker" in item) return <AskRow key={item.id} ask={item} />;
  if ("introducer" in item) return <OfferRow key={item.id} offer={item} />;
  return <RequestRow key={item.id} request={item} />;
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
