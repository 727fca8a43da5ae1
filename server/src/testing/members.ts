import { type Client, createClient } from "@orbit/contract/client";
import { claimIdentity, IDENTITIES, identityHash } from "#features/accounts/identities";
import { createSignIn } from "#features/accounts/sign-ins";
import { signToken } from "#features/accounts/tokens";
import { createUser } from "#features/accounts/users";
import type { RunningServer } from "../server.ts";

export interface TestMember {
  readonly id: string;
  readonly firstName: string;
  readonly phone: string;
  readonly token: string;
  readonly call: Client;
  readonly server: RunningServer;
}

const AREA_CODES = [201, 202, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218];
let numbersGiven = 0;

/** The next number in the range that North America keeps for fiction. */
export function nextPhone(): string {
  const index = numbersGiven++;
  return `+1${AREA_CODES[Math.floor(index / 100) % AREA_CODES.length]}55501${String(index % 100).padStart(2, "0")}`;
}

export async function joinMember(server: RunningServer, firstName: string): Promise<TestMember> {
  const { write, keys, features } = server.context;
  const phone = nextPhone();
  const { id, signInId } = await write([IDENTITIES], async (tx) => {
    const id = await createUser(tx);
    await claimIdentity(tx, features, id, {
      hash: identityHash(keys, phone),
      kind: "phone",
      country: "US",
      email: null,
    });
    await tx.db
      .insertInto("profiles")
      .values({
        userId: id,
        firstName,
        birthDate: "1994-05-17",
        avatar: null,
        city: null,
        cityAudience: "everyone",
        photos: "[]",
        details: "{}",
        audiences: "{}",
        updatedAt: tx.now,
      })
      .execute();
    await tx.db.updateTable("users").set({ profileComplete: 1 }).where("id", "=", id).execute();
    tx.graphChanged(id);
    return { id, signInId: await createSignIn(tx, id, "Test phone") };
  });
  const token = await signToken(keys, signInId);
  return {
    id,
    firstName,
    phone,
    token,
    server,
    call: createClient({ serverUrl: server.url, token }),
  };
}
