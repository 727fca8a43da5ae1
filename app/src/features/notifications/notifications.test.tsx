import { chatRoutes } from "@orbit/contract/api/chat";
import { notificationRoutes } from "@orbit/contract/api/notifications";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { connections } from "@/data/live";
import { openAppAs, setNetwork } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";
import { tapNotification } from "../../../testing/stand-ins/notifications";

type Member = Awaited<ReturnType<typeof members.join>>;

async function openLive(member: Member, path?: string) {
  const before = connections.getState();
  await openAppAs(member, path);
  await waitFor(() => expect(connections.getState()).toBeGreaterThan(before));
}

test("a message shows a notification, and a tap opens its chat", async () => {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  const id = await members.connect(ana, ben);
  await openLive(ana);

  const params = { id, uuid: crypto.randomUUID() };
  await ben.call(chatRoutes.send, { params, body: { text: "Lunch?" } });
  await waitFor(() =>
    expect(phone.notifications).toMatchObject([{ title: "Ben", body: "Lunch?" }]),
  );
  await act(async () => tapNotification(phone.notifications[0]!));

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

test("unsending a message takes its notification back", async () => {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  const params = { id: await members.connect(ana, ben), uuid: crypto.randomUUID() };
  await openLive(ana);
  await ben.call(chatRoutes.send, { params, body: { text: "Wrong chat" } });
  await waitFor(() => expect(phone.notifications).toMatchObject([{ body: "Wrong chat" }]));

  await ben.call(chatRoutes.unsend, { params });

  await waitFor(() => expect(phone.notifications).toEqual([]));
});

test("a burst that was missed becomes one summary", async () => {
  const ana = await members.join(server, "Ana");
  await openLive(ana);
  await setNetwork(false);
  for (const name of ["Ben", "Cy", "Dee", "Eli"])
    await members.connect(ana, await members.join(server, name));
  await setNetwork(true);

  await waitFor(() =>
    expect(phone.notifications).toMatchObject([{ body: "4 updates are waiting" }]),
  );
});

test("after a refusal, the screen leads to the phone's settings and still saves toggles", async () => {
  phone.willAllow.notifications = false;
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  const ana = await members.join(server, "Ana");
  await openAppAs(ana, "/settings/notifications");

  await fireEvent.press(await screen.findByRole("button", { name: "Open settings" }));
  expect(openSettings).toHaveBeenCalled();
  await fireEvent.press(await screen.findByRole("switch", { name: /^Requests/ }));
  await screen.findByRole("switch", { name: /^Requests/, checked: false });
  expect(await ana.call(notificationRoutes.choices)).toMatchObject({ requests: false });
});

test("opening a chat clears its notification and one whose screen is unknown, and no other", async () => {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  const path = `/chat/${await members.connect(ana, ben)}`;
  phone.notifications.push(
    { identifier: "this chat", data: { path } },
    { identifier: "drawn by Android", data: { "android.title": "New message" } },
    { identifier: "a request", data: { path: "/inbox?tab=requests" } },
  );
  await openLive(ana, path);

  await waitFor(() => expect(phone.notifications).toMatchObject([{ identifier: "a request" }]));
});

test.each(["/me", "/settings"])(
  "from %s, a tap opens the inbox in the one set of tabs",
  async (from) => {
    await openLive(await members.join(server, "Ana"), from);

    await act(async () =>
      tapNotification({ identifier: "a request", data: { path: "/inbox?tab=requests" } }),
    );

    expect(await screen.findByText("No requests")).toBeOnTheScreen();
    expect(screen.getAllByRole("tab", { name: "Orbit", includeHiddenElements: true })).toHaveLength(
      1,
    );
  },
);
