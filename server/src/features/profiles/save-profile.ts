import type { OwnProfile, ProfileInput } from "@orbit/contract/api/profiles";
import { birthDateFault } from "@orbit/contract/birth-date";
import { ApiError } from "@orbit/contract/errors";
import { attachOwnPhoto, releasePhotos } from "#features/photos/uses";
import type { Tx } from "#platform/database/transaction";
import { profileIn, profileRow, readProfile } from "./rows.ts";

async function checkBirthDate(tx: Tx, userId: string, birthDate: string): Promise<void> {
  const user = await tx.db
    .selectFrom("users")
    .leftJoin("profiles", "profiles.userId", "users.id")
    .select(["profileComplete", "birthDate"])
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  if (user.birthDate === birthDate) return;
  const fault =
    birthDateFault(birthDate, tx.now) ?? (user.profileComplete ? "birthDateFixed" : undefined);
  if (fault) throw new ApiError(fault, { field: "birthDate" });
}

/** Replaces the profile. An audience that is left out keeps its earlier choice, so no save widens one by omission. */
export async function saveProfile(
  tx: Tx,
  userId: string,
  input: ProfileInput,
): Promise<OwnProfile> {
  await checkBirthDate(tx, userId, input.birthDate);
  const before = await readProfile(tx.db, userId);

  const use = { kind: "profile", usedBy: userId } as const;
  for (const [index, handle] of input.photos.entries())
    await attachOwnPhoto(tx, userId, { handle, field: `photos.${index}` }, use);
  const earlier = before?.photos.map(({ handle }) => handle) ?? [];
  await releasePhotos(
    tx,
    use,
    earlier.filter((handle) => !input.photos.includes(handle)),
  );

  const audiences = { ...before?.audiences, ...input.audiences };
  const row = profileRow(userId, { ...input, audiences }, tx.now);
  await tx.db
    .insertInto("profiles")
    .values(row)
    .onConflict((conflict) => conflict.column("userId").doUpdateSet(row))
    .execute();
  tx.graphChanged(userId);
  return profileIn(row);
}
