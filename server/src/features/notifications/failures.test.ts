import { notificationRoutes } from "@orbit/contract/api/notifications";
import { HOUR, MINUTE } from "@orbit/contract/time";
import { expect, test } from "vitest";
import { noticeSent } from "#features/moderation/notices";
import { say } from "#testing/chat";
import { addressesIn, deliver, register, standIns, startPushing } from "#testing/push";
import { enterByCode } from "#testing/sign-in";

async function pushOnce(service: "expo" | "web", trouble: object) {
  const scene = await startPushing(service);
  Object.assign(scene.device, trouble);
  await say(scene.ana, scene.ben, "Hello");
  await deliver(scene.server);
  return scene;
}

test.each([
  ["expo", { ticketError: "DeviceNotRegistered" }],
  ["web", { refusal: { status: 404 } }],
  ["web", { refusal: { status: 410 } }],
] as const)("%s drops an address after %j", async (service, trouble) => {
  const { server } = await pushOnce(service, trouble);
  expect(await addressesIn(server)).toEqual([]);
});

test("a token that its receipt calls dead is dropped", async () => {
  const { server } = await pushOnce("expo", { receiptError: "DeviceNotRegistered" });
  await deliver(server, 10 * MINUTE);
  expect(await addressesIn(server)).toHaveLength(1);
  await deliver(server, 5 * MINUTE);
  expect(await addressesIn(server)).toEqual([]);
});

test("a token that was saved again since survives an old receipt", async () => {
  const { server, ben, device } = await pushOnce("expo", { receiptError: "DeviceNotRegistered" });
  await ben.call(notificationRoutes.savePushAddress, { body: device.address });
  await deliver(server, HOUR);
  expect(await addressesIn(server)).toHaveLength(1);
});

test.each([
  ["expo", { ticketError: "InvalidCredentials" }, "InvalidCredentials"],
  ["expo", { receiptError: "InvalidCredentials" }, "InvalidCredentials"],
  ["web", { refusal: { status: 403 } }, "403"],
  ["web", { refusal: { status: 307, headers: { location: "/web/elsewhere" } } }, "307"],
] as const)("%s logs %j by its code, and keeps the address", async (service, trouble, code) => {
  const { server, device } = await pushOnce(service, trouble);
  await deliver(server, HOUR);
  expect(device.shown).toEqual([]);
  expect(await addressesIn(server)).toHaveLength(1);
  expect(server.logged.join()).toContain(`"code":"${code}"`);
  expect(server.logged.join()).not.toContain(device.address.address);
});

test("a busy service is tried again when it asks, for only the devices that were missed", async () => {
  const { server, ana, ben, device } = await startPushing("web");
  const other = await register(await enterByCode(server, { phone: ben.phone }), "web");
  device.refusal = { status: 429, headers: { "retry-after": "600" } };
  await say(ana, ben, "Hello");
  await deliver(server);
  await deliver(server, 5 * MINUTE);
  expect([device.shown.length, other.shown.length]).toEqual([0, 1]);
  await deliver(server, 5 * MINUTE);
  expect([device.shown.length, other.shown.length]).toEqual([1, 1]);
});

test("Expo is tried again after an outage and after a ticket's rate limit", async () => {
  standIns.expoFailures.push(503);
  const { server, device } = await pushOnce("expo", { ticketError: "MessageRateExceeded" });
  await deliver(server, MINUTE);
  expect(device.shown).toEqual([]);
  await deliver(server, MINUTE);
  expect(device.shown).toHaveLength(1);
});

test("a push is given up after five tries", async () => {
  standIns.expoFailures.push(500, 500, 500, 500, 500);
  const { server, device } = await pushOnce("expo", {});
  for (let hours = 0; hours < 6; hours++) await deliver(server, HOUR);
  expect([standIns.expoFailures, device.shown]).toEqual([[], []]);
});

test("a crowd is pushed to within Expo's limits, past a token of another app", async () => {
  const { server } = await startPushing("expo");
  const crowd = await server.joinAll(...Array.from({ length: 120 }, () => "Sam"));
  const devices = await Promise.all(crowd.map((member) => register(member, "expo")));
  Object.assign(devices[7] ?? {}, { project: "@someone/else" });
  await server.context.write([], async (tx) => {
    for (const { id } of crowd) tx.publish(noticeSent, id, null);
  });
  await deliver(server);
  expect(devices.map(({ shown }) => shown.length)).toEqual(crowd.map(() => 1));
});
