import { connectionRoutes } from "@orbit/contract/api/connections";
import { privacyRoutes } from "@orbit/contract/api/privacy";
import { saveProfile } from "#features/profiles/save-profile";
import { say } from "../chat.ts";
import { hide, share, verify } from "../contacts.ts";
import type { TestMember } from "../members.ts";
import { block, report, suspend } from "../safety.ts";
import type { TestServer } from "../test-server.ts";
import { connect, makeModerator } from "../ties.ts";

/** Everyone is named for where they stand with the owner, who comes last since a row may delete them. */
export const people = [
  "stranger",
  "onboarding",
  "contact",
  "hiddenFrom",
  "reporter",
  "secondDegree",
  "requester",
  /** A contact who has paused their own profile. */
  "paused",
  "past",
  /** Once connected, and then blocked by the owner. */
  "blocked",
  /** Once connected, and then blocked the owner. */
  "blocker",
  /** Still connected. */
  "suspended",
  "chatOnly",
  "connection",
  "moderator",
  "owner",
] as const;
export type Person = (typeof people)[number];
export type Role = Person | "signedOut";

export type Cast = Record<Person, TestMember> & {
  server: TestServer;
  /** The requester's pending request to the owner. */
  requestId: string;
  /** The reporter's open report on the owner. */
  reportId: string;
};

/** Each has exchanged a message with the owner. */
export const correspondents: Person[] = [
  "past",
  "blocked",
  "blocker",
  "suspended",
  "chatOnly",
  "connection",
];

/** Values that belong to one person, and that can be searched for in any reply. */
export function factsOf(
  person: Person,
): Record<
  "firstName" | "birthDate" | "email" | "bio" | "forConnections" | "onlyMe" | "chat",
  string
> {
  return {
    firstName: `Name-${person}.`,
    birthDate: `${1970 + people.indexOf(person)}-05-17`,
    email: `mail-${person.toLowerCase()}@example.com`,
    bio: `Bio of ${person}.`,
    forConnections: `Religion of ${person}.`,
    onlyMe: `Sexuality of ${person}.`,
    chat: `Chat with ${person}.`,
  };
}

export const REPORT_NOTE = "What the reporter wrote.";

async function join(server: TestServer, person: Person): Promise<TestMember> {
  const { firstName, birthDate, email, bio, forConnections, onlyMe } = factsOf(person);
  const member = await server.join(firstName);
  await verify(member, email);
  await server.context.write([member.id], async (tx) => {
    const account = tx.db.updateTable("users").where("id", "=", member.id);
    await account.set({ profileComplete: 0 }).execute();
    await saveProfile(tx, member.id, {
      firstName,
      birthDate,
      photos: member.photos,
      bio,
      religion: forConnections,
      sexuality: onlyMe,
      audiences: { religion: "connections", sexuality: "onlyMe" },
    });
    if (person !== "onboarding") await account.set({ profileComplete: 1 }).execute();
    tx.graphChanged(member.id);
  });
  return member;
}

export async function assembleCast(server: TestServer): Promise<Cast> {
  const joined = people.map(async (person) => [person, await join(server, person)]);
  const cast: Record<Person, TestMember> = Object.fromEntries(await Promise.all(joined));
  const { owner, moderator } = cast;
  await makeModerator(moderator);
  await connect(cast.connection, cast.secondDegree);
  for (const person of [
    "contact",
    "hiddenFrom",
    "reporter",
    "requester",
    "paused",
    "blocked",
    "blocker",
  ] as const)
    await share(cast[person], owner.phone);
  await share(owner, cast.contact.phone, cast.paused.phone, cast.blocked.phone, cast.blocker.phone);
  for (const person of correspondents) {
    await connect(owner, cast[person]);
    await say(cast[person], owner, factsOf(person).chat);
  }

  await hide(owner, cast.hiddenFrom.phone);
  await cast.paused.call(privacyRoutes.update, { body: { paused: true } });
  await cast.past.call(connectionRoutes.disconnect, { params: { personId: owner.id } });
  await block(owner, cast.blocked);
  await block(cast.blocker, owner);
  await owner.call(connectionRoutes.setQuiet, {
    params: { personId: cast.chatOnly.id },
    body: { quiet: true },
  });
  await share(cast.reporter, cast.suspended.phone);
  await suspend(moderator, await report(cast.reporter, cast.suspended));
  const request = await cast.requester.call(connectionRoutes.request, { body: { toId: owner.id } });
  const { id: reportId } = await report(cast.reporter, owner, { note: REPORT_NOTE });
  return { ...cast, server, requestId: request.id, reportId };
}
