import { contactRoutes } from "@orbit/contract/api/contacts";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { openAppAs } from "../../../testing/open-app";
import { members, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";

const press = async (name: string) => fireEvent.press(await screen.findByRole("button", { name }));

test("refused permission is explained, with a way to the system's settings and back", async () => {
  const [ana, ben] = [await members.join(server, "Ana"), await members.join(server, "Ben")];
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  phone.willAllow.contacts = false;
  phone.contacts = [{ name: "Ben", numbers: [ben.phone.slice(2)] }];
  await openAppAs(ana, "/settings/contacts");

  await press("Share contacts");
  await press("Open system settings");
  expect(screen.getByText("Orbit can't see your contacts")).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();

  phone.allowed.contacts = true;
  await press("Share contacts");
  await press("Share 1 contact");
  expect(await screen.findByText(/From your phone/)).toBeOnTheScreen();
  await waitFor(() => expect(phone.toasts).toContain("1 contact shared"));
  expect((await ana.call(orbitRoutes.list)).items).toMatchObject([{ firstName: "Ben" }]);
});

test("under limited access the member can add more contacts", async () => {
  const ana = await members.join(server, "Ana");
  phone.contacts = [{ name: "Ben", numbers: [members.newNumber()] }];
  phone.willAddContacts = [{ name: "Cy", numbers: [members.newNumber()] }];
  await openAppAs(ana, "/settings/contacts");

  await press("Share contacts");
  await press("Share 1 contact");
  await screen.findByText("1 number or email");
  await press("Add more contacts");
  await press("Share 2 contacts");

  expect(await screen.findByText("2 numbers and emails")).toBeOnTheScreen();
  expect((await ana.call(contactRoutes.summary)).sources).toMatchObject([{ count: 2 }]);
});
