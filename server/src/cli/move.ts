import { Command } from "commander";
import { moveToCluster } from "#platform/backup/move";
import { dataOption, type Flags, settingsFrom } from "./options.ts";
import { printProgress } from "./progress.ts";

export const moveCommand = new Command("move")
  .description("Copy a stopped SQLite installation to the PostgreSQL and S3 that the settings name")
  .addOption(dataOption)
  .action(async (flags: Flags) => {
    const settings = settingsFrom(flags);
    const { rows, files } = await moveToCluster(settings, printProgress());
    console.log(
      `Moved ${rows} rows and ${files} files. ${settings.ORBIT_DATA} is no longer needed; start the server with these settings.`,
    );
  });
