import type { Person } from "@orbit/contract/api/profiles";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Row } from "@/ui/stack";
import { useRequest } from "./use-request";

export interface RequestButtonProps {
  person: Person;
  onAddNote(): void;
}

export function RequestButton({ person, onAddNote }: RequestButtonProps): ReactNode {
  const request = useRequest(person.firstName);
  return (
    <Row wrap>
      <Button
        icon="userRoundPlus"
        label={t("connections.request")}
        busy={request.busy}
        disabledReason={request.disabledReason}
        onPress={() => request.run({ body: { toId: person.personId } })}
        style={styles.button}
      />
      {!request.disabledReason && (
        <Button
          variant="secondary"
          label={t("connections.note.open")}
          onPress={onAddNote}
          style={styles.button}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
