import { notificationRoutes } from "@orbit/contract/api/notifications";
import pg from "pg";
import { expect, test } from "vitest";
import { PushStandIns } from "../../server/src/testing/push-services.ts";
import { listen } from "../../server/src/testing/sockets.ts";
import { createTestDatabase } from "../../server/src/testing/test-database.ts";
import { say } from "../support/chat.ts";
import { connect, join, signIn } from "../support/members.ts";
import { Server } from "../support/server.ts";
import { clusterSettings } from "./cluster.ts";

test("a device is pushed to once, and only while no process holds its socket", async () => {
  using standIns = await PushStandIns.start();
  await using database = (await createTestDatabase())!;
  const env = { ...clusterSettings(database.url), ...standIns.environment };
  await using one = await Server.start({ env });
  await using two = await Server.start({ env });
  const [ana, ben] = [await join(one, "Ana"), await join(one, "Ben")];
  const id = await connect(ana, ben);
  const [phone, browser] = [standIns.newDevice("expo"), standIns.newDevice("web")];
  await ben.call(notificationRoutes.savePushAddress, { body: phone.address });
  const elsewhere = await signIn(one, ben.phone);
  await elsewhere.call(notificationRoutes.savePushAddress, { body: browser.address });

  // A process records its sockets a moment after they open or close.
  async function recordedSockets() {
    const client = new pg.Client(database.url);
    await client.connect();
    const found = await client.query('select 1 from "openSockets"').finally(() => client.end());
    return found.rowCount;
  }

  const socket = await listen({ token: ben.token, server: two });
  await expect.poll(recordedSockets).toBe(1);
  await say(ana, id, "One");
  await expect.poll(() => browser.shown).toHaveLength(1);
  socket.ws.close();
  await socket.closed;
  await expect.poll(recordedSockets).toBe(0);
  await say(ana, id, "Two");
  await expect.poll(() => Math.min(phone.shown.length, browser.shown.length - 1)).toBe(1);

  await Promise.all([one.stop(), two.stop()]);
  expect([phone.shown.length, browser.shown.length]).toEqual([1, 2]);
});
