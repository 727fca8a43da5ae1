import { join } from "node:path";
import { program } from "commander";
import { readSettings } from "#platform/settings";
import { startServer } from "../server.ts";

program
  .name("orbit")
  .command("serve")
  .description("Run the server and the web app")
  .option("--port <number>")
  .option("--host <address>")
  .option("--data <folder>")
  .action(async (flags: { port?: string; host?: string; data?: string }) => {
    const { env } = process;
    const settings = readSettings({
      ...env,
      ORBIT_PORT: flags.port ?? env.ORBIT_PORT,
      ORBIT_HOST: flags.host ?? env.ORBIT_HOST,
      ORBIT_DATA: flags.data ?? env.ORBIT_DATA,
    });
    const webRoot = join(import.meta.dirname, "../../../app/dist/web");
    const server = await startServer({ settings, folder: settings.ORBIT_DATA, webRoot });
    console.log(`Orbit is running at ${server.url}`);
  });

await program.parseAsync();
