import { randomUUID } from "node:crypto";
import { chatRoutes } from "@orbit/contract/api/chat";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes } from "@orbit/contract/api/introductions";
import { invitationRoutes } from "@orbit/contract/api/invitations";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { notificationRoutes } from "@orbit/contract/api/notifications";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { identityHash } from "#features/accounts/identities";
import { say } from "./chat.ts";
import { hide, share, verify } from "./contacts.ts";
import type { TestMember } from "./members.ts";
import { uploadSample } from "./photos.ts";
import { enterByCode } from "./sign-in.ts";
import type { TestServer } from "./test-server.ts";
import { connect, makeModerator } from "./ties.ts";

export interface FullLife {
  /** She has used every feature, and ends suspended with an appeal waiting. */
  ana: TestMember;
  /** Has a pending request from her. */
  asked: TestMember;
  moderator: TestMember;
  /** Text that only her data holds, by kind. */
  traces: Record<string, string[]>;
}

const EMAIL = "anastasia@example.com";

async function upload(member: TestMember, count: number): Promise<string[]> {
  const handles: string[] = [];
  while (handles.length < count) handles.push((await uploadSample(member)).handle);
  return handles;
}

async function meetPeople(
  server: TestServer,
  ana: TestMember,
  ben: TestMember,
): Promise<TestMember> {
  const [cy, dee, asked, asker] = await server.joinAll("Cy", "Dee", "Eli", "Flo");
  const note = "private: a note";
  await connect(ana, cy);
  await connect(ben, dee);
  await share(ana, asked.phone, "friend@example.com");
  await share(asker, ana.phone, EMAIL);
  await ana.call(connectionRoutes.request, { body: { toId: asked.id, note } });
  await asker.call(connectionRoutes.request, { body: { toId: ana.id } });
  await ana.call(introductionRoutes.introduce, { body: { oneId: ben.id, otherId: cy.id, note } });
  await ana.call(introductionRoutes.ask, {
    body: { introducerId: ben.id, personId: dee.id, note },
  });
  await ben.call(introductionRoutes.introduce, { body: { oneId: ana.id, otherId: dee.id } });
  await ana.call(invitationRoutes.create, { body: {} });
  const { id: code } = await (await server.join("Gus")).call(invitationRoutes.create, { body: {} });
  await ana.call(invitationRoutes.accept, { params: { code } });
  await server.jobs.drain();
  return asked;
}

async function fallOut(server: TestServer, ana: TestMember): Promise<void> {
  const [blocked, blocker] = await server.joinAll("Hal", "Ivy");
  for (const other of [blocked, blocker]) await connect(ana, other);
  await hide(ana, blocked.phone);
  await hide(blocker, ana.phone);
  await ana.call(safetyRoutes.block, { params: { personId: blocked.id } });
  await blocker.call(safetyRoutes.block, { params: { personId: ana.id } });
}

export async function liveFullLife(server: TestServer): Promise<FullLife> {
  const { db, keys } = server.context;
  const [ana, ben, moderator] = await server.joinAll("Anastasia", "Ben", "Mo");
  await makeModerator(moderator);
  await verify(ana, EMAIL);
  await enterByCode(
    server,
    { phone: ana.phone },
    { deviceName: "private: a device", verifier: "mine" },
  );
  const profile = { firstName: "Anastasia", birthDate: "1994-05-17", bio: "profile: keeps bees" };
  const reported = await upload(ana, 4);
  const audiences = { religion: "onlyMe" } as const;
  const body = { ...profile, religion: "private: a faith", audiences, photos: reported };
  await ana.call(profileRoutes.save, { body });

  const id = await connect(ana, ben);
  await say(ana, ben, "message: hello");
  const uuid = randomUUID();
  await say(ben, ana, "Hello back", { uuid });
  await ana.call(chatRoutes.react, { params: { id, uuid }, body: { emoji: "👍" } });
  await ana.call(notificationRoutes.choose, { body: { requests: false } });
  await ana.call(chatRoutes.saveSettings, { body: { typing: true } });
  const about = await ben.call(safetyRoutes.report, {
    body: { targetId: ana.id, reason: "spam", note: "Ben's own words" },
  });
  const by = await ana.call(safetyRoutes.report, {
    body: { targetId: ben.id, reason: "other", note: "report: rude" },
  });
  await moderator.call(moderationRoutes.dismiss, { params: { id: by.id } });

  const [inChat, later] = [await upload(ana, 2), await upload(ana, 2)];
  await say(ana, ben, "", { photo: inChat[0] });
  const regretted = await say(ana, ben, "unsent: a regret", { photo: inChat[1] });
  await ana.call(chatRoutes.unsend, { params: { id, uuid: regretted.id } });
  await ana.call(profileRoutes.save, { body: { ...body, photos: [...reported, later[1] ?? ""] } });
  const asked = await meetPeople(server, ana, ben);
  await fallOut(server, ana);
  await moderator.call(moderationRoutes.suspend, {
    params: { id: about.id },
    body: { message: "private: a warning" },
  });
  await ana.call(moderationRoutes.appeal, { body: { text: "private: an appeal" } });

  const withFiles = async (handles: string[]): Promise<string[]> => {
    const rows = db.selectFrom("photos").select("fileKey").where("handle", "in", handles);
    return [...handles, ...(await rows.execute()).map((row) => row.fileKey)];
  };
  const traces = {
    id: [ana.id],
    name: [ana.firstName],
    identity: [identityHash(keys, ana.phone), identityHash(keys, EMAIL)],
    address: [EMAIL, ana.phone.slice(2)],
    private: ["private: "],
    profile: ["profile: "],
    message: ["message: "],
    unsent: ["unsent: "],
    report: ["report: "],
    reportedPhoto: await withFiles(reported),
    photo: await withFiles(later),
    chatPhoto: await withFiles(inChat),
  };
  return { ana, asked, moderator, traces };
}
