/** The last number given in each log, and `eventFloor`, at or below which events are gone. `contactKey` is a fingerprint. */
export type CounterName = "events" | "eventFloor" | "eventsFiled" | "graphChanges" | "contactKey";

export interface PlatformTables {
  counters: { name: CounterName; value: number };
  events: { seq: number; userId: string; name: string; payload: string; createdAt: number };
  /** An index of the events up to the counter `eventsFiled`. */
  memberEvents: { userId: string; seq: number };
  graphChanges: { seq: number; userId: string; createdAt: number };
  jobs: { id: string; name: string; payload: string; runAt: number; attempts: number };
}
