import { button, cards, namesOnGrid } from "./support/orbit.ts";
import { field } from "./support/sign-in.ts";
import { connect, expect, request, screenshot, shareContacts, test } from "./support/test.ts";

async function anaWithEveryBadge(people) {
  const ana = await people.join("Ana");
  const ben = await people.join("Ben", { city: "Lisbon" });
  const zoe = await people.join("Zoë", { city: "Porto", birthDate: "1999-02-01" });
  await connect(ana, ben);
  await connect(ana, zoe);
  await request(await people.join("Cal", { city: "Braga" }), ana);
  await shareContacts(ana, await people.join("Dee"));
  const far = await people.join("Maximiliana-Wilhelmina", { city: "Vila Real de Santo António" });
  await connect(ben, far);
  await connect(zoe, far);
  await connect(ben, await people.join("Eli", { city: "Faro" }));
  return ana;
}

test("an empty orbit offers contacts and an invitation", async ({ people }) => {
  const ana = await people.join("Ana");
  const page = await ana.open("/", { permissions: ["clipboard-read", "clipboard-write"] });
  await expect(page.getByText("Your orbit is empty")).toBeVisible();
  await screenshot(page, "grid-empty");

  await button(page, "Invite from contacts").click();
  await expect(page.getByText("Invitation copied")).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  const guest = await people.visit(copied.split(" ").at(-1));
  await expect(guest.getByRole("heading", { name: "Ana invited you" })).toBeVisible();

  await button(page, "Share contacts").click();
  await expect(page).toHaveURL(/settings\/contacts/);
});

test("the sheet filters by badge, and search finds a first name in the orbit alone", async ({
  people,
}) => {
  await people.join("Zoe");
  const page = await (await anaWithEveryBadge(people)).open();
  await expect(cards(page)).toHaveCount(6);
  await screenshot(page, "grid");

  await button(page, "Filter").click();
  await page.getByRole("checkbox", { name: "Requested you" }).click();
  await page.getByRole("checkbox", { name: "In your contacts" }).click();
  await screenshot(page, "grid-filter");
  await button(page, "Done").click();
  await expect.poll(() => namesOnGrid(page)).toEqual(["Cal", "Dee"]);
  await button(page, "Remove Requested you").click();
  await expect.poll(() => namesOnGrid(page)).toEqual(["Dee"]);

  await button(page, "Find by name").click();
  await page.getByRole("textbox", { name: "First name" }).fill("ZOE");
  await expect(page.getByText("Nobody matches")).toBeVisible();
  await screenshot(page, "grid-no-match");
  await button(page, "Remove In your contacts").click();
  await expect.poll(() => namesOnGrid(page)).toEqual(["Zoë"]);
  await button(page, "Close search").click();
  await expect(cards(page)).toHaveCount(6);
});

test("the grid has two columns on a phone and four on a desktop", async ({ people }) => {
  const page = await (await anaWithEveryBadge(people)).open();
  const columns = () =>
    cards(page).evaluateAll(
      (all) => new Set(all.map((card) => card.getBoundingClientRect().x)).size,
    );
  for (const [width, expected] of [
    [320, 2],
    [1280, 4],
  ] as const) {
    await page.setViewportSize({ width, height: 800 });
    await expect.poll(columns).toBe(expected);
    await screenshot(page, `grid-${width}`);
  }
});

test("Refresh shows a change that sent no event", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await connect(ana, ben);
  const page = await ana.open();
  await expect(cards(page)).toHaveCount(1);
  await connect(ben, await people.join("Cy"));
  await button(page, "Refresh").click();
  await expect(cards(page, "Cy")).toBeVisible();
});

test("offline, the grid and a profile stay, and Request says why it is off", async ({ people }) => {
  const page = await (await anaWithEveryBadge(people)).open();
  await cards(page, "Dee").click();
  await expect(button(page, "Request")).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, "Request")).toBeDisabled();
  await expect(button(page, "Request")).toHaveAccessibleDescription(/offline/);
  await screenshot(page, "person-offline");

  await button(page, "Back").click();
  await expect(page.getByText("Offline", { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(cards(page)).toHaveCount(6);
  await cards(page, "Cal").click();
  await expect(page.getByText("No connection")).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, "Accept")).toBeEnabled();
});

test("a grid that fails to load can be tried again", async ({ people }) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await shareContacts(ana, ben);
  const page = await ana.open("/terms");
  await page.route("**/v1/orbit*", (route) => route.abort());
  await page.goto("/");
  await screenshot(page, "grid-loading");
  await expect(page.getByText("This didn't load")).toBeVisible();
  await page.unrouteAll();
  await button(page, "Try again").click();
  await expect(cards(page, "Ben")).toBeVisible();
});

test("offline, a name is found among the cards that the device holds", async ({ people }) => {
  const ana = await people.join("Ana");
  await shareContacts(ana, await people.join("Ben"), await people.join("Zoë"));
  const page = await ana.open();
  await expect(cards(page)).toHaveCount(2);

  await page.context().setOffline(true);
  await button(page, "Find by name").click();
  await field(page, "First name").fill("zoe");

  await expect.poll(() => namesOnGrid(page)).toEqual(["Zoë"]);
});
