import { connectionRoutes } from "@orbit/contract/api/connections";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { safetyRoutes } from "@orbit/contract/api/safety";
import type { Page } from "@playwright/test";
import { say } from "../support/chat.ts";
import { connect, join, type Member, shareContacts, signIn } from "../support/members.ts";
import { report } from "../support/safety.ts";
import type { Server } from "../support/server.ts";

/** Whatever anyone has to write on the way. */
export const REMARK = "Please stop asking people for money.";

interface Mishaps {
  /** Has blocked one person and hidden from another, and is signed in on three devices. */
  wary: Member;
  /** A chat in which only `wary` has written. */
  unansweredChatId: string;
  /** Has a warning to read. */
  warned: Member;
  /** Is suspended, and has appealed. */
  appellant: Member;
  /** An open report whose evidence is a request's note. */
  notedReportId: string;
}

/** Adds what the demo's story lacks, apart from its cast so that their screens stay as they are. */
export async function addMishaps(demo: Server, moderator: Member): Promise<Mishaps> {
  const [wary, warned] = [await join(demo, "Wanda"), await join(demo, "Walt")];
  const [appellant, asker] = [await join(demo, "Abe"), await join(demo, "Nico")];

  const unansweredChatId = await connect(wary, await join(demo, "Kit"));
  await say(wary, unansweredChatId, "Are you free on Sunday?");

  await connect(wary, warned);
  await moderator.call(moderationRoutes.warn, {
    params: await report(wary, warned),
    body: { message: REMARK },
  });
  await wary.call(safetyRoutes.block, { params: { personId: warned.id } });
  await wary.call(privacyRoutes.hide, { body: { hashes: ["0".repeat(64)] } });
  for (let device = 0; device < 2; device++) await signIn(demo, wary.phone);

  await shareContacts(wary, appellant);
  await moderator.call(moderationRoutes.suspend, {
    params: await report(wary, appellant),
    body: { message: REMARK, days: 7 },
  });
  await appellant.call(moderationRoutes.appeal, { body: { text: "That was my brother's joke." } });

  await shareContacts(asker, wary);
  await asker.call(connectionRoutes.request, {
    body: { toId: wary.id, note: "I can double your savings by Friday. Ask me how." },
  });
  return {
    wary,
    unansweredChatId,
    warned,
    appellant,
    notedReportId: (await report(wary, asker)).id,
  };
}

/** No account in the demo is old enough to be idle, so this gives the server's answer for one. */
export function refuseAsIdle(page: Page): Promise<unknown> {
  const json = { code: "numberIdle", message: "Idle" };
  return page.route("/v1/session", (route) => route.fulfill({ status: 409, json }));
}
