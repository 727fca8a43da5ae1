import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { paragraph } from "../text.ts";

export const safetyLimits = { note: 500 } as const;

export const safetyErrors = {} as const satisfies Record<string, ErrorDefinition>;

export const reportReason = z.enum(["spam", "harassment", "fake", "underage", "other"]);
export type ReportReason = z.infer<typeof reportReason>;

const blockedPerson = z.object({ personId: id, firstName: z.string(), createdAt: timestamp });

export const safetyRoutes = {
  block: { method: "PUT", path: "/blocks/:personId", access: "member", summary: "Block someone" },
  unblock: {
    method: "DELETE",
    path: "/blocks/:personId",
    access: "member",
    summary: "Unblock someone",
  },
  blocked: {
    method: "GET",
    path: "/blocks",
    access: "member",
    summary: "List the people you blocked",
    query: pageQuery,
    reply: pageOf(blockedPerson),
  },
  report: {
    method: "POST",
    path: "/reports",
    access: "member",
    summary: "Report someone to the moderators",
    body: z.object({
      targetId: id,
      reason: reportReason,
      note: paragraph(safetyLimits.note).nullish(),
    }),
    reply: z.object({ id }),
  },
} as const satisfies Record<string, Route>;
