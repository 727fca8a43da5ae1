import { mkdtempDisposableSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import { expect, onTestFinished, test } from "vitest";
import { diskMediaStore } from "../media/disk-store.ts";
import { readSettings } from "../settings.ts";
import { backUp } from "./back-up.ts";

function keysIn(db: DatabaseSync) {
  return db
    .prepare("select key from files")
    .all()
    .map(({ key }) => String(key));
}

/** A database that names one photo, and a backup that calls `meanwhile` after each look at it. */
async function installation() {
  const { path, remove } = mkdtempDisposableSync(join(tmpdir(), "orbit-test-"));
  const db = new DatabaseSync(join(path, "orbit.db"));
  onTestFinished(() => {
    db.close();
    remove();
  });
  db.exec(
    "pragma journal_mode = wal; create table files (key); insert into files values ('first')",
  );
  const media = diskMediaStore(join(path, "photos"));
  await media.put("first", Buffer.from("first"));
  const to = join(path, "backup");

  async function backUpWhile(meanwhile: (look: number) => void) {
    let looks = 0;
    const namedFiles = (source: DatabaseSync) => {
      const all = keysIn(source);
      meanwhile(looks++);
      return { all, stored: all };
    };
    const { warnings } = await backUp(readSettings({ ORBIT_DATA: path }), to, namedFiles, () => {});
    const copy = new DatabaseSync(join(to, "orbit.db"));
    const named = keysIn(copy);
    copy.close();
    const files = await Array.fromAsync(diskMediaStore(join(to, "photos")).keys());
    const counted = JSON.parse(readFileSync(join(to, "backup.json"), "utf8")).files;
    return { named, files, counted, lost: warnings.filter((text) => text.includes("missing")) };
  }
  return { db, media, backUpWhile };
}

test("a photo that is removed before it can be copied leads to a newer snapshot", async () => {
  const { db, media, backUpWhile } = await installation();
  await media.put("third", Buffer.from("third"));
  const next = ["removed-at-once", "third", "after-the-snapshot"];
  const result = await backUpWhile((look) =>
    db.prepare("update files set key = ?").run(next[look]),
  );
  expect(result).toEqual({ named: ["third"], files: ["third"], counted: 1, lost: [] });
});

test("a photo that was already lost is a warning, and the rest is still backed up", async () => {
  const { db, backUpWhile } = await installation();
  db.exec("insert into files values ('lost')");
  expect(await backUpWhile(() => {})).toMatchObject({
    files: ["first"],
    lost: [expect.any(String)],
  });
});
