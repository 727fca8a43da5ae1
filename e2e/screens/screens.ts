import { accountRoutes } from "@orbit/contract/api/accounts";
import { chatRoutes } from "@orbit/contract/api/chat";
import { invitationRoutes } from "@orbit/contract/api/invitations";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { serviceRoutes } from "@orbit/contract/api/service";
import { createClient } from "@orbit/contract/client";
import type { Page } from "@playwright/test";
import { join, type Member, shareContacts, signIn } from "../support/members.ts";
import type { Server } from "../support/server.ts";
import { addMishaps, refuseAsIdle } from "./mishaps.ts";

export interface Screen {
  name: string;
  path: string;
  /** Nobody, for a screen that is seen signed out. */
  as?: Member;
  /** Someone for whom it has nothing to show. */
  emptyAs?: Member;
  beforeLoad?(page: Page): Promise<unknown>;
}

const SETTINGS = "account chat contacts data delete email notices notifications phone privacy";
const SETTINGS_LISTS = "blocked devices hidden past";

/** Every screen of the app, with whom to open it as on a demo server. */
export async function screensOf(demo: Server): Promise<Screen[]> {
  const visitor = createClient({ serverUrl: demo.url });
  async function enter(body): Promise<Member> {
    const { token, userId } = await visitor(accountRoutes.signIn, { body });
    return {
      id: userId,
      phone: body.phone,
      token,
      call: createClient({ serverUrl: demo.url, token }),
    };
  }
  demo.codeFor = async () => "000000";
  const maya = await enter((await visitor(serviceRoutes.config)).demo);
  const moderator = await enter({ email: "moderator@example.com", password: "demo" });
  const [loner, suspended] = [await join(demo, "Noor"), await join(demo, "Rex")];

  const [report] = (await moderator.call(moderationRoutes.reports)).items;
  await shareContacts(maya, suspended);
  const params = await maya.call(safetyRoutes.report, {
    body: { targetId: suspended.id, reason: "fake" },
  });
  await moderator.call(moderationRoutes.suspend, { params, body: {} });
  for (const { id } of (await maya.call(moderationRoutes.notices)).items)
    await maya.call(moderationRoutes.readNotice, { params: { id } });

  const { wary, unansweredChatId, warned, appellant, notedReportId } = await addMishaps(
    demo,
    moderator,
  );

  const { items: cards } = await maya.call(orbitRoutes.list);
  const person = (name: string) => cards.find((card) => card.firstName === name)?.personId;
  const { items: chats } = await maya.call(chatRoutes.conversations);
  const chat = (name: string) => chats.find((row) => row.firstName === name)?.id;
  const [invitation] = (await maya.call(invitationRoutes.list)).items;
  const member = (name: string, path: string, emptyAs?: Member): Screen => ({
    name,
    path,
    as: maya,
    emptyAs,
  });

  return [
    ...["welcome", "sign-in/email", "terms", "privacy", "delete-account"].map((path) => ({
      name: path.replace("/", "-"),
      path: `/${path}`,
    })),
    { name: "sign-in-phone", path: "/sign-in/phone", beforeLoad: refuseAsIdle },
    { name: "invite", path: `/invite/${invitation?.id}` },
    { name: "invite-member", path: `/invite/${invitation?.id}`, as: loner },
    { name: "invite-ended", path: "/invite/ended" },
    { name: "onboarding", path: "/onboarding", as: await signIn(demo) },
    { name: "onboarding-steps", path: "/", as: await join(demo, "Ida", { complete: false }) },
    member("orbit", "/", loner),
    member("person", `/people/${person("Inês")}`),
    member("friend", `/people/${person("Theo")}`),
    member("stranger", `/people/${person("Rick")}`),
    member("requests", "/inbox?tab=requests", loner),
    member("messages", "/inbox?tab=messages", loner),
    member("sent", "/requests/sent", loner),
    member("chat", `/chat/${chat("Theo")}`),
    member("chat-unsent", `/chat/${chat("Jonah")}`),
    { name: "chat-unanswered", path: `/chat/${unansweredChatId}`, as: wary },
    member("introduce", `/introduce/${person("Theo")}`),
    member("invitations", "/invitations", loner),
    member("me", "/me"),
    member("edit", "/profile/edit"),
    member("preview", "/profile/preview"),
    member("settings", "/settings"),
    ...SETTINGS.split(" ").map((topic) => member(`settings-${topic}`, `/settings/${topic}`)),
    ...SETTINGS_LISTS.split(" ").map((topic) => ({
      ...member(`settings-${topic}`, `/settings/${topic}`, loner),
      as: wary,
    })),
    { name: "settings-password", path: "/settings/password", as: moderator },
    { name: "warned", path: "/", as: warned },
    member("not-found", "/nowhere"),
    { name: "queue", path: "/moderation", as: moderator },
    { name: "report", path: `/moderation/reports/${report?.id}`, as: moderator },
    { name: "report-notes", path: `/moderation/reports/${notedReportId}`, as: moderator },
    { name: "audit-log", path: "/moderation/log", as: moderator },
    { name: "suspended", path: "/suspended", as: suspended },
    { name: "suspended-appealed", path: "/suspended", as: appellant },
  ];
}
