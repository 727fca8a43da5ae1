import { photoRoutes } from "@orbit/contract/api/photos";
import type { Context } from "#platform/context";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { erasePhotos, purgeUnattachedPhotos } from "./clean-up.ts";
import { removePhotoFiles } from "./files.ts";
import { photosOf } from "./own-photos.ts";
import { servePhoto } from "./serve-photo.ts";
import { storePhoto } from "./store-photo.ts";

async function* photoRecords(context: Context, userId: string): AsyncIterable<object> {
  for await (const { handle, createdAt } of photosOf(context, userId)) yield { handle, createdAt };
}

export const photos: Feature = {
  handlers: [
    handle(photoRoutes.upload, (context, { caller, body }) => storePhoto(context, caller.id, body)),
    handle(photoRoutes.fetch, (context, { caller, params, header }) =>
      servePhoto(context, caller.id, params, header("if-none-match")),
    ),
  ],
  jobs: [removePhotoFiles, purgeUnattachedPhotos],
  erase: erasePhotos,
  export: (context, userId) => ({ photos: photoRecords(context, userId) }),
};
