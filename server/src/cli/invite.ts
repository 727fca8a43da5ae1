import { invitationLimits, invitationLink, invitationTerms } from "@orbit/contract/api/invitations";
import { Command } from "commander";
import { createInvitation } from "#features/invitations/invitations";
import { OperatorError } from "#platform/operator-error";
import { dataOption, type Flags, portOption } from "./options.ts";
import { withContext } from "./with-context.ts";

const { maxUses, maxDays } = invitationLimits;

export const inviteCommand = new Command("invite")
  .description("Print a link that admits people to an invite-only community")
  .option("--uses <number>", `how many people it admits, up to ${maxUses}`, "1")
  .option("--days <number>", `how long it works, up to ${maxDays}`, String(invitationLimits.days))
  .addOption(dataOption)
  .addOption(portOption)
  .action((flags: Flags & { uses: string; days: string }) => {
    const terms = invitationTerms.safeParse({
      maxUses: Number(flags.uses),
      days: Number(flags.days),
    });
    if (!terms.success)
      throw new OperatorError(`--uses takes 1 to ${maxUses}, and --days takes 1 to ${maxDays}.`);
    return withContext(flags, async ({ write, settings }) => {
      const { id } = await write([], (tx) => createInvitation(tx, null, terms.data));
      const serverUrl = settings.ORBIT_PUBLIC_URL ?? `http://127.0.0.1:${settings.ORBIT_PORT}`;
      console.log(invitationLink(serverUrl, id));
    });
  });
