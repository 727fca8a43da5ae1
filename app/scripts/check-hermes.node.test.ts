import { spawnSync } from "node:child_process";
import { mkdtempDisposableSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, test } from "vitest";
import { hermesGaps } from "./hermes-gaps.mts";

test.each([
  ["crypto.randomUUID()", "crypto"],
  ["(globalThis.crypto as Crypto).subtle", "globalThis.crypto"],
  ["(document as Document).title", "document"],
  ["Buffer.from('a')", "Buffer"],
  ["[2, 1].toSorted()", ".toSorted()"],
  ["[2, 1]?.['toSorted']()", ".toSorted()"],
  ["new Intl.Segmenter()", "Intl.Segmenter"],
  ["new Intl.RelativeTimeFormat()", "Intl.RelativeTimeFormat"],
  ["Object.groupBy([], String)", "Object.groupBy"],
  ["new Map().values().map(String)", "an iterator's .map()"],
])("%s is reported", (source, gap) => {
  expect(hermesGaps(source, "a.ts")).toEqual([`a.ts:1: Hermes lacks ${gap}`]);
});

test.each([
  "const crypto = { a: 1 }; crypto.a",
  "function f(event: KeyboardEvent): Intl.Segmenter | void {}",
  "Object.values({}).map(String)",
  "import { z } from 'zod'; z.union([])",
  "const view = <div>{new Intl.DateTimeFormat().format()}</div>",
])("%s is accepted", (source) => {
  expect(hermesGaps(source, "a.tsx")).toEqual([]);
});

test("the command fails for a phone's file, and not for a browser's", () => {
  using folder = mkdtempDisposableSync(join(tmpdir(), "orbit-hermes-"));
  const script = join(import.meta.dirname, "check-hermes.mts");
  const check = () => spawnSync(process.execPath, [script, folder.path], { encoding: "utf8" });

  writeFileSync(join(folder.path, "id.web.ts"), "crypto.randomUUID();");
  expect(check().status).toBe(0);

  writeFileSync(join(folder.path, "id.ts"), "crypto.randomUUID();");
  expect(check()).toMatchObject({ status: 1, stdout: expect.stringContaining("id.ts:1") });
});
