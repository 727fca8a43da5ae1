import { chatRoutes, conversationIdOf } from "@orbit/contract/api/chat";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { screen, waitFor } from "@testing-library/react-native";
import { press, type } from "../../../testing/actions";
import { openAppAs } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";

test("a request from the grid is accepted, and the two chat", async () => {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  const id = conversationIdOf(ana.id, ben.id);
  await members.shareContacts(ana, ben);
  await openAppAs(ana);
  await press(/^Ben, \d+, In your contacts/);
  await press("Request");
  await screen.findByRole("button", { name: "Requested" });

  const [request] = (await ben.call(connectionRoutes.incoming)).items;
  await ben.call(connectionRoutes.accept, { params: { id: request!.id }, body: {} });
  await press("Message");
  await screen.findByPlaceholderText("Write a message");
  await type("Message", "Hello Ben");
  await press("Send");
  await waitFor(async () => {
    const { items } = await ben.call(chatRoutes.messages, { params: { id } });
    expect(items).toMatchObject([{ text: "Hello Ben" }]);
  });

  const params = { id, uuid: crypto.randomUUID() };
  await ben.call(chatRoutes.send, { params, body: { text: "Hello Ana" } });
  expect(await screen.findByText("Hello Ana")).toBeOnTheScreen();
});

test("a request that arrives is accepted in the inbox, and the grid shows it", async () => {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  await openAppAs(ana, "/inbox?tab=requests");
  await screen.findByText("No requests");
  await members.request(ben, ana);

  await press("Accept Ben's request");
  await screen.findByText("No requests");
  await press(/^Orbit/, "tab");

  expect(await screen.findByRole("button", { name: /^Ben, \d+, Connected/ })).toBeOnTheScreen();
});
