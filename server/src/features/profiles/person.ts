import { type Person, profileLimits } from "@orbit/contract/api/profiles";
import { shownTo } from "@orbit/contract/audiences";
import { ApiError } from "@orbit/contract/errors";
import { standingOf } from "#features/connections/standing";
import { facesOf } from "#features/orbit/cards";
import { see } from "#features/orbit/see";
import type { Context } from "#platform/context";
import { readProfile } from "./rows.ts";

/** Someone in the viewer's orbit, with only the fields meant for them. */
export async function readPerson(
  context: Context,
  viewerId: string,
  personId: string,
): Promise<Person> {
  const { db, clock } = context;
  const sighting = await see(context, viewerId, personId);
  const profile = sighting && (await readProfile(db, personId));
  if (!sighting || !profile) throw new ApiError("notFound");

  const now = clock.now();
  const shownMutuals = sighting.mutualIds.slice(0, profileLimits.mutualFaces);
  const faces = await facesOf(db, shownMutuals);
  return {
    ...shownTo(profile, sighting.kind, now),
    personId,
    kind: sighting.kind,
    mutualCount: sighting.mutualIds.length,
    mutuals: shownMutuals.flatMap((id) => faces.get(id) ?? []),
    standing: await standingOf(db, viewerId, personId, now),
  };
}
