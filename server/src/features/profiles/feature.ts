import { photoRoutes } from "@orbit/contract/api/photos";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { ApiError } from "@orbit/contract/errors";
import { writeAs } from "#features/accounts/authenticate";
import { see } from "#features/orbit/see";
import type { Context } from "#platform/context";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { completeOnboarding } from "./complete.ts";
import { readPerson } from "./person.ts";
import { deleteOwnPhoto } from "./remove-photo.ts";
import { readProfile } from "./rows.ts";
import { saveProfile } from "./save-profile.ts";

async function* profileRecord({ db }: Context, userId: string): AsyncIterable<object> {
  const profile = await readProfile(db, userId);
  if (profile) yield profile;
}

export const profiles: Feature = {
  handlers: [
    handle(profileRoutes.own, async ({ db }, { caller }) => {
      const profile = await readProfile(db, caller.id);
      if (!profile) throw new ApiError("notFound");
      return profile;
    }),
    handle(profileRoutes.save, (context, { caller, body }) =>
      writeAs(context, caller, [], (tx) => saveProfile(tx, caller.id, body)),
    ),
    handle(profileRoutes.complete, (context, { caller }) =>
      writeAs(context, caller, [], async (tx) => {
        if (!caller.profileComplete) await completeOnboarding(tx, context.settings, caller.id);
      }),
    ),
    handle(profileRoutes.person, (context, { caller, params }) =>
      readPerson(context, caller.id, params.id),
    ),
    handle(photoRoutes.remove, (context, { caller, params }) =>
      writeAs(context, caller, [], (tx) => deleteOwnPhoto(tx, caller.id, params.handle)),
    ),
  ],
  showsPhoto: {
    profile: async (context, viewerId, ownerId) =>
      viewerId === ownerId || (await see(context, viewerId, ownerId)) !== undefined,
  },
  erase: ({ write }, userId) =>
    write([userId], async (tx) => {
      await tx.db.deleteFrom("profiles").where("userId", "=", userId).execute();
      tx.graphChanged(userId);
    }),
  export: (context, userId) => ({ profile: profileRecord(context, userId) }),
};
