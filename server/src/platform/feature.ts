import type { MemberEvent } from "@orbit/contract/events";
import type { Context } from "./context.ts";
import type { PhotoUseKind } from "./database/tables/photos.ts";
import type { Named, Tx } from "./database/transaction.ts";
import type { Handler } from "./http/handler.ts";

export interface EventKind<Payload = unknown> extends Named<Payload> {
  /**
   * Turns stored ids into what each member may see now, in the same order. Undefined drops the
   * event, so that none outlives a block or a deletion.
   */
  render(
    context: Context,
    events: { userId: string; payload: Payload }[],
  ): Promise<(MemberEvent | undefined)[]>;
}

export interface Job<Payload = unknown> extends Named<Payload> {
  /** Makes it recur, with no payload, in one process at a time. */
  readonly everyMs?: number;
  /** May run again after a failure or a crash. */
  run(context: Context, payload: Payload): Promise<void>;
}

/** A verified number or email, by its keyed hash. */
export interface IdentityChange {
  readonly userId: string;
  readonly hash: string;
}

/** Records by file name, each read a chunk at a time. */
export type ExportedRecords = Record<string, AsyncIterable<object>>;

/** What one feature adds to the server, and its part in the work that spans features. */
export interface Feature {
  readonly handlers: readonly Handler[];
  readonly events?: readonly EventKind[];
  readonly jobs?: readonly Job[];
  /** Runs before the server listens, and may refuse with an `OperatorError`. */
  checkAtStart?(context: Context): Promise<void>;
  /** Whether the viewer may fetch a photo that has a use of this kind. */
  readonly showsPhoto?: Partial<
    Record<PhotoUseKind, (context: Context, viewerId: string, usedBy: string) => Promise<boolean>>
  >;
  identityClaimed?(tx: Tx, identity: IdentityChange): Promise<void>;
  /** Runs while the identity's row still exists. On deletion, it runs before any `erase`. */
  identityReleased?(tx: Tx, identity: IdentityChange): Promise<void>;
  /** Removes what it holds of a member who is marked deleted, in bounded writes. It may run twice. */
  erase?(context: Context, userId: string): Promise<void>;
  /** What it holds that the member may download. */
  export?(context: Context, userId: string): ExportedRecords;
}
