import type { ErrorCode } from "@orbit/contract/errors";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { showFailure } from "@/data/show-failure";
import type { Outgoing } from "@/data/sync/outbox";
import { useSync } from "@/data/use-sync";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";

export function Failure(props: { outgoing: Outgoing; refusal: ErrorCode }): ReactNode {
  const { outgoing, refusal } = props;
  const { outbox } = useSync();
  const reason = t(`errors.${refusal === "notFound" ? "conversationClosed" : refusal}`);
  return (
    <View style={styles.failure}>
      <Row role="alert" gap="xs">
        <Icon name="circleAlert" size={14} color="danger" />
        <Text variant="caption" color="danger" style={styles.reason}>
          {t("chat.state.failed", { reason })}
        </Text>
      </Row>
      <Row gap="xs">
        <Button
          small
          variant="ghost"
          label={t("chat.actions.discard")}
          onPress={() => outbox.remove(outgoing.id)}
        />
        <Button
          small
          variant="secondary"
          icon="rotateCw"
          label={t("chat.actions.retry")}
          onPress={() => outbox.add(outgoing).catch(showFailure)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: "100%", alignItems: "flex-end", gap: space.xs, paddingTop: space.xs },
  reason: { flexShrink: 1 },
});
