import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route } from "../route.ts";
import { reportReason } from "./safety.ts";

export const moderationErrors = {} as const satisfies Record<string, ErrorDefinition>;

const report = z.object({
  id,
  targetId: id,
  reason: reportReason,
  state: z.enum(["open", "dismissed", "actioned"]),
});

export type ModerationEvent =
  /** To moderators: the queue has something new. */
  | { type: "report"; title: string; body: string }
  /** To a member: a warning, or the outcome of their report or appeal. */
  | { type: "notice"; title: string; body: string };

export const moderationRoutes = {
  reports: {
    method: "GET",
    path: "/moderation/reports",
    access: "moderator",
    summary: "List open reports",
    query: pageQuery,
    reply: pageOf(report),
  },
} as const satisfies Record<string, Route>;
