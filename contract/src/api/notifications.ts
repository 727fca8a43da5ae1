import { z } from "zod";
import type { MemberEvent } from "../events.ts";
import type { ErrorDefinition, Route } from "../route.ts";

export const notificationErrors = {} as const satisfies Record<string, ErrorDefinition>;

const notificationChoices = z.object({
  requests: z.boolean(),
  accepted: z.boolean(),
  messages: z.boolean(),
  introductions: z.boolean(),
  reports: z.boolean().describe("For moderators: something new in the queue"),
});
export type NotificationChoices = z.infer<typeof notificationChoices>;

export const choiceNames = notificationChoices.keyof().options;

export const defaultChoices: NotificationChoices = {
  requests: true,
  accepted: true,
  messages: true,
  introductions: true,
  reports: true,
};

/** Why a member should look. It holds no name or text, so it may pass through a push service. */
export interface Cue {
  /** The toggle that governs it. A notice from the moderators has none. */
  topic: keyof NotificationChoices | "notices";
  /** The screen that a tap opens. */
  path: string;
}

/** The one rule of which events notify, for an open app and a closed one. */
export function cueOf(event: MemberEvent): Cue | undefined {
  switch (event.type) {
    case "request":
      return { topic: "requests", path: "/inbox?tab=requests" };
    case "introduction":
      return { topic: "introductions", path: "/inbox?tab=requests" };
    case "accepted":
      return { topic: "accepted", path: `/chat/${event.conversationId}` };
    case "message":
      if (!event.notify) return undefined;
      return { topic: "messages", path: `/chat/${event.message.conversationId}` };
    case "report":
      return { topic: "reports", path: "/moderation" };
    case "notice":
      return { topic: "notices", path: "/settings/notices" };
    default:
      return undefined;
  }
}

export function isWanted({ topic }: Cue, choices: NotificationChoices): boolean {
  return topic === "notices" || choices[topic];
}

export const notificationRoutes = {
  choices: {
    method: "GET",
    path: "/me/notifications",
    access: "member",
    summary: "Read what you are notified of",
    reply: notificationChoices,
  },
  choose: {
    method: "PATCH",
    path: "/me/notifications",
    access: "member",
    summary: "Choose what you are notified of, on every device",
    body: notificationChoices.partial(),
    reply: notificationChoices,
  },
} as const satisfies Record<string, Route>;
