import { conversationIdOf } from "@orbit/contract/api/chat";
import type { Person } from "@orbit/contract/api/profiles";
import type { ReactNode } from "react";
import { useAccount } from "@/data/use-session";
import { useSync } from "@/data/use-sync";
import { newMessageId } from "@/features/chat/message-id";
import { NoteSheet } from "@/features/connections/note-sheet";
import { t } from "@/i18n";
import { useRequest } from "./use-request";

export function RequestNote({ person, onClose }: { person: Person; onClose(): void }): ReactNode {
  const { personId: toId, firstName: name, standing } = person;
  const { userId } = useAccount();
  const { outbox, drafts } = useSync();
  const request = useRequest(name);
  // A request that went without the note cannot be given one.
  const tooLate =
    standing.state === "requested" && !request.busy ? t("connections.note.tooLate") : undefined;

  async function send(note: string | null | undefined): Promise<unknown> {
    const reply = await request.run({ body: { toId, note } });
    // No request is left to carry the note, so it opens the chat.
    if (note && reply?.state === "accepted") {
      const [conversationId, body] = [conversationIdOf(userId, toId), { text: note }];
      await outbox
        .add({ id: newMessageId(), conversationId, body })
        .catch(() => drafts.edit(conversationId, body));
    }
    return reply;
  }

  return (
    <NoteSheet
      title={t("connections.note.title", { name })}
      placeholder={t("connections.note.placeholder")}
      hint={standing.state === "incoming" ? t("connections.note.crossed", { name }) : undefined}
      sendLabel={t("connections.note.send")}
      action={{ busy: request.busy, disabledReason: request.disabledReason ?? tooLate }}
      onSend={send}
      onClose={onClose}
    />
  );
}
