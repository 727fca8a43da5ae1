import { Command } from "commander";
import { settingNames } from "#platform/settings";
import { dataOption, type Flags, hostOption, portOption, settingsFrom } from "./options.ts";
import { runServer } from "./run-server.ts";

/** A misspelt ORBIT_INVITE_ONLY leaves the door open. It is no error, since Kubernetes sets such names too. */
function warnOfUnknownSettings(): void {
  for (const name of new Set(Object.keys(process.env)).difference(new Set(settingNames))) {
    if (name.startsWith("ORBIT_"))
      console.error(`warning: ${name} is not a setting, and is ignored.`);
  }
}

export const serveCommand = new Command("serve")
  .description("Run the server and the web app")
  .addOption(portOption)
  .addOption(hostOption)
  .addOption(dataOption)
  .action(async (flags: Flags) => {
    warnOfUnknownSettings();
    const settings = settingsFrom(flags);
    await runServer({ settings, folder: settings.ORBIT_DATA }, ({ url }) =>
      console.log(`Orbit is running at ${url}`),
    );
  });
