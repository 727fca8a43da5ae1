import { accountRoutes } from "@orbit/contract/api/accounts";
import { chatRoutes, conversationIdOf } from "@orbit/contract/api/chat";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { HOUR } from "@orbit/contract/time";
import { expect, onTestFinished } from "vitest";
import { connect, join, signIn } from "../../../e2e/support/members.ts";
import type { Device } from "./device.ts";
import { meetThroughFaults } from "./meeting.ts";
import { insist, type Trial, until } from "./trial.ts";

const trueTime = Date.now;

async function writeMany(trial: Trial, device: Device, count: number) {
  for (let written = 0; written < count; written++) await trial.write(device);
}

/** Typing is never stored, so a device that was away is not told of it when it catches up. */
async function typeWhileAway(trial: Trial, device: Device) {
  const typist = trial.pick(trial.devices.filter(({ member }) => member.id !== device.member.id));
  const params = { id: conversationIdOf(typist.member.id, device.member.id) };
  const type = () => insist(() => typist.api(chatRoutes.typing, { params }));
  device.setOnline(false);
  await type();
  const { connections, typings } = device;
  device.setOnline(true);
  await until(() => expect(device.connections).toBeGreaterThan(connections));
  expect(device.typings).toBe(typings);
  await until(async () => {
    await type();
    expect(device.typings).toBeGreaterThan(typings);
  });
}

/** The faults that are brought on one at a time, while the others strike calls at random. */
export const faults: Record<string, (trial: Trial, device: Device) => Promise<unknown>> = {
  async "socket gone silent"(trial, device) {
    const before = device.connections;
    device.link.silence();
    for (const writer of trial.devices) await writeMany(trial, writer, 2);
    await until(() => expect(device.connections).toBeGreaterThan(before));
  },

  async "app killed with a full outbox"(trial, device) {
    device.setOnline(false);
    const id = trial.pick(trial.conversationsOf(device.member));
    const draft = { text: `Draft ${trial.expected.size}` };
    device.sync.drafts.edit(id, draft);
    await writeMany(trial, device, 25);
    device.kill();
    device.link.up = true;
    await device.start();
    expect(device.sync.drafts.get(id)).toEqual(draft);
  },

  async "app killed while sending"(trial, device) {
    await writeMany(trial, device, 5);
    device.kill();
    await device.start();
  },

  async "server killed"(trial) {
    for (const device of trial.devices) await writeMany(trial, device, 3);
    await trial.server.stop("SIGKILL");
    for (const device of trial.devices) await writeMany(trial, device, 1);
    await trial.server.start();
  },

  /** Forward and then back with messages queued, which is when a clock could reorder them. */
  async "clock an hour off"(trial, device) {
    onTestFinished(() => {
      Date.now = trueTime;
    });
    device.setOnline(false);
    for (const offset of [HOUR, -HOUR]) {
      Date.now = () => trueTime() + offset;
      await writeMany(trial, device, 5);
      device.kill();
      await device.start();
    }
    device.setOnline(true);
  },

  async "token expired"(trial, device) {
    const before = device.refusals;
    await device.member.call(accountRoutes.signOut);
    await writeMany(trial, device, 5);
    await until(() => expect(device.refusals).toBeGreaterThan(before));
    device.kill();
    device.member = await signIn(trial.server, device.member.phone);
    await device.start();
  },

  "typing to a device that is away": typeWhileAway,
  "server killed during an introduction": meetThroughFaults,

  async "blocked with a message queued"(trial, device) {
    const blocker = await join(trial.server, "Dee");
    const id = await connect(blocker, device.member);
    const { replica, outbox } = device.sync;
    await until(() => expect(replica.chats.conversations).toHaveProperty(id));
    device.setOnline(false);
    const queued = await device.write(id, { text: "Too late" });
    await writeMany(trial, device, 2);
    await blocker.call(safetyRoutes.block, { params: { personId: device.member.id } });
    device.setOnline(true);

    const failed = expect.objectContaining({ id: queued, refusal: "notFound" });
    await until(() => expect(outbox.messages).toContainEqual(failed));
    outbox.remove(queued);
    await until(() => expect(device.disk.has(`outbox/${queued}`)).toBe(false));
  },
};
