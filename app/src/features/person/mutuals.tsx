import type { Person } from "@orbit/contract/api/profiles";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useOfflineReason } from "@/data/use-online";
import { AskSheet } from "@/features/introductions/ask-sheet";
import { openPerson } from "@/features/orbit/open-person";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Avatar } from "@/ui/photo";
import { Column, Row } from "@/ui/stack";
import { Text } from "@/ui/text";
import { space } from "@/ui/tokens";
import { Touchable } from "@/ui/touchable";

const FACE = 52;

export function Mutuals({ person }: { person: Person }): ReactNode {
  const { mutuals, mutualCount, standing } = person;
  const [asking, setAsking] = useState(false);
  const offline = useOfflineReason();
  return (
    <Column>
      <Text variant="label" color="textMuted" strong heading={2}>
        {t("connections.mutuals.count", { count: mutualCount })}
      </Text>
      <Row wrap gap="md">
        {mutuals.map(({ personId, firstName, avatarUrl }) => (
          <Touchable
            key={personId}
            aria-label={t("connections.mutuals.open", { name: firstName })}
            onPress={() => openPerson(personId)}
            style={styles.face}
          >
            <Avatar url={avatarUrl} size={FACE} />
            <Text variant="caption" centered numberOfLines={1}>
              {firstName}
            </Text>
          </Touchable>
        ))}
      </Row>
      {standing.state === "none" && (
        <Button
          small
          variant="secondary"
          icon="handshake"
          label={t("introductions.ask.open")}
          disabledReason={offline}
          onPress={() => setAsking(true)}
          style={styles.ask}
        />
      )}
      {asking && <AskSheet person={person} onClose={() => setAsking(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  face: { width: FACE, gap: space.xs },
  ask: { alignSelf: "flex-start", maxWidth: "100%" },
});
