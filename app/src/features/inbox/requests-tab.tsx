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

function renderRow(item: Received): ReactElement {
  if ("asker" in item) return <AskRow ask={item} />;
  if ("introducer" in item) return <OfferRow offer={item} />;
  return <RequestRow request={item} />;
}

export function RequestsTab(): ReactNode {
  return (
    <PagedList
      pages={useReceived()}
      renderItem={renderRow}
      rowsAct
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
