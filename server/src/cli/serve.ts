import { Command } from "commander";
import { dataOption, type Flags, hostOption, portOption, settingsFrom } from "./options.ts";
import { runServer } from "./run-server.ts";

export const serveCommand = new Command("serve")
  .description("Run the server and the web app")
  .addOption(portOption)
  .addOption(hostOption)
  .addOption(dataOption)
  .action(async (flags: Flags) => {
    const settings = settingsFrom(flags);
    await runServer({ settings, folder: settings.ORBIT_DATA }, ({ url }) =>
      console.log(`Orbit is running at ${url}`),
    );
  });
