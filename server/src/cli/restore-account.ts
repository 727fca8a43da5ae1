import { Command } from "commander";
import { restoreAccount } from "#features/accounts/operator";
import { dataOption, type Flags } from "./options.ts";
import { withContext } from "./with-context.ts";

export const restoreAccountCommand = new Command("restore-account")
  .description("Give back an account whose number went to someone else")
  .argument("<lost>", "the number that it had, with + and its country code")
  .argument("<new>", "the number or email that its owner will sign in with")
  .addOption(dataOption)
  .action((lost: string, heir: string, flags: Flags) =>
    withContext(flags, async (context) => console.log(await restoreAccount(context, lost, heir))),
  );
