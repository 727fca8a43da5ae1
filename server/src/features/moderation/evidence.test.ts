import { chatLimits, chatRoutes } from "@orbit/contract/api/chat";
import { moderationLimits, moderationRoutes as routes } from "@orbit/contract/api/moderation";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { DAY } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { say } from "#testing/chat";
import { deleteMe } from "#testing/contacts";
import type { TestMember } from "#testing/members";
import { uploadSample } from "#testing/photos";
import { block, report, startCase } from "#testing/safety";
import { connect, makeModerator } from "#testing/ties";

async function statusOfPhoto({ server, token }: TestMember, url: string | null | undefined) {
  return (await fetch(server.url + url, { headers: { authorization: `Bearer ${token}` } })).status;
}

function photosOwnedBy({ server, id }: TestMember) {
  return server.context.db.selectFrom("photos").selectAll().where("ownerId", "=", id).execute();
}

test("the profile is kept as the reporter could see it", async () => {
  const { ana, ben, mo } = await startCase();
  await ben.call(profileRoutes.save, {
    body: {
      firstName: "Ben",
      birthDate: "1994-05-17",
      photos: ben.photos,
      bio: "Open",
      religion: "Close",
      sexuality: "Secret",
      audiences: { religion: "connections", sexuality: "onlyMe" },
    },
  });
  const whileConnected = await report(ana, ben);
  await block(ben, ana);
  const afterwards = await report(ana, ben);
  const read = async (params: { id: string }) =>
    JSON.stringify(await mo.call(routes.report, { params }));
  expect((await read(whileConnected)).match(/Open|Close|Secret|1994-/g)).toEqual(["Open", "Close"]);
  expect((await read(afterwards)).match(/Open|Close|Secret|1994-/g)).toEqual(["Open"]);
});

test("it holds the pair's last 50 messages, unsent ones too, and no other chat", async () => {
  const { server, ana, ben, mo } = await startCase();
  const cy = await server.join("Cy");
  await connect(ben, cy);
  for (let number = 1; number <= 50; number++) await say(ana, ben, `${number}`);
  const { id: uuid, conversationId: id } = await say(ben, ana, "A threat");
  await ben.call(chatRoutes.unsend, { params: { id, uuid } });
  await say(ben, cy, "Elsewhere");
  const params = await report(ana, ben);
  await say(ben, ana, "Later");
  const { messages } = (await mo.call(routes.report, { params })).evidence;
  expect(messages).toHaveLength(moderationLimits.evidenceMessages);
  expect(messages[0]).toMatchObject({ text: "2", fromTarget: false, unsent: false });
  expect(messages.at(-1)).toMatchObject({ text: "A threat", fromTarget: true, unsent: true });
});

async function sayAndUnsend(from: TestMember, to: TestMember, text: string, photo?: string) {
  const { id: uuid, conversationId: id } = await say(from, to, text, { photo });
  await from.call(chatRoutes.unsend, { params: { id, uuid } });
}

test("what the target unsent is there however it was buried, for as long as it is held", async () => {
  const { server, ana, ben, mo } = await startCase();
  await sayAndUnsend(ben, ana, "Long ago");
  server.clock.advance(chatLimits.unsentKeptDays * DAY);
  await sayAndUnsend(ana, ben, "The reporter's own");
  await sayAndUnsend(ben, ana, "A threat", (await uploadSample(ben)).handle);
  for (let count = 0; count < 60; count++) await sayAndUnsend(ben, ana, "Unsent filler");
  for (let count = 0; count < 49; count++) await say(ben, ana, "Filler");
  const params = await report(ana, ben);
  server.clock.advance(chatLimits.unsentKeptDays * DAY);
  await server.jobs.drain();

  const { messages } = (await mo.call(routes.report, { params })).evidence;
  expect(messages.map(({ text }) => text)).toEqual([
    "A threat",
    ...Array(60).fill("Unsent filler"),
    ...Array(49).fill("Filler"),
  ]);
  expect(await statusOfPhoto(mo, messages[0]?.photoUrl)).toBe(200);
});

test("nobody can unsend more than a report takes", async () => {
  const { server, ana, ben, mo } = await startCase();
  for (let count = 1; count < chatLimits.unsentHeld; count++)
    await sayAndUnsend(ben, ana, "Before");
  await sayAndUnsend(ben, ana, "A threat");
  await expect(sayAndUnsend(ben, ana, "After")).rejects.toMatchObject({ code: "unsendLimit" });
  await sayAndUnsend(ana, ben, "The limit is each person's own");
  const { evidence } = await mo.call(routes.report, { params: await report(ana, ben) });
  expect(evidence.messages).toHaveLength(chatLimits.unsentHeld + 2);

  server.clock.advance(chatLimits.unsentKeptDays * DAY);
  await sayAndUnsend(ben, ana, "A week later");
});

test("it outlives the target's deletion, for moderators alone, until 90 days after closing", async () => {
  const { server, ana, ben, mo } = await startCase();
  await makeModerator(ana);
  await say(ben, ana, "Look", { photo: (await uploadSample(ben)).handle });
  const params = await report(ana, ben);
  const { evidence } = await mo.call(routes.report, { params });
  await deleteMe(ben);
  server.clock.advance(200 * DAY);
  await server.jobs.drain();
  await mo.call(routes.dismiss, { params });
  server.clock.advance(89 * DAY);
  await server.jobs.drain();

  expect(await mo.call(routes.report, { params })).toMatchObject({ evidence, targetName: null });
  const urls = [evidence.profile?.photos[0]?.url, evidence.messages[0]?.photoUrl];
  const cy = await server.join("Cy");
  for (const url of urls) {
    expect(await statusOfPhoto(mo, url)).toBe(200);
    for (const other of [ana, cy]) expect(await statusOfPhoto(other, url)).toBe(404);
  }

  server.clock.advance(2 * DAY);
  await server.jobs.drain();
  await expect(mo.call(routes.report, { params })).rejects.toMatchObject({ code: "notFound" });
  expect(await photosOwnedBy(ben)).toEqual([]);
});

test("leaving before a report hides no recent chat photo, for as long as it is held", async () => {
  const { server, ana, ben, mo } = await startCase();
  const upload = async () => (await uploadSample(ben)).handle;
  await say(ben, ana, "Long ago", { photo: await upload() });
  server.clock.advance(moderationLimits.recentlySentMs);
  await say(ben, ana, "Shown", { photo: await upload() });
  await say(ben, ana, "From the profile", { photo: ben.photos[0] });
  await sayAndUnsend(ben, ana, "Unsent", await upload());
  await deleteMe(ben);
  server.clock.advance((chatLimits.unsentKeptDays - 1) * DAY);
  await server.jobs.drain();
  const statuses = async (params, viewer) => {
    const { messages } = (await mo.call(routes.report, { params })).evidence;
    return Promise.all(messages.map(({ photoUrl }) => photoUrl && statusOfPhoto(viewer, photoUrl)));
  };
  const inTime = await report(ana, ben);
  expect(await statuses(inTime, ana)).toEqual([null, 404, 404, 404]);

  server.clock.advance(DAY);
  await server.jobs.drain();
  expect(await statuses(inTime, mo)).toEqual([null, 200, 200, 200]);
  expect(await statuses(await report(ana, ben), mo)).toEqual([null, null, null, null]);
});

test("a held photo that nobody reports is shown to nobody, and then goes", async () => {
  const { server, ana, ben, mo } = await startCase();
  const { handle, url } = await uploadSample(ben);
  await say(ben, ana, "", { photo: handle });
  await deleteMe(ben);
  for (const viewer of [ana, mo]) expect(await statusOfPhoto(viewer, url)).toBe(404);

  server.clock.advance(chatLimits.unsentKeptDays * DAY);
  await server.jobs.drain();
  expect(await photosOwnedBy(ben)).toEqual([]);
});

test("no photo is held for a reader who has left", async () => {
  const { ana, ben } = await startCase();
  await say(ben, ana, "", { photo: (await uploadSample(ben)).handle });
  await deleteMe(ana);
  await deleteMe(ben);
  expect(await photosOwnedBy(ben)).toEqual([]);
});
