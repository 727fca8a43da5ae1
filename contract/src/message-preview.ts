import { chatLimits, type Message, type MessagePreview } from "./api/chat.ts";
import { firstCharacters } from "./text.ts";

/** The start of a text, cut between whole characters. */
export function excerpt(text: string): string {
  const start = firstCharacters(text, chatLimits.preview);
  return start === text ? text : `${start}…`;
}

export function previewOf(
  message: Pick<Message, "senderId" | "text" | "photo" | "unsent">,
): MessagePreview {
  const { senderId, text, photo, unsent } = message;
  return { senderId, text: unsent ? "" : excerpt(text), hasPhoto: !unsent && !!photo, unsent };
}
