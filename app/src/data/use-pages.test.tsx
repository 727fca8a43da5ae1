import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { openAppAs } from "../../testing/open-app";
import { members, server } from "../../testing/outside";
import { phone } from "../../testing/phone";

/** React Native's stand-in for the control draws nothing, and keeps its latest instance. */
const pullable = RefreshControl as unknown as { latestRef: { props: { onRefresh(): unknown } } };

test.each([
  ["requests", "No requests"],
  ["messages", "No messages yet"],
])("a pull that fails to refresh the %s says so once", async (tab, empty) => {
  await openAppAs(await members.join(server, "Ana"), `/inbox?tab=${tab}`);
  await screen.findByText(empty);
  await server.stop();

  await act(async () => pullable.latestRef.props.onRefresh());
  await server.start();

  expect(phone.toasts).toEqual([expect.stringContaining("The server can't be reached")]);
});
