import { MINUTE } from "@orbit/contract/time";
import { IDENTITIES, identitiesOf, releaseIdentity } from "#features/accounts/identities";
import { setStatus } from "#features/accounts/users";
import { holdNotes } from "#features/moderation/notes";
import { rememberRequestsFrom } from "#features/safety/past-ties";
import type { Context } from "#platform/context";
import type { Job } from "#platform/feature";

/** One feature's failure does not keep the others' data alive. */
async function eraseEverywhere(context: Context, userId: string): Promise<void> {
  const failures: unknown[] = [];
  for (const feature of context.features)
    await feature.erase?.(context, userId).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, "Erasing a member is unfinished");
}

export const eraseMember: Job<string> = { name: "eraseMember", run: eraseEverywhere };

/** The account is gone for everyone after the first write. If erasing is then cut short, its job finishes it. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await context.write([userId, IDENTITIES], async (tx) => {
    const identities = Object.values(await identitiesOf(tx.db, userId));
    // Before the status changes, so that the hooks can still tell that it was suspended.
    for (const { hash } of identities) await releaseIdentity(tx, context.features, userId, hash);
    await rememberRequestsFrom(tx, userId);
    await holdNotes(tx, userId);
    await setStatus(tx, userId, "deleted");
    tx.enqueue(eraseMember, userId, tx.now + MINUTE);
  });
  await eraseEverywhere(context, userId).catch((err: unknown) =>
    context.log.error({ err }, "erasing is left to its job"),
  );
}
