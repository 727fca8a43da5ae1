import { contactRoutes } from "@orbit/contract/api/contacts";
import { orbitRoutes } from "@orbit/contract/api/orbit";
import { type Hide, privacyRoutes } from "@orbit/contract/api/privacy";
import { hashContact } from "@orbit/contract/contact-hash";
import {
  claimIdentity,
  IDENTITIES,
  identityHash,
  releaseIdentity,
} from "#features/accounts/identities";
import type { TestMember } from "./members.ts";

export function hashesOf({ server }: TestMember, addresses: string[]): string[] {
  return addresses.map((address) => hashContact(address, server.context.keys.contactSalt));
}

export async function share(owner: TestMember, ...addresses: string[]): Promise<void> {
  await owner.call(contactRoutes.add, { body: { hashes: hashesOf(owner, addresses) } });
}

export function hide(owner: TestMember, ...addresses: string[]): Promise<Hide> {
  return owner.call(privacyRoutes.hide, { body: { hashes: hashesOf(owner, addresses) } });
}

export async function deleteMe(member: TestMember): Promise<void> {
  await member.call(privacyRoutes.deleteAccount, { body: { confirm: "DELETE" } });
}

/** Each card of the member's grid, as `Name:kind`. */
export async function gridOf(member: TestMember): Promise<string[]> {
  const { items } = await member.call(orbitRoutes.list);
  return items.map((card) => `${card.firstName}:${card.kind}`);
}

/** Gives the member a verified number or email, in place of the one that `instead` names. */
export async function verify(
  member: Pick<TestMember, "id" | "server">,
  address: string,
  instead?: string,
): Promise<void> {
  const { write, keys, features } = member.server.context;
  const email = address.includes("@") ? address : null;
  await write([member.id, IDENTITIES], async (tx) => {
    if (instead) await releaseIdentity(tx, features, member.id, identityHash(keys, instead));
    await claimIdentity(tx, features, member.id, {
      hash: identityHash(keys, address),
      kind: email ? "email" : "phone",
      country: email ? null : "US",
      email,
    });
  });
}
