import { notificationRoutes as routes } from "@orbit/contract/api/notifications";
import { expect, test } from "vitest";
import { generateVAPIDKeys } from "web-push";
import { readSettings } from "#platform/settings";
import { say, startChat } from "#testing/chat";
import { deleteMe } from "#testing/contacts";
import { addressesIn, deliver, register, standIns, startPushing } from "#testing/push";
import { PushStandIns } from "#testing/push-services";
import { startTestServer } from "#testing/test-server";
import { mayPushTo } from "./services.ts";

test("while push is off, no address is taken and nothing follows the log", async () => {
  const { server, ben } = await startChat();
  expect(await ben.call(routes.pushServices)).toEqual({ expo: false, webKey: null });
  for (const service of ["expo", "web"] as const)
    await expect(register(ben, service)).rejects.toMatchObject({ code: "pushUnavailable" });
  expect(server.push).toBeUndefined();
});

test.each([
  ["https://fcm.googleapis.com/fcm/send/abc", true],
  ["https://updates.push.services.mozilla.com/wpush/v2/abc", true],
  ["https://web.push.apple.com/abc", true],
  ["https://wns2-par02p.notify.windows.com/w/?token=abc", true],
  ["http://fcm.googleapis.com/fcm/send/abc", false],
  ["https://fcm.googleapis.com:8443/abc", false],
  ["https://fcm.googleapis.com.example.org/abc", false],
  ["https://fcm.googleapis.com@example.org/abc", false],
  ["https://name@fcm.googleapis.com/abc", false],
  ["https://example.org/fcm.googleapis.com", false],
  ["https://[", false],
])("the endpoint %s is accepted: %s", (address, accepted) => {
  expect(mayPushTo(readSettings(standIns.environment), { service: "web", address })).toBe(accepted);
});

test("an unlisted endpoint or a key off the curve is refused, and the old address stays", async () => {
  using unlisted = await PushStandIns.start();
  const { server, ben, device } = await startPushing("web");
  const elsewhere = unlisted.newDevice("web").address;
  await expect(ben.call(routes.savePushAddress, { body: elsewhere })).rejects.toMatchObject({
    code: "pushUnavailable",
    field: "address",
  });
  const body = { ...device.address, p256dh: `B${"A".repeat(86)}` };
  await expect(ben.call(routes.savePushAddress, { body })).rejects.toMatchObject({
    field: "p256dh",
  });
  expect(await addressesIn(server)).toEqual([device.address.address]);
});

test("a device that passes to another member hears nothing more of the first", async () => {
  const { server, ana, ben, device } = await startPushing("expo");
  await (await server.join("Cy")).call(routes.savePushAddress, { body: device.address });
  await say(ana, ben, "Hello");
  await deliver(server);
  expect(device.shown).toEqual([]);
});

test("a new address replaces the old, and goes with the account", async () => {
  const { server, ben } = await startPushing("expo");
  const { address } = await register(ben, "expo");
  expect(await addressesIn(server)).toEqual([address.address]);
  await deleteMe(ben);
  expect(await addressesIn(server)).toEqual([]);
});

test.each([
  [{ VAPID_PRIVATE_KEY: generateVAPIDKeys().privateKey }, "are not a pair"],
  [{ VAPID_PRIVATE_KEY: "short" }, "private key"],
  [{ VAPID_SUBJECT: "operator@example.org" }, "subject"],
])("wrong VAPID settings stop the start (%#)", async (wrong, reason) => {
  const environment = { ...standIns.environment, ...wrong };
  await expect(startTestServer({ environment })).rejects.toThrow(reason);
});
