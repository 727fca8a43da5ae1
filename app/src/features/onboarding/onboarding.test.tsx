import { profileRoutes } from "@orbit/contract/api/profiles";
import { screen, waitFor } from "@testing-library/react-native";
import { press, type } from "../../../testing/actions";
import { openApp, openAppAs, quitApp } from "../../../testing/open-app";
import { members, portrait, server } from "../../../testing/outside";
import { phone } from "../../../testing/phone";

async function addPhotos(...seeds: number[]) {
  for (const seed of seeds) {
    const uri = `file:///library/${seed}.jpg`;
    phone.files.set(uri, await portrait(seed));
    phone.willPick.push(uri);
  }
  await press("Add photos");
  await screen.findByRole("button", { name: `Edit photo ${seeds.at(-1)}` });
  await waitFor(() => expect(screen.queryAllByLabelText(/^Uploading photo/)).toHaveLength(0));
}

const reachStep = (step: number) => screen.findByLabelText(`Step ${step} of 5`);

test("a newcomer joins with photos, contacts and location, across a restart", async () => {
  const ben = await members.join(server, "Ben");
  const ana = await members.signIn(server);
  phone.contacts = [{ name: "Ben", numbers: [ben.phone.slice(2)] }];
  await openAppAs(ana);
  const basics = { "First name": "Ana", Day: "29", Month: "2", Year: "1996" };
  for (const [label, text] of Object.entries(basics)) await type(label, text);
  await press("Continue");

  await addPhotos(1, 2, 3);
  await press("Continue");
  await screen.findByText("Add at least 4 photos");
  await quitApp();
  await openApp();
  await addPhotos(4);
  await press("Continue");

  await reachStep(3);
  await type("Job title", "Baker");
  await press("Continue");
  await press("Share contacts");
  await press("Share 1 contact");
  await press("Continue");
  await press("Use my location");
  await screen.findByDisplayValue("Portland");
  await press("I accept the terms of use", "checkbox");
  await press("Finish");

  await screen.findByRole("button", { name: /^Ben, \d+, In your contacts/ });
  const profile = await ana.call(profileRoutes.own);
  expect(profile).toMatchObject({ birthDate: "1996-02-29", jobTitle: "Baker", city: "Portland" });
  expect(profile.photos).toHaveLength(4);
  expect([...phone.files.keys()].filter((uri) => uri.includes("/cache/"))).toEqual([]);
});

test("with location refused, the city is typed", async () => {
  const ana = await members.join(server, "Ana", { complete: false });
  phone.willAllow.location = false;
  await openAppAs(ana);
  for (const step of [1, 2, 3]) {
    await reachStep(step);
    await press("Continue");
  }
  await press("Skip for now");
  await press("Use my location");
  await screen.findByText(/^Location is off for Orbit/);
  await type("City", "Lisbon");
  await press("I accept the terms of use", "checkbox");
  await press("Finish");

  await screen.findByRole("tab", { name: /^Orbit/ });
  expect(await ana.call(profileRoutes.own)).toMatchObject({ city: "Lisbon" });
});
