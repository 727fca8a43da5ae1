import { connectionRoutes } from "@orbit/contract/api/connections";
import { invitationRoutes } from "@orbit/contract/api/invitations";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { expect, test } from "vitest";
import { gridOf, hide, share } from "#testing/contacts";
import type { TestMember } from "#testing/members";
import { block, report } from "#testing/safety";
import { listen } from "#testing/sockets";
import { startTestServer } from "#testing/test-server";

async function ask(from: TestMember, to: TestMember) {
  await share(from, to.phone);
  await from.call(connectionRoutes.request, { body: { toId: to.id } });
}

async function followLink(guest: TestMember, inviter: TestMember) {
  const { id: code } = await inviter.call(invitationRoutes.create, { body: {} });
  await guest.call(invitationRoutes.accept, { params: { code } });
  await guest.server.jobs.drain();
}

function setPaused(member: TestMember, paused: boolean) {
  return member.call(privacyRoutes.update, { body: { paused } });
}

test("a link does not accept the request of someone who has paused", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await ask(ana, ben);
  await setPaused(ana, true);
  await followLink(ben, ana);
  expect(await gridOf(ben)).toEqual([]);
  await setPaused(ana, false);
  expect(await gridOf(ben)).toEqual(["Ana:requester"]);
});

test("blocking someone who has vanished brings the same events, whether they blocked or hid", async () => {
  const [ben, blocker, hider] = await (await startTestServer()).joinAll("Ben", "Ana", "Cy");
  for (const person of [blocker, hider]) await ask(ben, person);
  await block(blocker, ben);
  await hide(hider, ben.phone);
  async function eventsFromBlocking(person: TestMember) {
    const before = (await listen(ben, 0)).frames.length;
    await block(ben, person);
    return (await listen(ben, 0)).frames.length - before;
  }
  expect([await eventsFromBlocking(blocker), await eventsFromBlocking(hider)]).toEqual([1, 1]);
});

test("a name that was changed during a pause stays unseen", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await ask(ana, ben);
  await setPaused(ana, true);
  const body = { firstName: "Anita", birthDate: "1994-05-17", photos: ana.photos };
  await ana.call(profileRoutes.save, { body });
  await block(ben, ana);
  for (const list of [safetyRoutes.blocked, safetyRoutes.past])
    expect((await ben.call(list)).items).toMatchObject([{ firstName: "Ana" }]);
});

test("a request that was withheld leaves its sender a stranger", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await hide(ana, ben.phone);
  await followLink(ana, ben);
  for (const act of [report, block])
    await expect(act(ben, ana)).rejects.toMatchObject({ code: "notFound" });
});
