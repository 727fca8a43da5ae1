import { cueOf, isWanted, type NotificationChoices } from "@orbit/contract/api/notifications";
import type { MemberEvent } from "@orbit/contract/events";
import { excerpt } from "@orbit/contract/message-preview";
import type { LocalNotification } from "@/device/notifier-types";
import { t } from "@/i18n";

const MOST_AT_ONCE = 3;

function wordsFor(event: MemberEvent): Omit<LocalNotification, "path"> | undefined {
  switch (event.type) {
    case "message":
      return { title: event.title, body: excerpt(event.message.text) || t("chat.photo") };
    case "request":
    case "accepted":
      return {
        title: t(`notifications.shown.${event.type}`),
        body: t(`notifications.shown.${event.type}Body`, { name: event.person.firstName }),
      };
    case "introduction":
    case "report":
    case "notice":
      return {
        title: t(`notifications.shown.${event.type}`),
        body: t(`notifications.shown.${event.type}Body`),
      };
    default:
      return undefined;
  }
}

/** The screen whose notification this event takes back: a chat that has gone, or had a message unsent. */
export function withdrawnBy(event: MemberEvent): string | undefined {
  if (event.type === "messageChanged" && event.message.unsent)
    return `/chat/${event.message.conversationId}`;
  if (event.type === "conversation" && !event.conversation) return `/chat/${event.conversationId}`;
}

/** The latest for each screen. Past a few, those that the inbox lists become one summary. */
export function notificationsFor(
  events: MemberEvent[],
  choices: NotificationChoices,
  isInView: (path: string) => boolean,
): LocalNotification[] {
  const withdrawnAt = new Map(events.map((event, index) => [withdrawnBy(event), index]));
  const wanted = events.flatMap((event, index) => {
    const cue = cueOf(event);
    if (!cue || index < (withdrawnAt.get(cue.path) ?? 0)) return [];
    const words = isWanted(cue, choices) && !isInView(cue.path) && wordsFor(event);
    return words ? { ...words, path: cue.path } : [];
  });
  const latest = [...new Map(wanted.map((one) => [one.path, one])).values()];
  if (latest.length <= MOST_AT_ONCE) return latest;
  const summary = {
    title: t("notifications.shown.many"),
    body: t("notifications.shown.manyBody", { count: wanted.filter(isInInbox).length }),
    path: "/inbox",
  };
  return [...latest.filter((one) => !isInInbox(one)), summary];
}

function isInInbox({ path }: LocalNotification): boolean {
  return /^\/(inbox|chat)\b/.test(path);
}
