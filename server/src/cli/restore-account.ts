import { Command } from "commander";
import { restoreAccount } from "#features/accounts/operator";
import { dataOption, type Flags } from "./options.ts";
import { withContext } from "./with-context.ts";

export const restoreAccountCommand = new Command("restore-account")
  .description("Give back an account whose owner has lost its number")
  .argument("<lost>", "the number that it had, with + and its country code")
  .argument("<new>", "the number or email that its owner will sign in with")
  .option(
    "--still-held",
    "the account still has the number: take it off, and sign every device out",
  )
  .addOption(dataOption)
  .action((lost: string, heir: string, flags: Flags & { stillHeld?: boolean }) =>
    withContext(flags, async (context) =>
      console.log(await restoreAccount(context, lost, heir, flags)),
    ),
  );
