import { accountRoutes } from "@orbit/contract/api/accounts";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { invitationRoutes } from "@orbit/contract/api/invitations";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Share } from "react-native";
import { ownNumber } from "@/features/accounts/own-number";
import { openApp, openAppAs, quitApp } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole("button", { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** The test's server under another spelling, which the app takes for another community's. */
const otherUrl = () => server.url.replace("127.0.0.1", "localhost");

async function signIn(number: string) {
  await press("Continue with phone");
  await type("Phone number", number);
  await type("Code", await server.codeFor(number, () => press("Send code")));
  await screen.findByRole("tab", { name: /^Orbit/ });
}

test("an invitation outlasts a restart, and sign-in turns it into a request", async () => {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  const { id } = await ana.call(invitationRoutes.create, { body: {} });
  await openApp(`/invite/${id}?server=${encodeURIComponent(server.url)}`);
  await screen.findByText("Ana invited you");
  await quitApp();

  await openApp();
  await screen.findByText("Ana invited you");
  await signIn(ben.phone);

  await waitFor(async () => {
    expect((await ana.call(connectionRoutes.incoming)).items).toMatchObject([{ fromId: ben.id }]);
    expect(await ownNumber()).toBe(ben.phone);
  });
});

test("a link to another server asks first, and signs out before it switches", async () => {
  const [cam, dee] = [await members.join(server, "Cam"), await members.join(server, "Dee")];
  const { id } = await cam.call(invitationRoutes.create, { body: {} });
  await openAppAs(dee, `/invite/${id}?server=${encodeURIComponent(otherUrl())}`);
  await screen.findByText(/^Switch to localhost/);
  expect(phone.disk.get("serverUrl")).not.toBe(otherUrl());

  await press("Switch server");
  await press("Sign out");

  await screen.findByText("Cam invited you");
  expect(phone.disk.get("serverUrl")).toBe(otherUrl());
  await expect(dee.call(accountRoutes.me)).rejects.toMatchObject({ code: "unauthorized" });
});

test("Welcome points the phone at a typed server", async () => {
  await openApp();
  await press(/^Server:/);
  await type("Server address or invitation link", "what?");
  await press("Connect");
  await screen.findByText(/^Enter an address/);

  await type("Server address or invitation link", new URL(otherUrl()).host);
  await press("Connect");

  await screen.findByRole("button", { name: /^Server: localhost/ });
  expect(phone.disk.get("serverUrl")).toBe(otherUrl());
});

test("an invitation is shared as text with its link", async () => {
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "dismissedAction", activityType: undefined });
  const eve = await members.join(server, "Eve");
  await openAppAs(eve, "/invitations");
  await press("New invitation");
  await press("Create link");
  await press("Share link");

  const { items } = await eve.call(invitationRoutes.list);
  const link = `${server.url}/invite/${items[0]!.id}`;
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link) });
});
