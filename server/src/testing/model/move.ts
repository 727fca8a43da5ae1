import type { ErrorCode } from "@orbit/contract/errors";
import type { TestMember } from "../members.ts";
import type { TestServer } from "../test-server.ts";
import type { Person, World } from "./world.ts";

export interface Stage {
  world: World;
  server: TestServer;
  moderator: TestMember;
}

/** One thing that could be done now. */
export interface Step {
  /** Steps are drawn by case, so that a rare case comes up as often as a common one. */
  case: string;
  who: Person[];
  /** What the server must refuse it with. */
  refusal?: ErrorCode | false | undefined;
  /** Calls the server and then, unless that throws, changes the world to match. */
  take(): Promise<unknown>;
}

export interface Move {
  weight: number;
  /** Every case that the test must reach. */
  cases: string[];
  steps(stage: Stage): Step[];
}

/** Each active member with each other person, in whatever state. */
export function pairsIn(world: World): [Person, Person][] {
  return world.active.flatMap((one) =>
    world.people.filter((other) => other !== one).map((other): [Person, Person] => [one, other]),
  );
}
