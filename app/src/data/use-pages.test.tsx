import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { openAppAs } from "../../testing/open-app";
import { members, server } from "../../testing/outside";
import { phone } from "../../testing/phone";

/** React Native's stand-in for the control draws nothing, and keeps its latest instance. */
const pullable = RefreshControl as unknown as { latestRef: { props: { onRefresh(): unknown } } };

test("a pull that fails to refresh several lists says so once", async () => {
  await openAppAs(await members.join(server, "Ana"), "/inbox?tab=requests");
  await screen.findByText("No requests");
  await server.stop();

  await act(async () => pullable.latestRef.props.onRefresh());

  expect(phone.toasts).toEqual([expect.stringContaining("The server can't be reached")]);
});
