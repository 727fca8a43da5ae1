import type { Findability } from "@orbit/contract/api/privacy";
import type { Client } from "@orbit/contract/client";

export interface Person {
  name: string;
  id: string;
  phone: string;
  call: Client;
  joined: number;
  status: "unfinished" | "active" | "suspended" | "orphaned" | "deleted";
  /** The day on which they last lost their only way in. */
  orphanedOn?: number;
  paused: boolean;
  findability: Findability;
  saved: Set<string>;
  /** The numbers they hide from, with the id of each choice. */
  hidesFrom: Map<string, string>;
  blocks: Set<Person>;
  invitedBy: { inviter: Person; day: number }[];
}

export interface Request {
  id: string | undefined;
  from: Person;
  to: Person;
  made: number;
}

export interface Connection {
  pair: Person[];
  made: number;
  quietBy: Set<Person>;
}

export interface Introduction {
  id: string;
  by: Person;
  pair: Person[];
  day: number;
  /** Who said yes, and whether to chat-only. */
  yes: Map<Person, boolean>;
  closedTo: Set<Person>;
}

export interface Card {
  name: string;
  kind: string;
  mutualCount: number;
}

const KINDS = ["connected", "requester", "contact", "secondDegree"];

export const isPair = (pair: Person[], one: Person, other: Person): boolean =>
  one !== other && pair.includes(one) && pair.includes(other);

/** The product's rules, read by brute force. It shares no code with the server, so it can disagree. */
export class World {
  readonly people: Person[] = [];
  requests: Request[] = [];
  /** Ended by a block or withheld from an inviter, which their senders must not be able to tell. */
  untold: Request[] = [];
  connections: Connection[] = [];
  introductions: Introduction[] = [];
  readonly declines: { from: Person; to: Person; day: number }[] = [];
  /** The step's number, which says what is newest. */
  step = 0;
  day = 0;

  get active(): Person[] {
    return this.people.filter((person) => person.status === "active");
  }

  connection(one: Person, other: Person): Connection | undefined {
    return this.connections.find(({ pair }) => isPair(pair, one, other));
  }

  request(from: Person, to: Person): Request | undefined {
    return this.requests.find((request) => request.from === from && request.to === to);
  }

  blocked(one: Person, other: Person): boolean {
    return one.blocks.has(other) || other.blocks.has(one);
  }

  mustWait(from: Person, to: Person): boolean {
    return this.declines.some((no) => no.from === from && no.to === to && this.day < no.day + 30);
  }

  finds(viewer: Person, person: Person): boolean {
    if (!viewer.saved.has(person.phone) || person.findability === "nobody") return false;
    return person.findability === "anyone" || person.saved.has(viewer.phone);
  }

  mutuals(viewer: Person, person: Person): Person[] {
    return this.active.filter((middle) =>
      [viewer, person].every((end) => this.connection(end, middle)?.quietBy.size === 0),
    );
  }

  kind(viewer: Person, person: Person): string | undefined {
    if (viewer === person || person.status !== "active" || this.blocked(viewer, person)) return;
    const beyondConnections = !person.paused;
    const unasked = beyondConnections && !person.hidesFrom.has(viewer.phone);
    const fits = [
      this.connection(viewer, person),
      beyondConnections && this.request(person, viewer),
      unasked && this.finds(viewer, person),
      unasked && this.mutuals(viewer, person).length > 0,
    ];
    return KINDS.find((_, place) => fits[place]);
  }

  orbit(viewer: Person): Card[] {
    const since = (person: Person): number =>
      (this.connection(viewer, person) ?? this.request(person, viewer))?.made ?? person.joined;
    return KINDS.flatMap((kind) =>
      this.people
        .filter((person) => this.kind(viewer, person) === kind)
        .sort((one, other) => since(other) - since(one))
        .map((person) => ({
          name: person.name,
          kind,
          mutualCount: this.mutuals(viewer, person).length,
        }))
        .sort((one, other) => other.mutualCount - one.mutualCount),
    );
  }

  sentBy(viewer: Person): Request[] {
    return [...this.requests, ...this.untold].filter(({ from }) => from === viewer);
  }

  canBeIntroduced(viewer: Person, person: Person, by: Person): boolean {
    const kind = this.kind(viewer, person);
    return Boolean(kind) && kind !== "connected" && this.mutuals(viewer, person).includes(by);
  }

  offers(viewer: Person): Introduction[] {
    return this.introductions.filter(({ by, pair, closedTo }) => {
      const person = pair.find((each) => isPair(pair, viewer, each));
      if (!person || closedTo.has(viewer) || !this.canBeIntroduced(viewer, person, by))
        return false;
      return !this.mustWait(viewer, person) && !this.mustWait(person, viewer);
    });
  }

  /** Ends everything between two people. Their introductions close for `sides` alone. */
  part(one: Person, other: Person, sides: Person[] = [one, other]): void {
    this.requests = this.requests.filter(({ from, to }) => !isPair([from, to], one, other));
    this.untold = this.untold.filter(({ from, to }) => !isPair([from, to], one, other));
    this.connections = this.connections.filter(({ pair }) => !isPair(pair, one, other));
    for (const { pair, closedTo, yes } of this.introductions) {
      for (const side of isPair(pair, one, other) ? sides : []) {
        closedTo.add(side);
        yes.delete(side);
      }
    }
  }

  connect(one: Person, other: Person, quietBy: Person[] = []): void {
    this.part(one, other);
    this.connections.push({ pair: [one, other], made: this.step, quietBy: new Set(quietBy) });
  }

  /** What a request comes to, once the sender is allowed to reach the person. */
  fateOfRequest(from: Person, to: Person): "repeat" | "crossing" | "cooldown" | "paused" | "sent" {
    if (this.connection(from, to) || this.request(from, to)) return "repeat";
    if (this.request(to, from)) return "crossing";
    if (this.mustWait(from, to)) return "cooldown";
    return from.paused ? "paused" : "sent";
  }

  send(from: Person, to: Person, id?: string): void {
    if (to.status !== "active") return;
    const withheld = !id && (this.blocked(from, to) || from.hidesFrom.has(to.phone));
    const fate = this.fateOfRequest(from, to);
    if (fate === "crossing" && !withheld && this.kind(from, to)) this.connect(from, to);
    if (fate !== "sent") return;
    this.untold = this.untold.filter((request) => request.from !== from || request.to !== to);
    (withheld ? this.untold : this.requests).push({ id, from, to, made: this.step });
  }
}
