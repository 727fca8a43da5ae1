import type { Context } from "#platform/context";
import { existingDatabaseIn, requireWritable } from "#platform/data-folder";
import { openContext } from "../open-context.ts";
import { type Flags, settingsFrom } from "./options.ts";

/** Runs a command on an installation that exists, whether or not its server is running. */
export async function withContext(
  flags: Flags,
  work: (context: Context) => Promise<void>,
): Promise<void> {
  const settings = settingsFrom(flags);
  const folder = settings.ORBIT_DATA;
  if (!settings.DATABASE_URL) {
    requireWritable(folder);
    existingDatabaseIn(folder);
  }
  await using opened = await openContext({ settings, folder });
  await work(opened.context);
}
