import { invitationRoutes } from "@orbit/contract/api/invitations";
import { join } from "./support/members.ts";
import { press, signInByPhone } from "./support/sign-in.ts";
import { expect, newNumber, screenshot, test } from "./support/test.ts";

test("a link survives sign-up, and ends in a request to the inviter", async ({
  people,
  server,
}) => {
  const ana = await people.join("Ana");
  const page = await ana.open("/invitations", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await expect(page.getByText("Bring your people")).toBeVisible();
  await press(page, "New invitation");
  await page.getByRole("radio", { name: "One person" }).click();
  await screenshot(page, "invitation-form");
  await press(page, "Create link");
  await expect(page.getByRole("img", { name: "QR code" })).toBeVisible();
  await screenshot(page, "invitation");
  await press(page, "Share link");
  await expect(page.getByText("Invitation copied")).toBeVisible();
  const link = (await page.evaluate(() => navigator.clipboard.readText())).split(" ").at(-1)!;

  const guest = await people.visit(link, { hasTouch: true, isMobile: true });
  await expect(guest.getByRole("heading", { name: "Ana invited you" })).toBeVisible();
  await guest.reload();
  await expect(guest.getByRole("button", { name: "Open in the app" })).toBeVisible();
  await screenshot(guest, "invited");
  const phone = newNumber();
  await signInByPhone(guest, server, phone);
  await expect(guest).toHaveURL("/onboarding");
  await join(server, "Ben", { phone });

  await page.goto("/inbox?tab=requests");
  await expect(page.getByRole("button", { name: "Accept Ben's request" })).toBeVisible();
  const late = await people.visit(link);
  await expect(late.getByText("This link has ended")).toBeVisible();
});

test("a member asks to connect through a link, until it is revoked", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  const { id } = await ana.call(invitationRoutes.create, { body: {} });
  const guest = await ben.open(`/invite/${id}`);
  await expect(guest.getByText("Ana invited you")).toBeVisible();
  await screenshot(guest, "invite-offer");
  await press(guest, "Ask to connect");
  await expect(guest).toHaveURL("/");

  const page = await ana.open("/inbox?tab=requests");
  await expect(page.getByRole("button", { name: "Accept Ben's request" })).toBeVisible();
  await guest.goto("/inbox?tab=requests");
  await press(guest, "Sent requests");
  await press(guest, "Cancel your request to Ana");
  await press(guest, "Cancel request");
  await expect(page.getByRole("button", { name: "Accept Ben's request" })).toBeHidden();

  await page.goto("/invitations");
  await page.getByRole("button", { name: "Used 1 of 10" }).click();
  await press(page, "Revoke");
  await expect(page.getByText("Bring your people")).toBeVisible();
  await guest.goto(`/invite/${id}`);
  await expect(guest.getByText("This link has ended")).toBeVisible();
});

test("a link that fails to load still leads to the orbit", async ({ people }) => {
  const page = await (await people.join("Ana")).open("about:blank");
  await page.route("/v1/invitations/*", (route) => route.fulfill({ status: 500 }));
  await page.goto("/invite/any");
  await expect(page.getByText("This didn't load")).toBeVisible();
  await press(page, "Back to Orbit");
  await expect(page.getByText("Your orbit is empty")).toBeVisible();
});

test("an invite-only community admits its first member by the operator's link", async ({
  privateServer,
}) => {
  const { server, people } = await privateServer({ env: { ORBIT_INVITE_ONLY: "true" } });
  const page = await people.visit();
  await expect(page.getByText("Joining takes an invitation")).toBeVisible();
  await signInByPhone(page, server, newNumber());
  await expect(page.getByText("This community is by invitation")).toBeVisible();

  await page.goto((await server.orbit("invite", "--port", new URL(server.url).port)).trim());
  await expect(page.getByRole("heading", { name: "You're invited" })).toBeVisible();
  await signInByPhone(page, server, newNumber());
  await expect(page).toHaveURL("/onboarding");
});
