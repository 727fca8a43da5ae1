import type { RawInput } from "@orbit/contract/client";
import type { Route } from "@orbit/contract/route";
import type { TestMember } from "../members.ts";
import { type Cast, type Person, people, type Role } from "./cast.ts";

/** One call: who makes it, and whom it is about. */
export interface Turn<Prepared = unknown> extends Cast {
  caller: TestMember;
  subject: TestMember;
  /** Whichever of the two is not the owner. */
  other: TestMember;
  prepared: Prepared;
}

type Statuses = Partial<Record<Role, number>>;

export interface Row<Prepared = unknown> {
  route: Route;
  /** Usually each role calls about the owner. With this, the owner calls about each of them. */
  byOwner?: true;
  /** Runs once, before any call. */
  prepare?(cast: Cast): Promise<Prepared>;
  input?(turn: Turn<Prepared>): RawInput | Promise<RawInput>;
  statuses: Statuses;
  /** For a route that answers everyone alike: the only roles whose call may change anything. */
  worksFor?: Statuses;
  /** Text that a successful reply must hold, and must not. `leaks.ts` has what goes for every route. */
  holds?(turn: Turn<Prepared>, role: Role): (string | false)[];
  lacks?(turn: Turn<Prepared>, role: Role): (string | false)[];
}

/** Lets `prepare` give its type to the rest of a row. */
export function row<Prepared>(definition: Row<Prepared>): Row {
  return definition;
}

export function ok(...roles: Person[]): Statuses {
  return Object.fromEntries(roles.map((role) => [role, 200]));
}

export function everyone(status: number, except: Statuses = {}): Statuses {
  return { ...Object.fromEntries(people.map((person) => [person, status])), ...except };
}

// Rows state their access themselves, so that loosening it in the contract fails a test.
export function anyone(status: number): Statuses {
  return everyone(status, { signedOut: status });
}

export function accounts(status: number, except: Statuses = {}): Statuses {
  return everyone(status, { signedOut: 401, ...except });
}

export function unsuspended(status: number, except: Statuses = {}): Statuses {
  return accounts(status, { suspended: 403, ...except });
}

export function members(status: number, except: Statuses = {}): Statuses {
  return unsuspended(status, { onboarding: 403, ...except });
}

export const moderators = members(403, ok("moderator"));

/** Those who have the owner in their orbit, and those in the owner's. */
export const seeOwner = ok(
  "contact",
  "reporter",
  "secondDegree",
  "requester",
  "paused",
  "chatOnly",
  "connection",
);
export const seenByOwner = ok("contact", "secondDegree", "requester", "chatOnly", "connection");
export const connected = ok("chatOnly", "connection");

/** For a list: what only this role's reply holds. Spread it into a row. */
export function onlyFor<Prepared>(
  shownTo: Role,
  text: (turn: Turn<Prepared>) => string,
): Pick<Row<Prepared>, "holds" | "lacks"> {
  return {
    holds: (turn, role) => [role === shownTo && text(turn)],
    lacks: (turn, role) => [role !== shownTo && text(turn)],
  };
}
