import { introductionLimits } from "@orbit/contract/api/introductions";
import { cooldownEnd } from "#features/connections/standing";
import type { Sighting } from "#features/orbit/sight";
import type { Db } from "#platform/database/database";

/** What was made at this time or before has expired. */
export function expiredUpTo(now: number): number {
  return now - introductionLimits.openMs;
}

interface Listed {
  id: string;
  note: string | null;
  createdAt: number;
}

export function listed({ id, note, createdAt }: Listed): Listed & { expiresAt: number } {
  return { id, note, createdAt, expiresAt: createdAt + introductionLimits.openMs };
}

/** Being a mutual already means that neither link is chat-only and that no block stands between. */
export function canIntroduce(introducerId: string, person: Sighting | undefined): boolean {
  return person?.kind !== "connected" && (person?.mutualIds.includes(introducerId) ?? false);
}

export interface Parties {
  userId: string;
  personId: string;
  introducerId: string;
}

/**
 * Whether an introduction reaches one of its two people now. It rests only on what that member
 * knows already, so its absence tells them nothing, and the introducer is never asked or told.
 */
export async function reaches(
  db: Db,
  { userId, personId, introducerId }: Parties,
  person: Sighting | undefined,
  now: number,
): Promise<boolean> {
  return (
    canIntroduce(introducerId, person) &&
    !(await cooldownEnd(db, { fromId: userId, toId: personId }, now)) &&
    !(await cooldownEnd(db, { fromId: personId, toId: userId }, now))
  );
}
