import { hashContact } from "@orbit/contract/contact-hash";
import type { Route } from "@orbit/contract/route";
import { identityHash } from "#features/accounts/identities";
import {
  type Cast,
  correspondents,
  factsOf,
  type Person,
  people,
  REPORT_NOTE,
  type Role,
} from "./cast.ts";

const PRIVATE_KEYS = ["birthDate", "phone", "email", "role", "findability"];

const connections: Partial<Record<Role, Person[]>> = {
  owner: ["connection", "chatOnly"],
  connection: ["owner", "secondDegree"],
  chatOnly: ["owner"],
  secondDegree: ["connection"],
};

/** Whom each role must never hear of, by name or by id. */
const unknownTo: Partial<Record<Role, readonly Person[]>> = {
  signedOut: people,
  stranger: people,
  onboarding: people,
  hiddenFrom: people,
  owner: ["reporter", "stranger", "hiddenFrom", "paused", "onboarding", "moderator"],
  suspended: ["reporter", "moderator"],
  chatOnly: ["connection", "secondDegree"],
  connection: ["chatOnly"],
};

/** Whose profile each role has lost sight of. */
const goneFor: Partial<Record<Role, Person[]>> = {
  owner: ["past", "blocked", "blocker", "suspended"],
  past: ["owner"],
  blocked: ["owner"],
  blocker: ["owner"],
};

/** What identifies or signs in a person, which no other member and no log may hold. */
export function credentialsOf(cast: Cast, person: Person): string[] {
  const { keys } = cast.server.context;
  const { phone, token } = cast[person];
  const { email } = factsOf(person);
  const hashes = [phone, email].flatMap((address) => [
    hashContact(address, keys.contactSalt),
    identityHash(keys, address),
  ]);
  return [phone.slice(2), email, token, ...hashes];
}

function secretsOf(cast: Cast, person: Person, role: Role): (string | false | undefined)[] {
  const facts = factsOf(person);
  const unknown = unknownTo[role]?.includes(person);
  return [
    ...credentialsOf(cast, person),
    facts.birthDate,
    facts.onlyMe,
    !connections[role]?.includes(person) && facts.forConnections,
    (unknown || goneFor[role]?.includes(person)) && facts.bio,
    unknown && facts.firstName,
    unknown && cast[person].id,
    role !== "owner" && correspondents.includes(person) && facts.chat,
  ];
}

/** What no reply to this role may hold, on any route. */
export function forbiddenTo(cast: Cast, role: Role, { path }: Route): string[] {
  const ownData = /^\/(me|config|openapi)\b/.test(path);
  return [
    ...people.flatMap((person) => (person === role ? [] : secretsOf(cast, person, role))),
    role !== "moderator" && role !== "reporter" && REPORT_NOTE,
    ...(ownData ? [] : PRIVATE_KEYS.map((key) => `"${key}":`)),
    "$argon2",
  ].filter((text) => typeof text === "string");
}
