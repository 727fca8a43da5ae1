import { mkdtempDisposable, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { expect, test } from "vitest";
import { startTestServer } from "#testing/test-server";

test("the operator's file replaces one text and leaves the other's default", async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), "legal-"));
  const file = join(folder.path, "terms.md");
  await writeFile(
    file,
    "\ufeff# Règles\r\nBe\r\nkind.\r\n\r\n- One\r\n- Two\r\n## Fees\r\nNone.\r\n",
  );
  const { anonymous } = await startTestServer({ environment: { ORBIT_TERMS_FILE: file } });
  expect((await anonymous(safetyRoutes.terms)).sections).toEqual([
    { heading: "Règles", paragraphs: ["Be kind.", "- One", "- Two"] },
    { heading: "Fees", paragraphs: ["None."] },
  ]);
  const { sections } = await anonymous(safetyRoutes.privacyNotice);
  expect(sections.map((section) => section.heading)).toContain("How long it is kept");
});

test.each([
  ["missing", undefined, /ORBIT_PRIVACY_FILE: cannot read/],
  ["not UTF-8", Buffer.from("Règles", "latin1"), /as UTF-8 text/],
  ["empty", "\n", /is empty/],
])("a file that is %s stops the server from starting", async (_, content, message) => {
  await using folder = await mkdtempDisposable(join(tmpdir(), "legal-"));
  const file = join(folder.path, "privacy.md");
  if (content) await writeFile(file, content);
  await expect(startTestServer({ environment: { ORBIT_PRIVACY_FILE: file } })).rejects.toThrow(
    message,
  );
});
