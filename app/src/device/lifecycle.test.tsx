import { chatRoutes } from "@orbit/contract/api/chat";
import { act, screen, waitFor } from "@testing-library/react-native";
import { connections } from "@/data/live";
import { auth } from "@/data/session";
import { press } from "../../testing/actions";
import { openApp, openAppAs, quitApp, setNetwork } from "../../testing/open-app";
import { members, server } from "../../testing/outside";
import { phone, setAppState } from "../../testing/phone";
import { watchForeground } from "./presence";

const become = (state: Parameters<typeof setAppState>[0]) => act(async () => setAppState(state));

afterEach(() => setAppState("active"));

async function openChat() {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  const id = await members.connect(ana, ben);
  const before = connections.getState();
  await openAppAs(ana, `/chat/${id}`);
  await waitFor(() => expect(connections.getState()).toBeGreaterThan(before));
  return (text: string) =>
    ben.call(chatRoutes.send, { params: { id, uuid: crypto.randomUUID() }, body: { text } });
}

test("coming back from the background catches up", async () => {
  const benSays = await openChat();
  await become("background");
  await benSays("Still there?");

  await become("active");
  expect(await screen.findByText("Still there?")).toBeOnTheScreen();
});

test("a network that returned unreported, in the background, is found on coming back", async () => {
  const benSays = await openChat();
  await setNetwork(false);
  await become("background");
  phone.online = true;
  await benSays("Landed?");

  await become("active");
  expect(await screen.findByText("Landed?")).toBeOnTheScreen();
  expect(screen.queryByText("Offline")).toBeNull();
});

test("a system prompt over the app is not the background", () => {
  const heard: boolean[] = [];
  const stop = watchForeground((inFront) => heard.push(inFront));
  for (const state of ["inactive", "active", "inactive", "background"] as const) setAppState(state);
  stop();

  expect(heard).toEqual([true, false]);
});

test("installing the app again does not sign in with the token left in the keychain", async () => {
  await openAppAs(await members.join(server, "Cam"));
  await screen.findByRole("tab", { name: /^Orbit/ });
  await quitApp();
  phone.disk = new Map([["serverUrl", server.url]]);

  await openApp();
  expect(await screen.findByRole("button", { name: "Continue with phone" })).toBeOnTheScreen();
  expect(phone.keychain.size).toBe(0);
});

test("signing out removes the export and the picker's copies of photos", async () => {
  await openAppAs(await members.join(server, "Dee"), "/settings/data");
  phone.files.set("file:///cache/ImagePicker/original.jpg", new Uint8Array());
  await press("Download my data");
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(phone.files.size).toBe(2);

  await act(() => auth.signOut());
  expect([...phone.files.keys()]).toEqual([]);
});
