import { profileLimits } from "@orbit/contract/api/profiles";
import { type Client, createClient } from "@orbit/contract/client";
import { claimIdentity, IDENTITIES, identityHash } from "#features/accounts/identities";
import { createSignIn } from "#features/accounts/sign-ins";
import { signToken } from "#features/accounts/tokens";
import { createUser } from "#features/accounts/users";
import { putFiles } from "#features/photos/files";
import { profilePhotoRows } from "#features/photos/shared-files";
import { profileRow } from "#features/profiles/rows";
import { newId } from "#platform/ids";
import type { RunningServer } from "../server.ts";
import { decodedSample } from "./photos.ts";

export interface TestMember {
  readonly id: string;
  readonly firstName: string;
  readonly phone: string;
  /** The handles of their four profile photos. */
  readonly photos: string[];
  readonly token: string;
  readonly signInId: string;
  readonly call: Client;
  readonly server: RunningServer;
}

const AREA_CODES = [201, 202, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218];
let numbersGiven = 0;

/** The next number in the range that North America keeps for fiction. */
export function nextPhone(): string {
  const index = numbersGiven++;
  return `+1${AREA_CODES[Math.floor(index / 100) % AREA_CODES.length]}55501${String(index % 100).padStart(2, "0")}`;
}

export async function joinMember(server: RunningServer, firstName: string): Promise<TestMember> {
  const { write, keys, features, media } = server.context;
  const phone = nextPhone();
  const fileKeys = Array.from({ length: profileLimits.minPhotos }, newId);
  const files = await decodedSample();
  await Promise.all(fileKeys.map((fileKey) => putFiles(media, fileKey, files)));
  const { id, signInId, photos } = await write([IDENTITIES], async (tx) => {
    const id = await createUser(tx);
    await claimIdentity(tx, features, id, {
      hash: identityHash(keys, phone),
      kind: "phone",
      country: "US",
      email: null,
    });
    const { handles, photos, photoUses } = profilePhotoRows(id, fileKeys, tx.now);
    await tx.db.insertInto("photos").values(photos).execute();
    await tx.db.insertInto("photoUses").values(photoUses).execute();
    const profile = { firstName, birthDate: "1994-05-17", photos: handles };
    await tx.db
      .insertInto("profiles")
      .values(profileRow(id, profile, tx.now))
      .execute();
    await tx.db.updateTable("users").set({ profileComplete: 1 }).where("id", "=", id).execute();
    tx.graphChanged(id);
    return { id, photos: handles, signInId: await createSignIn(tx, id, "Test phone") };
  });
  const token = await signToken(keys, signInId);
  return {
    id,
    firstName,
    phone,
    photos,
    token,
    signInId,
    server,
    call: createClient({ serverUrl: server.url, token }),
  };
}
