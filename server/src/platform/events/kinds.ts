import type { MemberEvent } from "@orbit/contract/events";
import type { Context } from "../context.ts";
import type { EventKind } from "../feature.ts";

/** An event that is rare enough to render one at a time. */
export function eventKind<Payload>(
  name: string,
  render: (context: Context, userId: string, payload: Payload) => Promise<MemberEvent | undefined>,
): EventKind<Payload> {
  return {
    name,
    render: (context, events) =>
      Promise.all(events.map(({ userId, payload }) => render(context, userId, payload))),
  };
}

/** The member's own account, profile or settings changed. */
export const meChanged = eventKind<null>("me", async () => ({ type: "me" }));

/** The member's orbit or requests changed. */
export const tiesChanged = eventKind<null>("ties", async () => ({ type: "ties" }));

/** A sign-in ended or the account's status changed, so each of its sockets is checked again. */
export const accessChanged = eventKind<null>("access", async () => ({ type: "me" }));

export const commonEvents: EventKind[] = [meChanged, tiesChanged, accessChanged];
