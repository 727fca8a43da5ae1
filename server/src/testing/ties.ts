import { identityHash } from "#features/accounts/identities";
import * as ties from "#features/connections/ties";
import type { TestMember } from "./members.ts";

/** Connects two members with no request, and returns their conversation's id. */
export function connect(one: TestMember, other: TestMember): Promise<string> {
  return one.server.context.write([one.id, other.id], (tx) => ties.connect(tx, one.id, other.id));
}

export async function saveContact(owner: TestMember, saved: TestMember): Promise<void> {
  const { write, keys } = owner.server.context;
  await write([owner.id], ({ db, now }) =>
    db
      .insertInto("contactHashes")
      .values({
        ownerId: owner.id,
        hash: identityHash(keys, saved.phone),
        source: "phone",
        matchedUserId: saved.id,
        createdAt: now,
      })
      .execute(),
  );
}

export async function makeModerator({ id, server }: TestMember): Promise<void> {
  await server.context.write([id], ({ db }) =>
    db.updateTable("users").set({ role: "moderator" }).where("id", "=", id).execute(),
  );
}
