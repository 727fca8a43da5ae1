import { accountRoutes } from "@orbit/contract/api/accounts";
import { connectionLimits, connectionRoutes } from "@orbit/contract/api/connections";
import { invitationLimits, invitationRoutes } from "@orbit/contract/api/invitations";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { DAY, MINUTE } from "@orbit/contract/time";
import { describe, expect, test } from "vitest";
import { setStatus } from "#features/accounts/users";
import { exportConnections } from "#features/connections/member-data";
import { block } from "#features/safety/blocks";
import { deleteMe, gridOf, hashesOf, hide } from "#testing/contacts";
import { nextPhone, type TestMember } from "#testing/members";
import { uploadSample } from "#testing/photos";
import { lastCode, startSmtp } from "#testing/senders";
import { enter, enterByCode, PASSWORD, printedCode, type SignedIn } from "#testing/sign-in";
import { listen } from "#testing/sockets";
import { startTestServer, type TestServer } from "#testing/test-server";
import { saveContact } from "#testing/ties";
import { createInvitation } from "./invitations.ts";

async function invite(inviter: SignedIn, body = {}) {
  return (await inviter.call(invitationRoutes.create, { body })).id;
}

async function requesters(server: TestServer, member: SignedIn) {
  await server.jobs.drain();
  return (await member.call(connectionRoutes.incoming)).items.map(
    (request) => request.person.firstName,
  );
}

async function sentBy(server: TestServer, member: SignedIn) {
  await server.jobs.drain();
  return (await member.call(connectionRoutes.sent)).items;
}

async function onboard(member: SignedIn, firstName: string) {
  const photos = await Promise.all(
    [1, 2, 3, 4].map(async () => (await uploadSample(member)).handle),
  );
  await member.call(profileRoutes.save, { body: { firstName, birthDate: "1990-01-01", photos } });
  await member.call(profileRoutes.complete, { body: { acceptTerms: true } });
}

const accept = (member: SignedIn, code: string) =>
  member.call(invitationRoutes.accept, { params: { code } });
const preview = (server: TestServer, code: string) =>
  server.anonymous(invitationRoutes.preview, { params: { code } });
const gone = { code: "invitationGone" };

describe("an invitation", () => {
  test("shows a first name, outlasts a slow sign-up, and ends in a request", async () => {
    const server = await startTestServer();
    const ana = await server.join("Ana");
    const invitation = await invite(ana);
    expect(await preview(server, invitation)).toEqual({ firstName: "Ana" });

    const ben = await enterByCode(server, { phone: nextPhone() }, { invitation });
    server.clock.advance(10 * DAY);
    expect(await requesters(server, ana)).toEqual([]);
    await onboard(ben, "Ben");
    expect(await requesters(server, ana)).toEqual(["Ben"]);
    await expect(ben.call(profileRoutes.person, { params: { id: ana.id } })).rejects.toMatchObject({
      status: 404,
    });
  });

  test("has limited uses, one a person, even in a race", async () => {
    const server = await startTestServer();
    const [ana, ben, ...others] = await server.joinAll("Ana", "Ben", "Cleo", "Dev", "Eve");
    const code = await invite(ana, { maxUses: 2 });
    await expect(accept(ana, code)).rejects.toMatchObject({ code: "ownInvitation" });
    await Promise.all([accept(ben, code), accept(ben, code)]);
    expect((await ana.call(invitationRoutes.list)).items).toMatchObject([{ uses: 1, maxUses: 2 }]);
    await Promise.allSettled(others.map((member) => accept(member, code)));
    expect(await requesters(server, ana)).toHaveLength(2);
    await expect(preview(server, code)).rejects.toMatchObject(gone);
    expect((await ana.call(invitationRoutes.list)).items).toEqual([]);
  });

  test("ends alike when it expires, is revoked, or its inviter is suspended or deleted", async () => {
    const server = await startTestServer();
    const [ana, ben, cleo, dev] = await server.joinAll("Ana", "Ben", "Cleo", "Dev");
    const revoked = { params: { code: await invite(ana) } };
    const codes = [
      revoked.params.code,
      await invite(ana, { days: 1 }),
      await invite(ben),
      await invite(cleo),
    ];
    await expect(dev.call(invitationRoutes.revoke, revoked)).rejects.toMatchObject({ status: 404 });
    for (const code of codes) await preview(server, code);

    await ana.call(invitationRoutes.revoke, revoked);
    server.clock.advance(DAY);
    await server.context.write([ben.id], (tx) => setStatus(tx, ben.id, "suspended"));
    await deleteMe(cleo);
    for (const code of [...codes, "unknown"]) {
      await expect(preview(server, code)).rejects.toMatchObject(gone);
      await expect(accept(dev, code)).rejects.toMatchObject(gone);
    }
    await enterByCode(server, { phone: nextPhone() }, { invitation: codes[0] });
  });

  test("does not get past a block, or reveal one", async () => {
    const server = await startTestServer();
    const [ana, blocked, welcome] = await server.joinAll("Ana", "Ben", "Cleo");
    await saveContact(ana, blocked);
    await server.context.write([ana.id, blocked.id], (tx) => block(tx, ana.id, blocked.id));
    const code = await invite(ana);
    expect(await accept(blocked, code)).toEqual(await accept(welcome, code));
    expect(await requesters(server, ana)).toEqual(["Cleo"]);
    const heardBy = async (guest: TestMember) =>
      (await listen(guest, 0)).frames.map((frame) => frame.type);
    expect(await heardBy(blocked)).toEqual(await heardBy(welcome));
    for (const guest of [blocked, welcome]) {
      await accept(guest, await invite(ana));
      const sent = await sentBy(server, guest);
      expect(sent).toMatchObject([{ person: { firstName: "Ana", avatarUrl: null } }]);
      const exported = exportConnections(server.context, guest.id)["requests-sent"];
      expect(await Array.fromAsync(exported!)).toMatchObject([{ firstName: "Ana" }]);
      await guest.call(connectionRoutes.cancel, { params: { id: sent[0]!.id } });
      expect(await sentBy(server, guest)).toEqual([]);
    }
    expect(await gridOf(ana)).toEqual([]);
  });

  test("shows nobody to an inviter whom they hide from", async () => {
    const server = await startTestServer();
    const [ben, member] = await server.joinAll("Ben", "Cleo");
    const invitation = await invite(ben);
    const newcomer = await enterByCode(server, { phone: nextPhone() }, { invitation });
    const body = { hashes: hashesOf(ben, [ben.phone]) };
    for (const guest of [newcomer, member]) await guest.call(privacyRoutes.hide, { body });
    await onboard(newcomer, "Ana");
    await accept(member, invitation);
    expect(await requesters(server, ben)).toEqual([]);
    expect(await gridOf(ben)).toEqual([]);
    expect(await sentBy(server, newcomer)).toMatchObject([{ person: { firstName: "Ben" } }]);
  });

  test.each(["guest", "inviter"])(
    "that is withheld gives way to the %s's own request",
    async (by) => {
      const server = await startTestServer();
      const [ana, ben] = await server.joinAll("Ana", "Ben");
      await hide(ana, ben.phone);
      await accept(ana, await invite(ben));
      await server.jobs.drain();
      if (by === "guest") {
        await saveContact(ana, ben);
        const { id } = await ana.call(connectionRoutes.request, { body: { toId: ben.id } });
        expect(await sentBy(server, ana)).toMatchObject([{ id }]);
      } else {
        await accept(ben, await invite(ana));
        const [{ id }] = await sentBy(server, ben);
        await ana.call(connectionRoutes.accept, { params: { id }, body: {} });
        expect(await sentBy(server, ana)).toEqual([]);
      }
    },
  );

  test("asks a paused member to resume, and still works once they have", async () => {
    const server = await startTestServer();
    const [ana, ben] = await server.joinAll("Ana", "Ben");
    const code = await invite(ana, { maxUses: 1 });
    await ben.call(privacyRoutes.update, { body: { paused: true } });
    await expect(accept(ben, code)).rejects.toMatchObject({ code: "paused" });
    await ben.call(privacyRoutes.update, { body: { paused: false } });
    await accept(ben, code);
    expect(await requesters(server, ana)).toEqual(["Ben"]);
  });

  test("waits for a paused member who signs in through it to resume", async () => {
    const server = await startTestServer();
    const [ana, ben] = await server.joinAll("Ana", "Ben");
    await ben.call(privacyRoutes.update, { body: { paused: true } });
    await enterByCode(server, { phone: ben.phone }, { invitation: await invite(ana) });
    expect(await requesters(server, ana)).toEqual([]);
    await ben.call(privacyRoutes.update, { body: { paused: false } });
    expect(await requesters(server, ana)).toEqual(["Ben"]);
  });

  test("waits out the daily request limit, with no more jobs than it began with", async () => {
    const server = await startTestServer();
    const [ana, ben, ...inviters] = await server.joinAll("Ana", "Ben", "Cleo", "Dev", "Eve");
    await saveContact(ana, ben);
    for (let count = 0; count < connectionLimits.requestsPerDay; count++) {
      const { id } = await ana.call(connectionRoutes.request, { body: { toId: ben.id } });
      await ana.call(connectionRoutes.cancel, { params: { id } });
      server.clock.advance(MINUTE);
    }
    for (const inviter of inviters) await accept(ana, await invite(inviter));
    await server.jobs.drain();
    server.clock.advance(DAY - connectionLimits.requestsPerDay * MINUTE);

    const jobs = server.context.db.selectFrom("jobs").where("name", "=", "requestInviters");
    for (let sent = 1; sent <= inviters.length; sent++) {
      expect(await sentBy(server, ana)).toHaveLength(sent);
      expect((await jobs.select("id").execute()).length).toBeLessThanOrEqual(inviters.length);
      server.clock.advance(MINUTE);
    }
  });

  test("asks once, however often it is opened", async () => {
    const server = await startTestServer();
    const [ana, ben] = await server.joinAll("Ana", "Ben");
    const code = await invite(ana);
    await accept(ben, code);
    await server.jobs.drain();
    const [request] = (await ana.call(connectionRoutes.incoming)).items;
    await ana.call(connectionRoutes.decline, { params: { id: request!.id } });
    await accept(ben, code);
    await accept(ben, await invite(ana));
    expect(await requesters(server, ana)).toEqual([]);
  });

  test("is refused past its limits", async () => {
    const server = await startTestServer();
    const ana = await server.join("Ana");
    await expect(invite(ana, { days: 31 })).rejects.toMatchObject({ status: 400, field: "days" });
    await Promise.all(Array.from({ length: invitationLimits.openPerMember }, () => invite(ana)));
    await expect(invite(ana)).rejects.toMatchObject({ code: "invitationLimit" });
    server.clock.advance(40 * DAY);
    await server.jobs.drain();
    expect(await server.context.db.selectFrom("invitations").select("id").execute()).toEqual([]);
  });
});

describe("admission", () => {
  test("by invitation: the operator's link admits the first member, who needs none to return", async () => {
    const server = await startTestServer({ environment: { ORBIT_INVITE_ONLY: "true" } });
    expect(server.printed).toEqual([expect.stringContaining("orbit invite")]);
    const phone = nextPhone();
    const code = await printedCode(server, { phone });
    await expect(enter(server, { phone, code })).rejects.toMatchObject({
      code: "invitationNeeded",
    });

    const { id: invitation } = await server.context.write([], (tx) =>
      createInvitation(tx, null, { maxUses: 1, days: 1 }),
    );
    expect(await preview(server, invitation)).toEqual({ firstName: null });
    const first = await enter(server, { phone, code, invitation });
    await expect(
      enterByCode(server, { email: "ben@example.com" }, { invitation }),
    ).rejects.toMatchObject(gone);
    expect((await enterByCode(server, { phone })).id).toBe(first.id);
  });

  test("by domain, with mail alone: no numbers are needed, and a shared domain is no tie", async () => {
    await using smtp = await startSmtp();
    const server = await startTestServer({
      environment: { ...smtp.env, ORBIT_EMAIL_DOMAINS: "Example.edu, @example.org" },
    });
    async function proof(email: string) {
      await server.anonymous(accountRoutes.sendCode, { body: { email } });
      return { email, code: lastCode(smtp) };
    }
    const join = async (email: string, invitation?: string) =>
      enter(server, { ...(await proof(email)), password: PASSWORD, invitation });
    const [ana, ben] = [await join("ana@example.edu"), await join("ben@example.edu")];
    await Promise.all([onboard(ana, "Ana"), onboard(ben, "Ben")]);
    expect(await gridOf(ana as TestMember)).toHaveLength(0);

    const refused = { code: "domainNotAdmitted" };
    await join("cleo@example.org");
    for (const email of [
      "eve@notexample.edu",
      "eve@example.edu.example.com",
      "eve@sub.example.edu",
    ])
      await expect(join(email, await invite(ana))).rejects.toMatchObject(refused);
    const body = await proof("ana@example.com");
    await expect(ana.call(accountRoutes.setEmail, { body })).rejects.toMatchObject(refused);
  });

  test("by domain, a + tag makes no second address out of one mailbox", async () => {
    const server = await startTestServer({ environment: { ORBIT_EMAIL_DOMAINS: "example.edu" } });
    await expect(enterByCode(server, { email: "ben+2@example.edu" })).rejects.toMatchObject({
      code: "emailTagged",
      field: "email",
    });
    await enterByCode(await startTestServer(), { email: "ben+2@example.edu" });
  });

  test("by domain, a number alone admits nobody new", async () => {
    const server = await startTestServer({ environment: { ORBIT_EMAIL_DOMAINS: "example.edu" } });
    const earlier = await server.join("Ana");
    await expect(enterByCode(server, { phone: nextPhone() })).rejects.toMatchObject({
      code: "domainNotAdmitted",
    });
    expect((await enterByCode(server, { phone: earlier.phone })).id).toBe(earlier.id);
  });
});
