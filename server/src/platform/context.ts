import type { Signal } from "@orbit/contract/events";
import type { Clock } from "./clock.ts";
import type { Db } from "./database/database.ts";
import type { Writer } from "./database/writer.ts";
import type { Feature } from "./feature.ts";
import type { GraphIndex } from "./graph/graph-index.ts";
import type { Keys } from "./keys.ts";
import type { Log } from "./log.ts";
import type { MediaStore } from "./media/media-store.ts";
import type { Settings } from "./settings.ts";

export interface Demo {
  /** Signs in any number. */
  readonly code: string;
  /** The member that Welcome's one tap enters as. */
  readonly phone: string | null;
}

/** Everything that a handler, job or command is given. */
export interface Context {
  /** For reading. On SQLite it waits for the open transaction, so inside a rule it would hang. */
  readonly db: Db;
  readonly write: Writer["write"];
  readonly writeInBulk: Writer["writeInBulk"];
  readonly graph: GraphIndex;
  readonly media: MediaStore;
  readonly clock: Clock;
  readonly keys: Keys;
  readonly settings: Settings;
  readonly demo: Demo | undefined;
  readonly features: readonly Feature[];
  readonly log: Log;
  /** Writes a line on the operator's terminal, apart from the log. */
  print(line: string): void;
  /** Reaches the member's open sockets in every process, and is never stored. */
  signal(userId: string, signal: Signal): void;
}

/** The sign-in that a token names. */
export interface Caller {
  readonly id: string;
  readonly signInId: string;
  readonly role: "member" | "moderator";
  readonly suspended: boolean;
  readonly profileComplete: boolean;
}

/** Rejects with `unauthorized` unless the token names a stored sign-in. */
export type Authenticate = (context: Context, token: string) => Promise<Caller>;
