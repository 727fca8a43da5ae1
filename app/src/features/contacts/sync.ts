import { type ContactSource, contactLimits, contactRoutes } from "@orbit/contract/api/contacts";
import type { Client } from "@orbit/contract/client";

/** Makes these the source's hashes. The server drops the old ones only once all of these have arrived. */
export async function syncHashes(
  api: Client,
  source: ContactSource,
  all: Iterable<string>,
  onProgress: (fraction: number) => void,
): Promise<void> {
  // Sorted, so that their order tells nothing of names or of which belong to one person.
  const hashes = [...new Set(all)].sort();
  const { nextSync: sync } = await api(contactRoutes.summary);
  for (let sent = 0; sent < hashes.length; sent += contactLimits.batch) {
    onProgress(sent / hashes.length);
    const batch = hashes.slice(sent, sent + contactLimits.batch);
    await api(contactRoutes.add, { body: { hashes: batch, source, sync } });
  }
  onProgress(1);
  await api(contactRoutes.finishSync, { body: { source, sync, count: hashes.length } });
}
