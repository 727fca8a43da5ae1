import { splitGraphemes } from "unicode-segmenter/grapheme";
import { chatLimits, type Message, type MessagePreview } from "./api/chat.ts";

/** The start of a text, cut between whole characters. */
export function excerpt(text: string): string {
  if (text.length <= chatLimits.preview) return text;
  const kept: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (kept.push(character) > chatLimits.preview) return `${kept.slice(0, -1).join("")}…`;
  }
  return text;
}

export function previewOf(
  message: Pick<Message, "senderId" | "text" | "photo" | "unsent">,
): MessagePreview {
  const { senderId, text, photo, unsent } = message;
  return { senderId, text: unsent ? "" : excerpt(text), hasPhoto: !unsent && !!photo, unsent };
}
