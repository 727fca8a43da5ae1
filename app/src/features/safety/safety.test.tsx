import { moderationRoutes } from "@orbit/contract/api/moderation";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { screen, waitFor } from "@testing-library/react-native";
import { press } from "../../../testing/actions";
import { openAppAs } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";

async function openConnection() {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  await members.connect(ana, ben);
  await openAppAs(ana);
  await press(/^Ben, \d+, Connected/);
  await press("More options for Ben");
  return { ana, ben };
}

test("a block takes two people out of each other's orbit", async () => {
  const { ben } = await openConnection();
  await press("Block");
  await screen.findByText("Block Ben?");
  await press("Block");

  await screen.findByRole("tab", { name: /^Orbit/ });
  await waitFor(() => expect(screen.queryByRole("button", { name: /^Ben, / })).toBeNull());
  expect((await ben.call(orbitRoutes.list)).items).toEqual([]);
});

test("a report reaches the moderators", async () => {
  const moderator = await members.join(server, "Mo");
  await server.grantModerator(moderator.phone);
  const { ben } = await openConnection();
  await press("Report");
  await press("Harassment", "radio");
  await press("Send report");

  await waitFor(() => expect(phone.toasts.join()).toContain("Report sent"));
  const { items } = await moderator.call(moderationRoutes.reports);
  expect(items).toMatchObject([{ targetId: ben.id, reason: "harassment" }]);
});
