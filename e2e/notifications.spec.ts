import { notificationRoutes } from "@orbit/contract/api/notifications";
import type { Page } from "@playwright/test";
import { PushStandIns } from "../server/src/testing/push-services.ts";
import { say } from "./support/chat.ts";
import { goLive } from "./support/live.ts";
import { connect, expect, request, screenshot, test } from "./support/test.ts";

const banners = (page: Page) => page.locator("[data-sonner-toast]");

test("a toggle is kept, and silences only its own kind", async ({ people }) => {
  const [ana, ben, cy] = [
    await people.join("Ana"),
    await people.join("Ben"),
    await people.join("Cy"),
  ];
  const id = await connect(ana, ben);
  const page = await ana.open("/settings");
  await page.getByText("Notifications", { exact: true }).click();
  const messages = page.getByRole("switch", { name: /^Messages/ });
  await messages.click();
  await expect(messages).not.toBeChecked();
  await expect(page.getByRole("switch", { name: /^Moderation/ })).toHaveCount(0);
  await screenshot(page, "notifications");
  await goLive(page);
  await expect(messages).not.toBeChecked();
  expect(await ana.call(notificationRoutes.choices)).toMatchObject({
    messages: false,
    requests: true,
  });

  await say(ben, id, "Not announced");
  await request(cy, ana);
  await expect(banners(page)).toHaveText([/New request.*Cy.* wants to connect/]);
  await banners(page).hover({ force: true });
  await screenshot(page, "notification-banner");
  await banners(page).getByRole("button", { name: "Open" }).click();
  await expect(page.getByRole("button", { name: /Accept .?Cy/ })).toBeVisible();
});

test("a message is announced, unless its chat is on screen", async ({ people }) => {
  const [ana, ben, cy] = [
    await people.join("Ana"),
    await people.join("Ben"),
    await people.join("Cy"),
  ];
  const [withBen, withCy] = [await connect(ana, ben), await connect(ana, cy)];
  const page = await ana.open(`/chat/${withBen}`);
  await goLive(page);

  await say(ben, withBen, "Right here");
  await say(cy, withCy, "<b>Lunch?</b>");
  await expect(banners(page)).toHaveText(["Cy<b>Lunch?</b>Open"]);
  await banners(page).getByRole("button", { name: "Open" }).click();
  await expect(page.getByRole("region", { name: /Messages with .?Cy/ })).toContainText("Lunch?");
});

test("a closed browser is pushed to, and its worker shows the push", async ({ privateServer }) => {
  using standIns = await PushStandIns.start();
  const { server, people } = await privateServer({ env: standIns.environment });
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  const id = await connect(ana, ben);
  const device = standIns.newDevice("web");
  // A page of the site that is not the app, and so has no socket.
  const page = await ana.open("/healthz", { serviceWorkers: "allow" });
  const context = page.context();
  // Subscribing would call the browser maker's service, and nobody is there to answer the prompt.
  await context.exposeFunction("allowNotifications", () =>
    context.grantPermissions(["notifications"]),
  );
  await context.addInitScript(`
    const { address: endpoint, ...keys } = ${JSON.stringify(device.address)};
    PushManager.prototype.subscribe = async () => ({ endpoint, toJSON: () => ({ keys }) });
    Notification.requestPermission = () => allowNotifications();
  `);
  const app = await ana.open("/settings/notifications");
  await expect(app.getByText("Off for this device")).toBeVisible();
  const saved = app.waitForResponse((reply) => reply.request().method() === "PUT" && reply.ok());
  await app.getByRole("button", { name: "Turn on notifications" }).click();
  await saved;
  await expect(app.getByText(/while Orbit is closed too/)).toBeVisible();
  await screenshot(app, "notifications-on");
  await app.close();

  await say(ben, id, "Are you there?");
  await expect.poll(() => device.shown).toHaveLength(1);
  const devTools = await context.newCDPSession(page);
  const registered = new Promise<string>((resolve) =>
    devTools.on(
      "ServiceWorker.workerRegistrationUpdated",
      ({ registrations: [first] }) => first && resolve(first.registrationId),
    ),
  );
  await devTools.send("ServiceWorker.enable");
  const push = {
    origin: server.url,
    registrationId: await registered,
    data: JSON.stringify(device.shown[0]),
  };
  const shown = `navigator.serviceWorker.ready
    .then((worker) => worker.getNotifications())
    .then((all) => all.map(({ title, tag }) => [title, tag]))`;
  // Chromium now and then lists nothing after a push from DevTools. The tag keeps a repeat to one.
  await expect(async () => {
    await devTools.send("ServiceWorker.deliverPushMessage", push);
    await page.waitForTimeout(500);
    expect(await page.evaluate(shown)).toEqual([["New message", `/chat/${id}`]]);
  }).toPass();

  await page.close();
  const reopened = await ana.open("/");
  await expect(reopened.getByRole("tab", { name: /^Inbox/ })).toBeVisible();
  // The browser lets only a real tap move the focus.
  await context
    .serviceWorkers()[0]
    ?.evaluate(`registration.getNotifications().then(([notification]) => {
    WindowClient.prototype.focus = () => {};
    dispatchEvent(Object.assign(new Event("notificationclick"), { notification, waitUntil() {} }));
  })`);
  await expect(reopened.getByRole("region", { name: /Messages with .?Ben/ })).toContainText(
    "Are you there?",
  );
});
