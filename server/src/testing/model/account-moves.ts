import { contactRoutes } from "@orbit/contract/api/contacts";
import { moderationRoutes } from "@orbit/contract/api/moderation";
import { photoRoutes } from "@orbit/contract/api/photos";
import { findability, privacyRoutes } from "@orbit/contract/api/privacy";
import { profileLimits, profileRoutes } from "@orbit/contract/api/profiles";
import { safetyRoutes } from "@orbit/contract/api/safety";
import { hashContact } from "@orbit/contract/contact-hash";
import { DAY } from "@orbit/contract/time";
import sharp from "sharp";
import { restoreAccount } from "#features/accounts/operator";
import { verify } from "../contacts.ts";
import { enterByCode } from "../sign-in.ts";
import { type Move, pairsIn, type Stage, type Step } from "./move.ts";
import type { Person, World } from "./world.ts";

const MOST_ACTIVE = 9;
const FEWEST_ACTIVE = 6;
/** No multiple of it lands on the day that a cooldown or an introduction ends. */
const DAYS_A_WAIT = 8;
/** A week open, and a month more for a guest to finish their profile. */
const INVITATION_KEPT_DAYS = 37;
const ORPHAN_KEPT_DAYS = 90;

const phoneOf = (place: number): string => `+1212555${String(100 + place).padStart(4, "0")}`;
/** Every other member also has an email, which must count just as their number does. */
const emailOf = (place: number): string | undefined =>
  place % 2 ? `p${place}@example.com` : undefined;

export async function signUp({ world, server }: Stage): Promise<Person> {
  const [name, phone] = [`P${world.people.length}`, phoneOf(world.people.length)];
  const { id, call } = await enterByCode(server, { phone });
  const email = emailOf(world.people.length);
  if (email) await verify({ id, server }, email);
  const photos: string[] = [];
  for (let r = 0; r < profileLimits.minPhotos; r++) {
    const create = { width: 320, height: 320, channels: 3, background: { r, g: 0, b: 0 } } as const;
    const file = new Uint8Array(await sharp({ create }).png().toBuffer());
    photos.push((await call(photoRoutes.upload, { file })).handle);
  }
  await call(profileRoutes.save, { body: { firstName: name, birthDate: "1990-01-01", photos } });
  const person: Person = {
    ...{ name, id, phone, call, joined: world.people.length },
    ...{ status: "unfinished", paused: false, findability: "anyone" },
    ...{ saved: new Set(), hidesFrom: new Map(), blocks: new Set(), invitedBy: [] },
  };
  world.people.push(person);
  return person;
}

export async function finish({ world }: Stage, person: Person): Promise<void> {
  await person.call(profileRoutes.complete, { body: { acceptTerms: true } });
  person.status = "active";
  for (const { inviter, day } of person.invitedBy)
    if (world.day < day + INVITATION_KEPT_DAYS) world.send(person, inviter);
}

/** A step for each member and each number: those of people who have joined, and the next one to. */
function byNumber(
  { world, server }: Stage,
  take: (owner: Person, phone: string, hashes: string[]) => Promise<void>,
): Step[] {
  const hashOf = (owner: Person, place: number): string => {
    const email = (owner.joined + place) % 3 ? emailOf(place) : undefined;
    return hashContact(email ?? phoneOf(place), server.context.keys.contactSalt);
  };
  return world.active.flatMap((owner) =>
    [...world.people, undefined].map((person, place) => ({
      case: person ? "member" : "future member",
      who: person ? [owner, person] : [owner],
      take: () => take(owner, phoneOf(place), [hashOf(owner, place)]),
    })),
  );
}

function saveContact(stage: Stage): Step[] {
  return byNumber(stage, async (owner, phone, hashes) => {
    await owner.call(contactRoutes.add, { body: { hashes } });
    owner.saved.add(phone);
  });
}

/** A move that anyone who fits can make alone. */
function alone(
  weight: number,
  fits: (person: Person, stage: Stage) => unknown,
  take: (person: Person, stage: Stage) => Promise<void>,
): Move {
  return {
    weight,
    cases: [""],
    steps: (stage) =>
      stage.world.people
        .filter((person) => fits(person, stage))
        .map((person) => ({ case: "", who: [person], take: () => take(person, stage) })),
  };
}

const isActive = (person: Person): boolean => person.status === "active";

async function setPaused(person: Person, paused: boolean): Promise<void> {
  await person.call(privacyRoutes.update, { body: { paused } });
  person.paused = paused;
}

function erase(world: World, person: Person): void {
  person.status = "deleted";
  for (const other of world.people) world.part(person, other);
}

export const accountMoves: Record<string, Move> = {
  signUp: {
    weight: 2,
    cases: [""],
    steps: (stage) =>
      stage.world.active.length < MOST_ACTIVE
        ? [{ case: "", who: [], take: () => signUp(stage) }]
        : [],
  },
  finish: alone(
    2,
    ({ status }) => status === "unfinished",
    (person, stage) => finish(stage, person),
  ),
  saveContact: {
    weight: 8,
    cases: ["member", "future member"],
    steps: saveContact,
  },
  saveInReturn: {
    weight: 1,
    cases: ["member"],
    steps: (stage) =>
      saveContact(stage).filter(
        ({ who: [owner, person] }) =>
          owner?.findability === "mutual" &&
          person?.status === "active" &&
          person.saved.has(owner.phone),
      ),
  },
  removeContacts: alone(
    1,
    (person) => isActive(person) && person.saved.size,
    async (person) => {
      await person.call(contactRoutes.removeAll);
      person.saved.clear();
    },
  ),
  findability: {
    weight: 3,
    cases: findability.options,
    steps: ({ world }) =>
      world.active.flatMap((person) =>
        findability.options.map((choice) => ({
          case: choice,
          who: [person],
          async take(): Promise<void> {
            await person.call(privacyRoutes.update, { body: { findability: choice } });
            person.findability = choice;
          },
        })),
      ),
  },
  hide: {
    weight: 4,
    cases: ["member", "future member"],
    steps: (stage) =>
      byNumber(stage, async (owner, phone, hashes) => {
        if (owner.hidesFrom.has(phone)) return;
        owner.hidesFrom.set(phone, (await owner.call(privacyRoutes.hide, { body: { hashes } })).id);
      }),
  },
  unhide: alone(
    1,
    (person) => isActive(person) && person.hidesFrom.size,
    async ({ call, hidesFrom }) => {
      for (const id of hidesFrom.values()) await call(privacyRoutes.unhide, { params: { id } });
      hidesFrom.clear();
    },
  ),
  pause: alone(2, isActive, (person) => setPaused(person, true)),
  resume: alone(
    3,
    (person) => isActive(person) && person.paused,
    (person) => setPaused(person, false),
  ),
  suspend: {
    weight: 2,
    cases: [""],
    steps: ({ world, moderator }) =>
      pairsIn(world)
        .filter(([reporter, target]) => world.kind(reporter, target))
        .map(([reporter, target]) => ({
          case: "",
          who: [target],
          async take(): Promise<void> {
            const body = { targetId: target.id, reason: "spam" } as const;
            const { id } = await reporter.call(safetyRoutes.report, { body });
            await moderator.call(moderationRoutes.suspend, { params: { id }, body: {} });
            target.status = "suspended";
          },
        })),
  },
  unsuspend: alone(
    3,
    ({ status }) => status === "suspended",
    async (person, { moderator }) => {
      await moderator.call(moderationRoutes.unsuspend, {
        params: { personId: person.id },
        body: {},
      });
      person.status = "active";
    },
  ),
  loseNumber: alone(
    1,
    (person) => isActive(person) && !emailOf(person.joined),
    async (person, { world, server }) => {
      await restoreAccount(server.context, person.phone, person.phone, { stillHeld: true });
      Object.assign(person, { status: "orphaned", orphanedOn: world.day });
    },
  ),
  regainNumber: alone(
    3,
    ({ status }) => status === "orphaned",
    async (person, { server }) => {
      const { call } = await enterByCode(server, { phone: person.phone });
      Object.assign(person, { call, status: "active" });
    },
  ),
  delete: alone(
    1,
    ({ status }, { world }) =>
      status !== "deleted" && status !== "orphaned" && world.active.length > FEWEST_ACTIVE,
    async (person, { world }) => {
      await person.call(privacyRoutes.deleteAccount, { body: { confirm: "DELETE" } });
      erase(world, person);
    },
  ),
  wait: {
    weight: 4,
    cases: [""],
    steps: ({ world, server }) => [
      {
        case: "",
        who: [],
        async take(): Promise<void> {
          server.clock.advance(DAYS_A_WAIT * DAY);
          world.day += DAYS_A_WAIT;
          world.introductions = world.introductions.filter(({ day }) => world.day < day + 14);
          for (const person of world.people) {
            const unclaimed = world.day >= (person.orphanedOn ?? 0) + ORPHAN_KEPT_DAYS;
            if (person.status === "orphaned" && unclaimed) erase(world, person);
          }
        },
      },
    ],
  },
};
