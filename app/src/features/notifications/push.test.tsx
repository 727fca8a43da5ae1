/** @jest-environment <rootDir>/testing/push-environment.cjs */
import { act, screen, waitFor } from "@testing-library/react-native";
import { auth, queryClient } from "@/data/session";
import { openApp, openAppAs, quitApp, setNetwork } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";
import { tapNotification } from "../../../testing/stand-ins/notifications";

declare const outside: { newPhone(): { address: { address: string }; shown: { path: string }[] } };

async function openRegistered() {
  const device = outside.newPhone();
  phone.pushToken = device.address.address;
  const ana = await members.join(server, "Ana");
  await openAppAs(ana);
  const saved = () => queryClient.getQueriesData({ queryKey: ["push address", ana.token] });
  await waitFor(() => expect(saved().map(([, reached]) => reached)).toContain(true));
  return { ana, device };
}

test("a closed app is pushed to, and the tap that starts it opens the right screen", async () => {
  const { ana, device } = await openRegistered();
  await quitApp();
  await members.request(await members.join(server, "Ben"), ana);
  await waitFor(() => expect(device.shown).toHaveLength(1));

  tapNotification({ identifier: "pushed", data: { path: device.shown[0]?.path } });
  await openApp();

  expect(await screen.findByRole("button", { name: /Accept .?Ben/ })).toBeOnTheScreen();
  expect(phone.tapped).toBeUndefined();
});

test("signing out with no network still gives up the token and what was shown", async () => {
  await openRegistered();
  phone.notifications.push({ identifier: "shown", title: "Ben", data: { path: "/chat/1" } });
  await setNetwork(false);
  await act(() => auth.signOut());

  await waitFor(() => expect([phone.renewsPushToken, phone.notifications]).toEqual([false, []]));

  await setNetwork(true);
  await waitFor(() => expect(phone.pushToken).toBeUndefined());
});

test("a token that could not be given up is given up at the next start", async () => {
  await openRegistered();
  await setNetwork(false);
  await act(() => auth.signOut());
  await quitApp();
  await setNetwork(true);

  await openApp();
  await waitFor(() => expect(phone.pushToken).toBeUndefined());
});
