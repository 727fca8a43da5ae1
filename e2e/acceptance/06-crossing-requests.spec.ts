import { connectionRoutes } from "@orbit/contract/api/connections";
import { button, cards } from "../support/orbit.ts";
import { expect, shareContacts, test } from "../support/test.ts";

test("6. a request that crosses another connects the two at once", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await shareContacts(ana, ben);
  await shareContacts(ben, ana);

  // Ben's realtime frames are held, so his screen cannot learn of Ana's request before he taps.
  const bens = await ben.open("/terms");
  const tapped = Promise.withResolvers<void>();
  const requestHeld = Promise.withResolvers<void>();
  const live = Promise.withResolvers<void>();
  await bens.routeWebSocket(/realtime/, (socket) => {
    socket.connectToServer().onMessage((frame) => {
      const { type } = JSON.parse(String(frame));
      if (type === "ready") live.resolve();
      if (type === "request") requestHeld.resolve();
      void tapped.promise.then(() => socket.send(frame));
    });
  });
  await bens.goto("/");
  await cards(bens, "Ana").click();
  await expect(button(bens, "Request")).toBeVisible();
  await live.promise;

  const anas = await ana.open();
  await cards(anas, "Ben").click();
  await button(anas, "Request").click();
  await expect(button(anas, "Requested")).toBeVisible();
  await requestHeld.promise;
  const [first] = (await ana.call(connectionRoutes.sent)).items;

  const reply = bens.waitForResponse((response) => response.request().method() === "POST");
  await button(bens, "Request").click();
  expect(await (await reply).json()).toEqual({ id: first?.id, state: "accepted" });
  await expect(button(bens, "Message")).toBeVisible();
  tapped.resolve();

  await expect(button(anas, "Message")).toBeVisible();
  for (const person of [ana, ben]) {
    expect((await person.call(connectionRoutes.incoming)).items).toEqual([]);
    expect((await person.call(connectionRoutes.sent)).items).toEqual([]);
  }
});
