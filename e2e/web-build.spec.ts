import { connect, expect, test } from "./support/test.ts";

test("the web build, its fonts and members' photos load under the server's policy", async ({
  people,
}) => {
  const [ana, ben] = [await people.join("Ana"), await people.join("Ben")];
  await connect(ana, ben);
  const page = await ana.open();
  await expect(page.getByText("Ben").first()).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => [...document.images].some((image) => image.naturalWidth > 0)))
    .toBe(true);
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].some((font) => font.status === "loaded")))
    .toBe(true);

  const script = await page.locator("script[src]").first().getAttribute("src");
  expect((await page.request.get(script!)).headers()).toMatchObject({
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
  });
});

test("a script that is written into the page does not run", async ({ browser, server }) => {
  await using page = await browser.newPage();
  await page.goto(server.url);
  await expect(page.addScriptTag({ content: "document.title = 'ran'" })).rejects.toThrow(
    /Content Security Policy/,
  );
});
