import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { paragraph } from "../text.ts";
import { DAY } from "../time.ts";

export const safetyLimits = {
  note: 500,
  reportsPerDay: 20,
  /** How long a past connection is listed, and how long blocks and suspensions follow a number or email. */
  memoryMs: 365 * DAY,
} as const;

export const safetyErrors = {
  reportLimit: {
    status: 429,
    message: `You can send ${safetyLimits.reportsPerDay} reports in 24 hours. You can still block anyone.`,
  },
} as const satisfies Record<string, ErrorDefinition>;

export const reportReason = z.enum(["spam", "harassment", "fake", "underage", "other"]);
export type ReportReason = z.infer<typeof reportReason>;

export const reportInput = z.object({
  targetId: id,
  reason: reportReason,
  note: paragraph(safetyLimits.note).nullish(),
});
export type ReportInput = z.output<typeof reportInput>;

const lastKnownName = z.string().nullable().describe("Their name when you last saw it, if known");

const blockedPerson = z.object({ personId: id, firstName: lastKnownName, createdAt: timestamp });
export type BlockedPerson = z.infer<typeof blockedPerson>;

const pastConnection = z.object({
  personId: id,
  firstName: z.string(),
  blocked: z.boolean().describe("Whether you blocked them"),
});
export type PastConnection = z.infer<typeof pastConnection>;

const legalText = z.object({
  sections: z.array(z.object({ heading: z.string().nullable(), paragraphs: z.array(z.string()) })),
});
export type LegalText = z.infer<typeof legalText>;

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
  past: {
    method: "GET",
    path: "/past-connections",
    access: "member",
    summary: "List people whose conversation or request is gone",
    query: pageQuery,
    reply: pageOf(pastConnection),
  },
  report: {
    method: "POST",
    path: "/reports",
    access: "member",
    summary: "Report someone to the moderators",
    body: reportInput,
    reply: z.object({ id }),
  },
  terms: {
    method: "GET",
    path: "/terms",
    access: "public",
    summary: "Read the terms",
    reply: legalText,
  },
  privacyNotice: {
    method: "GET",
    path: "/privacy-notice",
    access: "public",
    summary: "Read the privacy notice",
    reply: legalText,
  },
} as const satisfies Record<string, Route>;
