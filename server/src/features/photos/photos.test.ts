import { photoLimits, photoRoutes, photoUrl } from "@orbit/contract/api/photos";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { HOUR } from "@orbit/contract/time";
import { expect, test, vi } from "vitest";
import { insertAll } from "#platform/database/insert-all";
import { say } from "#testing/chat";
import { deleteMe } from "#testing/contacts";
import { sampleJpeg, uploadSample } from "#testing/photos";
import { startTestServer } from "#testing/test-server";
import { connect } from "#testing/ties";
import { photoFilesOf } from "./own-photos.ts";
import { profilePhotoRows } from "./shared-files.ts";
import { attachPhoto, releasePhotos } from "./uses.ts";

const get = (viewer, handle, headers = {}, size = "full") =>
  fetch(viewer.server.url + photoUrl(handle, size), {
    headers: { authorization: `Bearer ${viewer.token}`, ...headers },
  });
const statusOf = async (...input) => (await get(...input)).status;
const setPhotos = (member, photos) =>
  member.call(profileRoutes.save, {
    body: { firstName: member.firstName, birthDate: "1994-05-17", photos },
  });
const remove = (member, handle) => member.call(photoRoutes.remove, { params: { handle } });

async function filesOf(server, handle = "") {
  await server.jobs.drain();
  return (await Array.fromAsync(server.context.media.keys())).filter((key) =>
    key.startsWith(handle),
  );
}

test("an upload is its owner's alone until it is in their profile", async () => {
  const [ana, ben, stranger] = await (await startTestServer()).joinAll("Ana", "Ben", "Cy");
  await connect(ana, ben);
  const { handle, url } = await uploadSample(ana);
  expect(url).toBe(photoUrl(handle, "full"));
  const statuses = () =>
    Promise.all([ana, ben, stranger].map((viewer) => statusOf(viewer, handle)));
  expect(await statuses()).toEqual([200, 404, 404]);
  await setPhotos(ana, [...ana.photos, handle]);
  expect(await statuses()).toEqual([200, 200, 404]);
  expect(await statusOf(ben, handle, { authorization: "" })).toBe(401);
  expect(await (await get(ben, handle, {}, "huge")).json()).toMatchObject({
    code: "invalid",
    field: "size",
  });
});

test("a cached photo is revalidated, and its URL dies with a block", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await connect(ana, ben);
  const { headers } = await get(ben, ana.photos[0]);
  expect(Object.fromEntries(headers)).toMatchObject({
    "content-type": "image/jpeg",
    "cache-control": "private, no-cache",
  });
  const cached = { "if-none-match": headers.get("etag") };
  expect(await statusOf(ben, ana.photos[0], cached)).toBe(304);
  expect(await statusOf(ben, ana.photos[0], cached, "avatar")).toBe(200);

  await ana.call(safetyRoutes.block, { params: { personId: ben.id } });
  const dead = await get(ben, ana.photos[0], cached);
  expect(dead.status).toBe(404);
  expect(await dead.text()).toBe(await (await get(ben, "missing")).text());
  expect(await statusOf(ana, ben.photos[0])).toBe(404);
});

test("deleting a photo removes its files, and may not leave fewer than four", async () => {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  const { handle } = await uploadSample(ana);
  await setPhotos(ana, [handle, ...ana.photos]);
  expect(await filesOf(server, handle)).toHaveLength(3);
  await expect(remove(ben, handle)).rejects.toMatchObject({ code: "notFound" });

  await remove(ana, handle);
  expect(await filesOf(server, handle)).toEqual([]);
  await expect(remove(ana, ana.photos[0])).rejects.toMatchObject({
    code: "tooFewPhotos",
    field: "photos",
  });
  expect((await ana.call(profileRoutes.own)).photos.map((photo) => photo.handle)).toEqual(
    ana.photos,
  );
});

test("a photo left out of a save is deleted, and one never used is purged after a day", async () => {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  const [kept, dropped, unused] = await Promise.all(
    [1, 2, 3].map(async () => (await uploadSample(ana)).handle),
  );
  await setPhotos(ana, [...ana.photos, kept, dropped]);
  await setPhotos(ana, [...ana.photos, kept]);
  expect(await filesOf(server, dropped)).toEqual([]);

  server.clock.advance(photoLimits.unattachedKeptMs - HOUR);
  expect(await filesOf(server, unused)).toHaveLength(3);
  server.clock.advance(2 * HOUR);
  expect(await filesOf(server, unused)).toEqual([]);
  expect(await filesOf(server, kept)).toHaveLength(3);
  await expect(setPhotos(ana, [...ana.photos, unused])).rejects.toMatchObject({
    code: "unknownPhoto",
    field: "photos.4",
  });
});

test("a photo that only a report holds looks deleted to its owner, and goes with the report", async () => {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  const { handle } = await uploadSample(ana);
  const evidence = { kind: "evidence", usedBy: "report" } as const;
  await setPhotos(ana, [...ana.photos, handle]);
  await server.context.write([ana.id], (tx) => attachPhoto(tx, handle, evidence));
  await remove(ana, handle);

  expect(await statusOf(ana, handle)).toBe(404);
  await expect(remove(ana, handle)).rejects.toMatchObject({ code: "notFound" });
  await expect(setPhotos(ana, [...ana.photos, handle])).rejects.toMatchObject({
    code: "unknownPhoto",
  });
  expect(await Array.fromAsync(photoFilesOf(server.context, ana.id))).toHaveLength(4);

  await uploadSample(ana);
  await deleteMe(ana);
  expect(await filesOf(server)).toEqual(await filesOf(server, handle));
  expect(await filesOf(server)).toHaveLength(3);
  await server.context.write([ana.id], (tx) => releasePhotos(tx, evidence));
  expect(await filesOf(server)).toEqual([]);
});

async function givePhotos({ id, server }, fileKeys, attached = 1) {
  const { photos } = profilePhotoRows(id, fileKeys, server.context.clock.now());
  await server.context.write([id], (tx) =>
    insertAll(
      tx.db,
      "photos",
      photos.map((photo) => ({ ...photo, attached })),
    ),
  );
  return photos.map((photo) => photo.handle);
}

test("files that photos share stay until the last of them goes", async () => {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  const { handle } = await uploadSample(ana);
  const [copy] = await givePhotos(ben, [handle], 0);
  await remove(ana, handle);
  expect(await filesOf(server, handle)).toHaveLength(3);
  await remove(ben, copy);
  expect(await filesOf(server, handle)).toEqual([]);
});

test.each([
  ["photoQuota", photoLimits.perMember - 4, 1],
  ["tooManyUploads", photoLimits.unattached, 0],
])("uploads stop at %s, even when they race", async (code, room, attached) => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await givePhotos(ana, Array(room - 1).fill("shared"), attached);
  const outcomes = await Promise.allSettled([
    uploadSample(ana),
    uploadSample(ana),
    uploadSample(ana),
  ]);
  expect(outcomes.flatMap((outcome) => outcome.reason?.code ?? [])).toEqual([code, code]);
  await uploadSample(ben);
});

test("one upload goes in a limited number of messages, even when they race", async () => {
  const [ana, ben] = await (await startTestServer()).joinAll("Ana", "Ben");
  await connect(ana, ben);
  const outcomes = await Promise.allSettled(
    Array.from({ length: photoLimits.sends + 1 }, () =>
      say(ana, ben, "", { photo: ana.photos[0] }),
    ),
  );
  expect(outcomes.flatMap((outcome) => outcome.reason ?? [])).toMatchObject([
    { code: "unknownPhoto", field: "photo" },
  ]);
  await setPhotos(ana, ana.photos);
});

test("15 MB is the largest upload", async () => {
  const ana = await (await startTestServer()).join("Ana");
  const jpeg = await sampleJpeg();
  const upload = (length) => ana.call(photoRoutes.upload, { file: Buffer.concat([jpeg], length) });
  await upload(photoLimits.bytes);
  await expect(upload(photoLimits.bytes + 1)).rejects.toMatchObject({
    code: "photoTooLarge",
    status: 413,
  });
});

test("a full disk is named, and leaves no part of the photo", async () => {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  const { media, db, log } = server.context;
  const before = await filesOf(server);
  const { put } = media;
  vi.spyOn(log, "error").mockImplementation(() => {});
  vi.spyOn(media, "put")
    .mockImplementationOnce(put)
    .mockRejectedValueOnce(Object.assign(new Error("full"), { code: "ENOSPC" }));
  await expect(uploadSample(ana)).rejects.toMatchObject({ code: "storageFull" });
  expect(await filesOf(server)).toEqual(before);
  expect(await db.selectFrom("photos").select("handle").execute()).toHaveLength(4);
});

test("an upload that races the account's deletion leaves nothing", async () => {
  const server = await startTestServer();
  const ana = await server.join("Ana");
  const { media } = server.context;
  const { put } = media;
  vi.spyOn(media, "put").mockImplementationOnce(async (key, bytes) => {
    await deleteMe(ana);
    await server.jobs.drain();
    await put(key, bytes);
  });
  await expect(uploadSample(ana)).rejects.toMatchObject({ code: "unauthorized" });
  expect(await filesOf(server)).toEqual([]);
});
