import { cueOf, isWanted } from "@orbit/contract/api/notifications";
import type { Context } from "#platform/context";
import { renderEvents } from "#platform/events/event-log";
import { choicesOfAll } from "./choices.ts";
import { PUSH_LIFE_MS, type Push } from "./push.ts";
import { mayPushTo } from "./services.ts";

/** The events above one number, up to and with another. */
export interface Stretch {
  after: number;
  upTo: number;
}

async function closedDevicesOf(
  { db, clock, settings }: Context,
  userIds: string[],
): Promise<Push["device"][]> {
  const devices = await db
    .selectFrom("pushAddresses")
    .innerJoin("users", "users.id", "pushAddresses.userId")
    .selectAll("pushAddresses")
    .where("status", "=", "active")
    .where("userId", "in", userIds)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("openSockets")
            .innerJoin("socketProcesses", "socketProcesses.id", "processId")
            .select("processId")
            .whereRef("openSockets.signInId", "=", "pushAddresses.signInId")
            .where("aliveUntil", ">", clock.now()),
        ),
      ),
    )
    .execute();
  return devices.filter((device) => mayPushTo(settings, device));
}

/**
 * One push for each closed device and screen. Events are rendered as for a socket, and only now,
 * so a block, a mute or a read since they were stored stops the push.
 */
export async function duePushes(context: Context, { after, upTo }: Stretch): Promise<Push[]> {
  const { db, clock } = context;
  const events = await db
    .selectFrom("events")
    .selectAll()
    .where("seq", ">", after)
    .where("seq", "<=", upTo)
    .where("createdAt", ">", clock.now() - PUSH_LIFE_MS)
    .orderBy("seq")
    .execute();
  if (events.length === 0) return [];
  const userIds = [...new Set(events.map((event) => event.userId))];
  const devices = Map.groupBy(await closedDevicesOf(context, userIds), (device) => device.userId);
  const choicesOf = await choicesOfAll(db, userIds);
  const rendered = await renderEvents(
    context,
    events.filter((event) => devices.has(event.userId)),
  );

  const latest = new Map<string, Push>();
  for (const { seq, userId, createdAt } of events) {
    const event = rendered.get(seq);
    const cue = event && cueOf(event);
    if (!cue || !isWanted(cue, choicesOf(userId))) continue;
    for (const device of devices.get(userId) ?? []) {
      // A device saves its address while it is open, so it has seen what came before.
      if (device.savedAt < createdAt) latest.set(device.signInId + cue.path, { device, cue });
    }
  }
  return [...latest.values()];
}
