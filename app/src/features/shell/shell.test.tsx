import { accountRoutes } from "@orbit/contract/api/accounts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { auth } from "@/data/session";
import { openApp, openAppAs, quitApp, setNetwork } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";

const selectedTab = (name: RegExp) => screen.findByRole("tab", { name, selected: true });
const stored = (part: string) => [...phone.disk.keys()].filter((key) => key.includes(part));

test("a link opened while signed out leads to its screen after sign-in", async () => {
  const ana = await members.join(server, "Ana");
  await openApp("/inbox");
  await waitFor(() => expect(screen.getAllByRole("heading")).not.toEqual([]));
  expect(screen.queryByRole("tab")).toBeNull();

  const code = await server.codeFor(ana.phone, () =>
    ana.call(accountRoutes.sendCode, { body: { phone: ana.phone } }),
  );
  await act(() => auth.signIn({ phone: ana.phone, code }));

  expect(await selectedTab(/^Inbox/)).toBeOnTheScreen();
});

test("a member moves between the tabs, and has no Moderation tab", async () => {
  await openAppAs(await members.join(server, "Ben"));
  await selectedTab(/^Orbit/);
  await fireEvent.press(screen.getByRole("tab", { name: "My profile" }));

  expect(await selectedTab(/^My profile/)).toBeOnTheScreen();
  expect(screen.queryByRole("tab", { name: "Moderation" })).toBeNull();
});

test("the app starts offline with the orbit that it last saw", async () => {
  const [cam, dee] = [await members.join(server, "Cam"), await members.join(server, "Dee")];
  await members.shareContacts(cam, dee);
  await openAppAs(cam);
  await waitFor(() => expect(phone.disk.get(stored(`${cam.id}/replies`)[0]!)).toContain("Dee"));
  await quitApp();

  await setNetwork(false);
  await openApp();

  expect(await screen.findByText(/Dee/)).toBeOnTheScreen();
  expect(screen.getByText("Offline")).toBeOnTheScreen();
});

test("signing out leaves nothing of the account on the phone", async () => {
  const eve = await members.join(server, "Eve");
  await openAppAs(eve);
  await waitFor(() => expect(stored(eve.id)).not.toEqual([]));

  await act(() => auth.signOut());

  expect(screen.queryByRole("tab")).toBeNull();
  expect(stored(eve.id)).toEqual([]);
  expect(phone.keychain.has("session")).toBe(false);
  await expect(eve.call(accountRoutes.me)).rejects.toMatchObject({ code: "unauthorized" });
});

test("a refused token signs the member out and keeps what they had not sent", async () => {
  const fay = await members.join(server, "Fay");
  await fay.call(accountRoutes.signOut);
  phone.disk.set(`accounts/${fay.id}/unsent`, "hi");

  await openAppAs(fay);

  await waitFor(() => expect(phone.keychain.has("session")).toBe(false));
  expect(stored(fay.id)).toEqual([`accounts/${fay.id}/unsent`]);
});

test("an unknown link offers a way back", async () => {
  await openAppAs(await members.join(server, "Gus"), "/no/such/screen");
  await fireEvent.press(await screen.findByRole("button", { name: "Back to Orbit" }));

  expect(await selectedTab(/^Orbit/)).toBeOnTheScreen();
});
