import { Command } from "commander";
import { setRole } from "#features/accounts/operator";
import { dataOption, type Flags } from "./options.ts";
import { withContext } from "./with-context.ts";

function roleCommand(name: string, description: string, role: "member" | "moderator"): Command {
  return new Command(name)
    .description(description)
    .argument("<member...>", "their email, or their number with + and its country code")
    .addOption(dataOption)
    .action((words: string[], flags: Flags) =>
      // A number typed with spaces and no quotes arrives as several words.
      withContext(flags, async (context) =>
        console.log(await setRole(context, words.join(" "), role)),
      ),
    );
}

export const moderatorCommand = new Command("moderator")
  .description("Choose who moderates, while the server runs")
  .addCommand(roleCommand("grant", "Make a member a moderator", "moderator"))
  .addCommand(roleCommand("revoke", "Make a moderator a member again", "member"));
