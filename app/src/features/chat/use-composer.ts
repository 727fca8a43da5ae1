import { chatLimits, chatRoutes, type NewMessage } from "@orbit/contract/api/chat";
import { characterCount } from "@orbit/contract/text";
import { useRef, useState } from "react";
import { useStore } from "zustand";
import { showFailure } from "@/data/show-failure";
import { emptyDraft } from "@/data/sync/drafts";
import { useRoute } from "@/data/use-route";
import { useAccount } from "@/data/use-session";
import { useSync } from "@/data/use-sync";
import { haptic } from "@/device/haptics";
import { pickPhotos } from "@/device/photos";
import { toast } from "@/device/toast";
import { uploadPhoto } from "@/features/photos/upload-photo";
import { t } from "@/i18n";
import { quoteOf } from "./entries";
import { newMessageId } from "./message-id";

export interface Composing {
  draft: NewMessage;
  /** Characters past the limit. Typing past it is allowed, so that nothing pasted is cut. */
  excess: number;
  sendable: boolean;
  uploading: boolean;
  edit(change: Partial<NewMessage>): void;
  type(text: string): void;
  addPhoto(): Promise<void>;
  send(): void;
}

export function useComposer(id: string): Composing {
  const { api } = useAccount();
  const { drafts, outbox, replica } = useSync();
  const sharesTyping = useRoute(chatRoutes.settings).data?.typing;
  const draft = useStore(drafts.store, (all) => all[id] ?? emptyDraft);
  const [uploading, setUploading] = useState(false);
  const saidTypingAt = useRef(0);
  const edit = (change: Partial<NewMessage>): void => drafts.edit(id, change);

  function type(text: string): void {
    edit({ text });
    const due = Math.abs(Date.now() - saidTypingAt.current) >= chatLimits.typingEveryMs;
    if (!sharesTyping || !text || !due) return;
    saidTypingAt.current = Date.now();
    api(chatRoutes.typing, { params: { id } }).catch(() => {});
  }

  async function addPhoto(): Promise<void> {
    try {
      const [picked] = await pickPhotos(1);
      if (!picked) return;
      setUploading(true);
      edit({ photo: (await uploadPhoto(picked)).handle });
    } catch (error) {
      showFailure(error);
    } finally {
      setUploading(false);
    }
  }

  function send(): void {
    const written = drafts.get(id);
    const replyTo = quoteOf(replica.chats.threads[id] ?? [], written.replyTo)?.id;
    const body = chatRoutes.send.body.safeParse({ ...written, replyTo }).data;
    if (!body || uploading) return;
    outbox.add({ id: newMessageId(), conversationId: id, body }).catch(() => {
      edit({ ...written, text: written.text + drafts.get(id).text });
      toast.error(t("chat.composer.notSaved"));
    });
    edit({ text: "", photo: null, replyTo: null });
    saidTypingAt.current = 0;
    haptic();
  }

  return {
    draft,
    excess: Math.max(0, characterCount(draft.text.trim()) - chatLimits.text),
    sendable: !uploading && chatRoutes.send.body.safeParse(draft).success,
    uploading,
    edit,
    type,
    addPhoto,
    send,
  };
}
