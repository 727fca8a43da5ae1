import { connectionRoutes } from "@orbit/contract/api/connections";
import type { Person } from "@orbit/contract/api/profiles";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { haptic } from "@/device/haptics";
import { NoteSheet } from "@/features/connections/note-sheet";
import { announceConnection, useTieAction } from "@/features/connections/use-tie-action";
import { t } from "@/i18n";
import { Button } from "@/ui/button";
import { Row } from "@/ui/stack";

export function RequestButton({ person }: { person: Person }): ReactNode {
  const { personId: toId, firstName: name } = person;
  const [writing, setWriting] = useState(false);
  const request = useTieAction(connectionRoutes.request, ({ state }) => {
    // They had asked first, so this request answered theirs.
    if (state === "accepted") announceConnection(name);
    else haptic();
  });
  return (
    <Row wrap>
      <Button
        icon="userRoundPlus"
        label={t("connections.request")}
        busy={request.busy}
        disabledReason={request.disabledReason}
        onPress={() => request.run({ body: { toId } })}
        style={styles.button}
      />
      {!request.disabledReason && (
        <Button
          variant="secondary"
          label={t("connections.note.open")}
          onPress={() => setWriting(true)}
          style={styles.button}
        />
      )}
      {writing && (
        <NoteSheet
          title={t("connections.note.title", { name })}
          placeholder={t("connections.note.placeholder")}
          sendLabel={t("connections.note.send")}
          action={request}
          onSend={(note) => request.run({ body: { toId, note } })}
          onClose={() => setWriting(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
