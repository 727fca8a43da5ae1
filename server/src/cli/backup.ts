import type { DatabaseSync } from "node:sqlite";
import { photoSize } from "@orbit/contract/api/photos";
import { Command } from "commander";
import { mediaKey } from "#features/photos/files";
import { backUp, type NamedFiles } from "#platform/backup/back-up";
import { restore } from "#platform/backup/restore";
import { resetCursors } from "#platform/events/reset-cursors";
import { dataOption, type Flags, folderFrom, settingsFrom } from "./options.ts";
import { printProgress } from "./progress.ts";
import { withContext } from "./with-context.ts";

function photoFilesIn(source: DatabaseSync): ReturnType<NamedFiles> {
  function keysOf(query: string): string[] {
    const rows = source.prepare(query).all() as { fileKey: string }[];
    return rows.flatMap(({ fileKey }) => photoSize.options.map((size) => mediaKey(fileKey, size)));
  }
  return {
    all: keysOf("select distinct fileKey from photos"),
    // An upload's row is written before its files.
    stored: keysOf("select distinct fileKey from photos where attached = 1"),
  };
}

export const backupCommand = new Command("backup")
  .description("Copy the database, photos and keys, while the server runs")
  .argument("<to>", "a new or empty folder", (typed) => folderFrom(typed, "backup"))
  .addOption(dataOption)
  .action(async (to: string, flags: Flags) => {
    const { warnings } = await backUp(settingsFrom(flags), to, photoFilesIn, printProgress());
    for (const warning of warnings) console.error(`warning: ${warning}`);
    console.log(`Backed up to ${to}`);
  });

export const restoreCommand = new Command("restore")
  .description("Bring a backup back into an empty data folder")
  .argument("<from>", "a folder that `orbit backup` made", (typed) => folderFrom(typed, "restore"))
  .addOption(dataOption)
  .action(async (from: string, flags: Flags) => {
    const settings = settingsFrom(flags);
    await restore(settings, from, printProgress());
    console.log(`Restored into ${settings.ORBIT_DATA}`);
  });

export const resyncCommand = new Command("resync")
  .description("Make every app reload, after PostgreSQL was restored with its own tools")
  .addOption(dataOption)
  .action((flags: Flags) =>
    withContext(flags, async ({ db, clock }) => {
      await resetCursors(db, clock.now());
      console.log("Every app will reload when it next connects.");
    }),
  );
