import type { Conversation } from "@orbit/contract/api/chat";
import { type ReactNode, useMemo, useState } from "react";
import { showFailure } from "@/data/show-failure";
import { useAccount } from "@/data/use-session";
import { useSync } from "@/data/use-sync";
import { t } from "@/i18n";
import { Announcer } from "./announcer";
import { PhotoViewer } from "./chat-photo";
import { nameIn } from "./describe-message";
import type { Entry } from "./entries";
import { MessageActions } from "./message-actions";
import { MessageList } from "./message-list";
import { ThreadContext, type ThreadScope } from "./thread-context";

interface ThreadProps {
  id: string;
  /** Undefined once it is gone, when only undelivered messages are left. */
  conversation: Conversation | undefined;
  entries: readonly Entry[];
  /** Shown while there are no entries. */
  empty: ReactNode;
}

/** The messages, with the sheet and the viewer that they open. */
export function Thread({ id, conversation, entries, empty }: ThreadProps): ReactNode {
  const { userId } = useAccount();
  const { calls } = useSync();
  const [opened, setOpened] = useState<{ as: "actions" | "photo"; id: string }>();
  const [sought, setSought] = useState<number>();
  const name = conversation ? nameIn(conversation) : t("safety.someone");
  const { deleted = true, photosShown = false } = conversation ?? {};

  const scope = useMemo(
    (): ThreadScope => ({
      userId,
      name,
      deleted,
      photosShown,
      jumpTo: setSought,
      openActions: (entry) => setOpened({ as: "actions", id: entry.id }),
      openPhoto(entry): void {
        if (photosShown || entry.senderId === userId) setOpened({ as: "photo", id: entry.id });
        else calls.choose(id, { photosShown: true }).catch(showFailure);
      },
    }),
    [calls, id, userId, name, deleted, photosShown],
  );

  // Looked up afresh, so that a message which is unsent meanwhile does not stay open.
  const entry = opened && entries.findLast((each) => each.id === opened.id && !each.unsent);
  const close = (): void => setOpened(undefined);
  return (
    <ThreadContext value={scope}>
      {entries.length === 0 ? (
        empty
      ) : (
        <MessageList
          id={id}
          conversation={conversation}
          entries={entries}
          sought={sought}
          onFound={() => setSought(undefined)}
        />
      )}
      <Announcer conversationId={id} />
      {entry && opened.as === "actions" && <MessageActions entry={entry} onClose={close} />}
      {entry?.photo && opened?.as === "photo" && (
        <PhotoViewer handle={entry.photo} onClose={close} />
      )}
    </ThreadContext>
  );
}
