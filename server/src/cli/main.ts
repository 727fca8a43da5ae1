import { Command } from "commander";
import { databaseFile } from "#platform/data-folder";
import { OperatorError } from "#platform/operator-error";
import manifest from "../../../package.json" with { type: "json" };
import { backupCommand, restoreCommand, resyncCommand } from "./backup.ts";
import { demoCommand } from "./demo.ts";
import { inviteCommand } from "./invite.ts";
import { moderatorCommand } from "./moderator.ts";
import { moveCommand } from "./move.ts";
import { restoreAccountCommand } from "./restore-account.ts";
import { serveCommand } from "./serve.ts";

const program = new Command("orbit")
  .description(manifest.description)
  .version(manifest.version)
  .addCommand(serveCommand)
  .addCommand(demoCommand)
  .addCommand(moderatorCommand)
  .addCommand(inviteCommand)
  .addCommand(restoreAccountCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(resyncCommand)
  .addCommand(moveCommand);

// A mistake gets one line.
for (const command of [program, ...program.commands, ...moderatorCommand.commands])
  command.showSuggestionAfterError(false);

/** The system's and SQLite's own words name the cause: a missing permission, a full disk, a damaged file. */
function lineFor(error: NodeJS.ErrnoException): string | undefined {
  if (error instanceof OperatorError || error.syscall) return error.message;
  if (String(error.code).includes("SQLITE_")) return `${databaseFile}: ${error.message}`;
}

// Whatever a command writes holds members' private data.
process.umask(0o077);
try {
  await program.parseAsync();
} catch (error) {
  const line = error instanceof Error && lineFor(error);
  if (!line) throw error;
  console.error(`error: ${line}`);
  process.exit(1);
}
