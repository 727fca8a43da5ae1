import { connectionLimits, connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes } from "@orbit/contract/api/introductions";
import { invitationRoutes } from "@orbit/contract/api/invitations";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { profileLimits } from "@orbit/contract/api/profiles";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { say } from "../support/chat.ts";
import { connect, type JoinOptions, join, shareContacts } from "../support/members.ts";
import { report } from "../support/safety.ts";
import type { Server } from "../support/server.ts";
import type { Screen } from "./screens.ts";

const SENTENCE = "Long walks by the river, late dinners and far too many second-hand books. ";
const UNBROKEN = "Wolfeschlegelsteinhausenbergerdorff";
const LONGEST_NAME = UNBROKEN.padEnd(profileLimits.firstName, "senior");

const words = (length: number) => "".padEnd(length, SENTENCE);
const tags = (count: number) =>
  Array.from({ length: count }, (_, index) => words(profileLimits.tag - index * 2));

const detail = words(profileLimits.detail);
const fullProfile: JoinOptions = {
  photoCount: profileLimits.maxPhotos,
  bio: words(profileLimits.bio),
  status: words(profileLimits.status),
  activities: tags(profileLimits.activities),
  interests: tags(profileLimits.interests),
  city: "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch",
  hometown: detail,
  jobTitle: detail,
  pronouns: detail,
  gender: detail,
  sexuality: detail,
  religion: detail,
  ethnicity: detail,
};

/** Where and as whom to see each screen with the longest names, right-to-left text and full lists. */
export async function extremesOf(server: Server): Promise<Screen[]> {
  const note = words(connectionLimits.note);
  const long = () => join(server, LONGEST_NAME, fullProfile);
  const arabic = () =>
    join(server, "عبد الرحمن", { city: "الإسكندرية", bio: "أحب المشي على البحر، والكتب القديمة!" });
  const [me, friend, stranger, asker, asked] = [
    await long(),
    await long(),
    await long(),
    await long(),
    await long(),
  ];
  const [rightToLeft, blocked, past, suspended] = [
    await arabic(),
    await long(),
    await arabic(),
    await long(),
  ];

  const moderator = await join(server, "Mo");
  await server.grantModerator(moderator.phone);

  const [chat, rightToLeftChat] = [await connect(me, friend), await connect(me, rightToLeft)];
  for (const mutual of [friend, rightToLeft]) await connect(mutual, stranger);
  await say(friend, chat, `${UNBROKEN.repeat(2)} https://example.com/${UNBROKEN}`);
  await say(me, chat, note);
  await say(rightToLeft, rightToLeftChat, "مرحبا! هل نلتقي يوم السبت عند الساعة 7؟");
  await say(me, rightToLeftChat, "Saturday at 7 works.");

  await connect(friend, asker);
  await asker.call(connectionRoutes.request, { body: { toId: me.id, note } });
  await shareContacts(me, asked, suspended);
  await me.call(connectionRoutes.request, { body: { toId: asked.id, note } });
  await friend.call(introductionRoutes.introduce, {
    body: { oneId: me.id, otherId: stranger.id, note },
  });
  for (const gone of [blocked, past]) await connect(me, gone);
  await me.call(safetyRoutes.block, { params: { personId: blocked.id } });
  await past.call(safetyRoutes.block, { params: { personId: me.id } });
  await me.call(privacyRoutes.hide, { body: { hashes: ["0".repeat(64)] } });
  const invitation = await me.call(invitationRoutes.create, { body: {} });

  const open = await report(me, friend, { reason: "underage", note });
  const params = await report(me, suspended);
  await moderator.call(moderationRoutes.suspend, { params, body: { message: note, days: 30 } });
  await suspended.call(moderationRoutes.appeal, { body: { text: note } });

  const paths = {
    orbit: "/",
    person: `/people/${asker.id}`,
    "person-right-to-left": `/people/${rightToLeft.id}`,
    stranger: `/people/${stranger.id}`,
    requests: "/inbox?tab=requests",
    messages: "/inbox?tab=messages",
    sent: "/requests/sent",
    chat: `/chat/${chat}`,
    "chat-right-to-left": `/chat/${rightToLeftChat}`,
    introduce: `/introduce/${friend.id}`,
    me: "/me",
    edit: "/profile/edit",
    preview: "/profile/preview",
    "settings-blocked": "/settings/blocked",
    "settings-hidden": "/settings/hidden",
    "settings-past": "/settings/past",
  };
  return [
    ...Object.entries(paths).map(([name, path]) => ({ name, path, as: me })),
    { name: "invite", path: `/invite/${invitation.id}` },
    { name: "queue", path: "/moderation", as: moderator },
    { name: "report", path: `/moderation/reports/${open.id}`, as: moderator },
    { name: "audit-log", path: "/moderation/log", as: moderator },
    { name: "suspended", path: "/suspended", as: suspended },
  ];
}
