import { z } from "zod";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";
import { DAY } from "../time.ts";

export const invitationLimits = {
  uses: 10,
  maxUses: 100,
  days: 7,
  maxDays: 30,
  openPerMember: 50,
  keptAfterExpiryMs: 30 * DAY,
} as const;

export const invitationErrors = {
  invitationGone: { status: 404, message: "This invitation no longer works. Ask for a new one." },
  invitationNeeded: {
    status: 403,
    message: "This community is by invitation. Open the link that a member sends you.",
  },
  domainNotAdmitted: {
    status: 403,
    message: "This community is only for people with an email at one of its domains.",
  },
  emailTagged: { status: 403, message: "Use your email without the + and the tag after it." },
  ownInvitation: { status: 409, message: "This is your own invitation. Send it to a friend." },
  invitationLimit: {
    status: 409,
    message: `You have ${invitationLimits.openPerMember} open invitations. Revoke one first.`,
  },
} as const satisfies Record<string, ErrorDefinition>;

export const invitationTerms = z.object({
  maxUses: z.number().int().min(1).max(invitationLimits.maxUses).default(invitationLimits.uses),
  days: z.number().int().min(1).max(invitationLimits.maxDays).default(invitationLimits.days),
});
export type InvitationTerms = z.output<typeof invitationTerms>;

const invitation = z.object({
  id: id.describe("The code in the link"),
  createdAt: timestamp,
  expiresAt: timestamp,
  maxUses: z.number(),
  uses: z.number(),
});
export type Invitation = z.infer<typeof invitation>;

export function invitationLink(serverUrl: string, code: string): string {
  return `${serverUrl.replace(/\/$/, "")}/invite/${code}`;
}

export const invitationRoutes = {
  create: {
    method: "POST",
    path: "/invitations",
    access: "member",
    summary: "Make an invitation link",
    body: invitationTerms,
    reply: invitation,
  },
  list: {
    method: "GET",
    path: "/invitations",
    access: "member",
    summary: "List your open invitations",
    query: pageQuery,
    reply: pageOf(invitation),
  },
  revoke: {
    method: "DELETE",
    path: "/invitations/:code",
    access: "member",
    summary: "Revoke one of your invitations",
  },
  preview: {
    method: "GET",
    path: "/invitations/:code",
    access: "public",
    summary: "Read whose invitation this is",
    reply: z.object({ firstName: z.string().nullable().describe("Null for the operator's") }),
  },
  accept: {
    method: "POST",
    path: "/invitations/:code/accept",
    access: "active",
    summary: "Use an invitation, which asks the inviter to connect once your profile is finished",
  },
} as const satisfies Record<string, Route>;
