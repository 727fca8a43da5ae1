import { z } from "zod";
import type { MemberEvent } from "../events.ts";
import type { ErrorDefinition, Route } from "../route.ts";

export const notificationLimits = { pushAddressLength: 2048 } as const;

export const notificationErrors = {
  pushUnavailable: {
    status: 409,
    message: "This server can't notify this device while Orbit is closed.",
  },
} as const satisfies Record<string, ErrorDefinition>;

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

const address = z.string().max(notificationLimits.pushAddressLength);

const pushAddress = z.discriminatedUnion("service", [
  z.object({
    service: z.literal("expo"),
    address: address.regex(/^Expo(nent)?PushToken\[[\x21-\x7e]+\]$/),
  }),
  z.object({
    service: z.literal("web"),
    address: address.regex(/^https?:\/\/[\x21-\x7e]+$/).describe("The subscription's endpoint"),
    p256dh: z.string().regex(/^[\w-]{87}=?$/),
    auth: z.string().regex(/^[\w-]{22}(==)?$/),
  }),
]);
export type PushAddress = z.infer<typeof pushAddress>;

const pushServices = z.object({
  expo: z.boolean(),
  webKey: z.string().nullable().describe("The VAPID public key, if Web Push is on"),
});
export type PushServices = z.infer<typeof pushServices>;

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
  pushServices: {
    method: "GET",
    path: "/push",
    access: "member",
    summary: "Read which push services this server sends through",
    reply: pushServices,
  },
  savePushAddress: {
    method: "PUT",
    path: "/me/push-address",
    access: "member",
    summary: "Say where to push to this device, until its sign-in ends",
    body: pushAddress,
  },
  removePushAddress: {
    method: "DELETE",
    path: "/me/push-address",
    access: "signedIn",
    summary: "Stop pushing to this device",
  },
} as const satisfies Record<string, Route>;
