import { profileRoutes } from "@orbit/contract/api/profiles";
import { choosePhotos } from "./support/onboarding.ts";
import { button } from "./support/orbit.ts";
import { field, press } from "./support/sign-in.ts";
import { connect, expect, type Person, photoFiles, screenshot, test } from "./support/test.ts";

const handlesOf = async (person: Person) =>
  (await person.call(profileRoutes.own)).photos.map(({ handle }) => handle);

test("photos are reordered by dragging and by buttons, and four must stay", async ({ people }) => {
  const ana = await people.join("Ana");
  const [first, second, third, fourth] = await handlesOf(ana);
  const page = await ana.open("/me");
  await expect(page.getByText("Give people something to ask about")).toBeVisible();
  await screenshot(page, "me-bare");
  await press(page, "Edit");

  await button(page, "Edit photo 1").dragTo(button(page, "Edit photo 3"), { steps: 8 });
  await press(page, "Edit photo 4");
  await expect(page.getByRole("button", { name: /^Remove/ })).toBeDisabled();
  await screenshot(page, "edit-tile-menu");
  await press(page, "Make main photo");
  await Promise.all([
    choosePhotos(page, "Add photos", await photoFiles(3)),
    expect(page.getByText("There was room for only 2 photos.")).toBeVisible(),
  ]);
  await screenshot(page, "edit-photos");
  await press(page, "Edit photo 6");
  await press(page, "Remove");
  await press(page, "Save");

  await expect(page.getByRole("img", { name: "Photo 5 of 5" })).toBeVisible();
  expect(await handlesOf(ana)).toEqual([fourth, second, third, first, expect.any(String)]);
});

test("an edit is not lost without a question, and reaches a connection", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await connect(ana, ben);
  const page = await ana.open("/me");
  await press(page, "Edit");
  await field(page, "Job title").fill("Cartographer");
  await press(page, "Job title is shown to: Everyone who can see me");
  await screenshot(page, "edit-audience");
  await page.getByRole("radio", { name: "My connections" }).click();
  await screenshot(page, "edit-fields");
  await press(page, "Back");
  await press(page, "Keep editing");
  await press(page, "Save");
  await expect(button(page, "Preview")).toBeVisible();
  await expect(page.getByText("Cartographer")).toBeVisible();

  await press(page, "Edit");
  await field(page, "Job title").fill("Spy");
  await press(page, "Back");
  await press(page, "Discard");
  await expect(button(page, "Preview")).toBeVisible();

  const bens = await ben.open(`/people/${ana.id}`);
  await expect(bens.getByText("Cartographer")).toBeVisible();
});

test("the preview shows each audience only what is meant for it", async ({ people }) => {
  const ana = await people.join("Ana", {
    status: "New in town",
    bio: "I bake too much bread and need help eating it.",
    interests: ["Jazz", "Old maps"],
    city: "Lisbon",
    hometown: "Porto",
    religion: "Quaker",
    audiences: { hometown: "connections", religion: "onlyMe" },
  });
  const page = await ana.open("/me");
  const shown = () => page.getByText(/^(Lisbon|Porto|Quaker)$/).filter({ visible: true });
  await expect(shown()).toHaveText(["Lisbon", "Porto", "Quaker"]);
  await screenshot(page, "me");
  await shown().last().scrollIntoViewIfNeeded();
  await screenshot(page, "me-details");

  await press(page, "Preview");
  await expect(shown()).toHaveText(["Lisbon"]);
  await screenshot(page, "preview");
  await page.getByRole("tab", { name: "Connections" }).click();
  await expect(shown()).toHaveText(["Lisbon", "Porto"]);
});
