import {
  existsSync,
  globSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
} from "node:fs";
import { join } from "node:path";
import { photoRoutes } from "@orbit/contract/api/photos";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { expect, test } from "vitest";
import { listen, openSocket } from "../../server/src/testing/sockets.ts";
import { keepDoing, say, thread } from "../support/chat.ts";
import {
  connect,
  join as joinAs,
  type Member,
  photoStatuses,
  signIn,
  through,
} from "../support/members.ts";
import { portrait } from "../support/photos.ts";
import { orbit, Server } from "../support/server.ts";

async function twoConnected(server: Server) {
  const [ana, ben] = [await joinAs(server, "Ana"), await joinAs(server, "Ben")];
  return { ana, ben, id: await connect(ana, ben), backup: join(server.folder, "backup") };
}

async function replaceOldestPhoto(member: Member, seed: number) {
  const { firstName, birthDate, photos } = await member.call(profileRoutes.own);
  const added = await member.call(photoRoutes.upload, { file: await portrait(seed) });
  const handles = [...photos.slice(1), added].map((photo) => photo.handle);
  await member.call(profileRoutes.save, { body: { firstName, birthDate, photos: handles } });
}

test("a backup taken under load restores to one moment, photos included", async () => {
  await using live = await Server.start();
  const { ana, ben, id, backup } = await twoConnected(live);
  const sent: string[] = [];
  const stops = [
    keepDoing(async (count) => sent.push((await say(ana, id, `message ${count}`)).id)),
    keepDoing((count) => replaceOldestPhoto(ana, count)),
    keepDoing((count) => replaceOldestPhoto(ben, count)),
  ];
  await expect.poll(() => sent.length).toBeGreaterThan(20);
  const before = sent.length;
  await live.orbit("backup", backup);
  expect(sent.length).toBeGreaterThan(before);
  await using restored = new Server();
  await restored.orbit("restore", backup);
  await Promise.all(stops.map((stop) => stop()));

  await restored.start();
  const kept = (await thread(through(restored, ben), id)).map((message) => message.id);
  expect(kept.length).toBeGreaterThanOrEqual(before);
  expect(kept).toEqual(sent.slice(0, kept.length));
  for (const member of [ana, ben]) {
    expect(await photoStatuses(restored, member)).toEqual([200, 200, 200, 200]);
  }
  expect((await signIn(restored, ana.phone)).id).toBe(ana.id);
  for (const folder of [backup, restored.data]) {
    const paths = [folder, ...globSync(`${folder}/**/*`)];
    expect(paths.filter((path) => statSync(path).mode & 0o077)).toEqual([]);
  }
});

test("after a restore every earlier cursor is told to reload, however far the log has since gone", async () => {
  await using server = await Server.start();
  const { ana, ben, id, backup } = await twoConnected(server);
  await server.orbit("backup", backup);

  // The second round holds a cursor from the first restore of the same backup.
  for (let round = 0; round < 2; round++) {
    const socket = await listen({ token: ben.token, server });
    await say(ana, id, "lost in the restore");
    const { cursor } = await socket.next("message");
    await server.stop();
    rmSync(server.data, { recursive: true });
    await server.orbit("restore", backup);
    await server.start();
    for (let count = 0; count < 10; count++) await say(ana, id, "after the restore");

    const returning = await openSocket(server.url, { token: ben.token, after: cursor });
    await returning.next("ready");
    expect(returning.frames.map((frame) => frame.type)).toEqual(["reset", "ready"]);
    await say(ana, id, "live again");
    expect((await returning.next("message")).message.text).toBe("live again");
  }
});

test("nothing is overwritten, and a damaged backup restores nothing", async () => {
  await using server = await Server.start();
  await using target = new Server();
  const { backup } = await twoConnected(server);
  await expect(target.orbit("backup", backup)).rejects.toThrow(/holds no database/);
  await expect(target.orbit("restore", server.data)).rejects.toThrow(/not a finished backup/);
  expect(existsSync(target.data)).toBe(false);
  await server.orbit("backup", backup);
  await expect(server.orbit("backup", backup)).rejects.toThrow(/is not empty/);
  await expect(server.orbit("restore", backup)).rejects.toThrow(/is not empty/);
  for (const command of ["serve", "invite"]) {
    expect((await orbit([command, "--port=0", "--data", backup])).stderr).toMatch(/is a backup/);
  }

  const key = readFileSync(join(backup, "contact.key"), "utf8");
  rmSync(join(backup, "contact.key"));
  await expect(target.orbit("restore", backup)).rejects.toThrow(/contact key is missing/);
  expect(readdirSync(target.data)).toEqual([]);
  await using keyed = new Server({ env: { ORBIT_CONTACT_KEY: key } });
  expect(await keyed.orbit("restore", backup)).toMatch(/^Restored/);

  for (const size of [8192, 0]) {
    truncateSync(join(backup, "orbit.db"), size);
    await expect(target.orbit("restore", backup)).rejects.toThrow(/database is damaged/);
    expect(readdirSync(target.data)).toEqual([]);
  }
  rmSync(globSync(`${backup}/photos/*/*`)[0]!);
  await expect(target.orbit("restore", backup)).rejects.toThrow(/lost 1 of its 24 photo files/);
});
