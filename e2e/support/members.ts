import { accountRoutes } from "@orbit/contract/api/accounts";
import { conversationIdOf } from "@orbit/contract/api/chat";
import { connectionRoutes } from "@orbit/contract/api/connections";
import { contactRoutes } from "@orbit/contract/api/contacts";
import { photoRoutes } from "@orbit/contract/api/photos";
import { type ProfileInput, profileRoutes } from "@orbit/contract/api/profiles";
import { serviceRoutes } from "@orbit/contract/api/service";
import { type Client, createClient } from "@orbit/contract/client";
import { hashContact } from "@orbit/contract/contact-hash";
import { portrait } from "./photos.ts";
import type { Server } from "./server.ts";

export interface Member {
  id: string;
  phone: string;
  token: string;
  call: Client;
}

export type JoinOptions = Partial<Omit<ProfileInput, "photos">> & {
  phone?: string;
  photoCount?: number;
  /** `false` stops short of the last step of onboarding. */
  complete?: boolean;
};

const areaCodes = [201, 202, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218];
let numbersGiven = 0;

/** A number that nobody in this process has had, from the range that is kept for fiction. */
export function newNumber(): string {
  const index = numbersGiven++;
  return `+1${areaCodes[Math.floor(index / 100)]}55501${String(index % 100).padStart(2, "0")}`;
}

/** Signs in by number, which makes an account without a profile if the number is new. */
export async function signIn(
  server: Server,
  phone = newNumber(),
  birthDate?: string,
): Promise<Member> {
  const visitor = createClient({ serverUrl: server.url });
  const code = await server.codeFor(phone, () =>
    visitor(accountRoutes.sendCode, { body: { phone } }),
  );
  const { token, userId } = await visitor(accountRoutes.signIn, {
    body: { phone, code, birthDate },
  });
  return { id: userId, phone, token, call: createClient({ serverUrl: server.url, token }) };
}

/** The same sign-in, talking to another server. */
export function through(server: Server, member: Member): Member {
  return { ...member, call: createClient({ serverUrl: server.url, token: member.token }) };
}

export async function join(
  server: Server,
  firstName: string,
  { phone, photoCount = 4, complete = true, ...profile }: JoinOptions = {},
): Promise<Member> {
  const member = await signIn(server, phone);
  const photos: string[] = [];
  for (let index = 0; index < photoCount; index++) {
    const file = await portrait(Number(member.phone.slice(-2)) + index * 3);
    photos.push((await member.call(photoRoutes.upload, { file })).handle);
  }
  const body = { firstName, birthDate: "1995-06-15", photos, ...profile };
  await member.call(profileRoutes.save, { body });
  if (complete) await member.call(profileRoutes.complete, { body: { acceptTerms: true } });
  return member;
}

/** Uploads the numbers of `saved` as contacts of `owner`. */
export async function shareContacts(owner: Member, ...saved: { phone: string }[]): Promise<void> {
  const { contactSalt } = await owner.call(serviceRoutes.config);
  const hashes = saved.map(({ phone }) => hashContact(phone, contactSalt));
  await owner.call(contactRoutes.add, { body: { hashes } });
}

/** Sends a request, after saving the number so that it is allowed, and gives its id. */
export async function request(from: Member, to: Member): Promise<string> {
  await shareContacts(from, to);
  return (await from.call(connectionRoutes.request, { body: { toId: to.id } })).id;
}

/** Connects two people and gives their conversation's id. `one` is left with `other` as a contact. */
export async function connect(one: Member, other: Member): Promise<string> {
  const id = await request(one, other);
  await other.call(connectionRoutes.accept, { params: { id }, body: {} });
  return conversationIdOf(one.id, other.id);
}

/** The status with which each of the member's own photos is served. */
export async function photoStatuses(server: Server, member: Member): Promise<number[]> {
  const { photos } = await through(server, member).call(profileRoutes.own);
  const headers = { authorization: `Bearer ${member.token}` };
  return Promise.all(
    photos.map(async ({ url }) => (await fetch(server.url + url, { headers })).status),
  );
}
