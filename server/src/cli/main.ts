import { Command } from "commander";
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
for (const command of program.commands) command.showSuggestionAfterError(false);

/** The system's and SQLite's own words name the cause: a missing permission, a full disk, a damaged file. */
function isForTheOperator(error: unknown): error is Error {
  if (!(error instanceof Error)) return false;
  return error instanceof OperatorError || "syscall" in error || error.name === "SqliteError";
}

// Whatever a command writes holds members' private data.
process.umask(0o077);
try {
  await program.parseAsync();
} catch (error) {
  if (!isForTheOperator(error)) throw error;
  console.error(`error: ${error.message}`);
  process.exit(1);
}
