import { chatRoutes } from "@orbit/contract/api/chat";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openApp, openAppAs, quitApp, setNetwork } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";

test("a message written offline outlives the app, and arrives once", async () => {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  const id = await members.connect(ana, ben);
  await openAppAs(ana, `/chat/${id}`);
  const composer = await screen.findByPlaceholderText("Write a message");
  await setNetwork(false);
  await fireEvent.changeText(composer, "hi");
  await fireEvent.press(screen.getByRole("button", { name: "Send" }));
  expect(await screen.findByText("Sending")).toBeOnTheScreen();
  await waitFor(() => expect([...phone.disk.keys()].join()).toContain("outbox/"));
  await quitApp();

  await setNetwork(true);
  await openApp(`/chat/${id}`);

  expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  const { items } = await ben.call(chatRoutes.messages, { params: { id } });
  expect(items).toMatchObject([{ text: "hi" }]);
});
