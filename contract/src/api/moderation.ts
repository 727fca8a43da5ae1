import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { paragraph, required } from "../text.ts";
import { DAY } from "../time.ts";
import { profileLimits, shownProfile } from "./profiles.ts";
import { reportReason } from "./safety.ts";

export const moderationLimits = {
  message: 500,
  appeal: 2000,
  suspensionDays: 365,
  evidenceMessages: 50,
  /** More than the daily limits let anyone write to one person in five days. */
  evidenceNotes: 500,
  /** A deleted member's notes and chat photos are held for reports if they are newer than this. */
  recentlySentMs: 30 * DAY,
  earlierActions: 20,
  /** Counted from when the report is closed. */
  reportKeptMs: 90 * DAY,
  noticeKeptMs: 365 * DAY,
  actionKeptMs: 730 * DAY,
} as const;

export const moderationErrors = {
  alreadyDecided: { status: 409, message: "Another decision was already made on this." },
  alreadyAppealed: { status: 409, message: "You have already appealed this suspension." },
} as const satisfies Record<string, ErrorDefinition>;

const name = z.string().nullable().describe("Null once the account is deleted");

const report = z
  .object({
    id,
    targetId: id,
    targetName: name,
    reporterId: id,
    reporterName: name,
    reason: reportReason,
    note: z.string().nullable(),
    state: z.enum(["open", "dismissed", "actioned"]),
    createdAt: timestamp,
    earlierActionCount: z.number().describe("Warnings, removed photos and suspensions so far"),
  })
  .meta({ id: "Report" });
export type Report = z.infer<typeof report>;

const evidence = z.object({
  profile: shownProfile.nullable().describe("As the reporter could see it"),
  messages: z
    .array(
      z.object({
        fromTarget: z.boolean(),
        text: z.string(),
        photoUrl: z.string().nullable(),
        unsent: z.boolean(),
        createdAt: timestamp,
      }),
    )
    .describe("Between the two, oldest first"),
  notes: z
    .array(z.string())
    .describe("What the target wrote to the reporter on requests and introductions, oldest first"),
});
export type Evidence = z.infer<typeof evidence>;

const action = z
  .object({
    id,
    kind: z.enum(["dismiss", "warn", "removePhoto", "suspend", "unsuspend", "refuseAppeal"]),
    moderatorId: id,
    moderatorName: name,
    targetId: id,
    targetName: name,
    reason: reportReason,
    message: z.string().nullable(),
    until: timestamp.nullable(),
    createdAt: timestamp,
  })
  .meta({ id: "ModerationAction" });
export type ModerationAction = z.infer<typeof action>;

const reportInFull = report.extend({
  evidence,
  removablePhotos: z
    .array(z.object({ handle: id, url: z.string() }))
    .describe("The reported photos that are still on the profile"),
  targetSuspended: z.boolean(),
  earlierActions: z.array(action),
});
export type ReportInFull = z.infer<typeof reportInFull>;

const suspension = z.object({
  reason: reportReason,
  message: z.string().nullable(),
  createdAt: timestamp,
  until: timestamp.nullable(),
  inherited: z.boolean().describe("It followed a number or email from an earlier account"),
  appeal: z.object({ text: z.string(), answer: z.string().nullable() }).nullable(),
});
export type Suspension = z.infer<typeof suspension>;

const suspendedPerson = suspension.extend({
  personId: id,
  firstName: z.string().nullable(),
  reportId: id.nullable().describe("Null once the report is no longer kept"),
});
export type SuspendedPerson = z.infer<typeof suspendedPerson>;

const notice = z.object({
  id,
  kind: z.enum([
    "warned",
    "photoRemoved",
    "reinstated",
    "appealRefused",
    "reportActioned",
    "reportDismissed",
  ]),
  reason: reportReason,
  message: z.string().nullable(),
  read: z.boolean(),
  createdAt: timestamp,
});
export type Notice = z.infer<typeof notice>;

const message = paragraph(moderationLimits.message);
export const optionalMessage = z.object({ message: message.nullish() });
export const requiredMessage = z.object({ message: required(message) });
export const appealInput = z.object({ text: required(paragraph(moderationLimits.appeal)) });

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
    summary: "List open reports by target: underage first, then the longest waiting",
    query: pageQuery,
    reply: pageOf(report),
  },
  report: {
    method: "GET",
    path: "/moderation/reports/:id",
    access: "moderator",
    summary: "Read a report with its evidence",
    reply: reportInFull,
  },
  dismiss: {
    method: "POST",
    path: "/moderation/reports/:id/dismiss",
    access: "moderator",
    summary: "Close a report with no action",
  },
  warn: {
    method: "POST",
    path: "/moderation/reports/:id/warn",
    access: "moderator",
    summary: "Close a report by warning its target",
    body: requiredMessage,
  },
  removePhoto: {
    method: "POST",
    path: "/moderation/reports/:id/remove-photos",
    access: "moderator",
    summary: "Close a report by removing photos from its target's profile",
    body: optionalMessage.extend({ handles: z.array(id).min(1).max(profileLimits.maxPhotos) }),
  },
  suspend: {
    method: "POST",
    path: "/moderation/reports/:id/suspend",
    access: "moderator",
    summary: "Close a report by suspending its target, for some days or with no end",
    body: optionalMessage.extend({
      days: z.int().min(1).max(moderationLimits.suspensionDays).nullish(),
    }),
  },
  suspensions: {
    method: "GET",
    path: "/moderation/suspensions",
    access: "moderator",
    summary: "List suspended accounts, newest first",
    query: pageQuery,
    reply: pageOf(suspendedPerson),
  },
  appeals: {
    method: "GET",
    path: "/moderation/appeals",
    access: "moderator",
    summary: "List appeals that wait for an answer, newest first",
    query: pageQuery,
    reply: pageOf(suspendedPerson),
  },
  unsuspend: {
    method: "POST",
    path: "/moderation/suspensions/:personId/lift",
    access: "moderator",
    summary: "End a suspension, which also grants its appeal",
    body: optionalMessage,
  },
  refuseAppeal: {
    method: "POST",
    path: "/moderation/appeals/:personId/refuse",
    access: "moderator",
    summary: "Answer an appeal and keep the suspension",
    body: requiredMessage,
  },
  log: {
    method: "GET",
    path: "/moderation/log",
    access: "moderator",
    summary: "List moderators' actions, newest first",
    query: pageQuery,
    reply: pageOf(action),
  },
  ownSuspension: {
    method: "GET",
    path: "/me/suspension",
    access: "signedIn",
    summary: "Read why and until when you are suspended",
    reply: z.object({ suspension: suspension.nullable() }),
  },
  appeal: {
    method: "POST",
    path: "/me/suspension/appeal",
    access: "signedIn",
    summary: "Appeal your suspension, once",
    body: appealInput,
  },
  notices: {
    method: "GET",
    path: "/me/notices",
    access: "active",
    summary: "List what moderators have told you, newest first",
    query: pageQuery,
    reply: pageOf(notice),
  },
  readNotice: {
    method: "POST",
    path: "/me/notices/:id/read",
    access: "active",
    summary: "Mark a notice as read",
  },
} as const satisfies Record<string, Route>;
