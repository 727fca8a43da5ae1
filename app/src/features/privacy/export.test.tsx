import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openAppAs } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";

test("the download reaches the share sheet as a whole zip", async () => {
  await openAppAs(await members.join(server, "Ana"), "/settings/data");
  await fireEvent.press(await screen.findByRole("button", { name: "Download my data" }));

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  const zip = Buffer.from(phone.sharedFiles[0] ?? []).toString("latin1");
  expect([zip.slice(0, 4), zip.slice(-22, -18)]).toEqual(["PK\x03\x04", "PK\x05\x06"]);
  expect(zip).toContain("profile.json");
});
