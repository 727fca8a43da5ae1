import { z } from "zod";
import { apiPrefix, type ErrorDefinition, id, type Route } from "../route.ts";

export const photoLimits = { bytes: 15 * 1024 * 1024, longSide: 1600 } as const;

export const photoErrors = {
  unsupportedPhoto: { status: 415, message: "Photos must be JPEG or PNG." },
} as const satisfies Record<string, ErrorDefinition>;

export const photoSize = z.enum(["avatar", "card", "full"]);
export type PhotoSize = z.infer<typeof photoSize>;

/** A path on the server. Fetching it takes the viewer's token, like any other route. */
export function photoUrl(handle: string, size: PhotoSize): string {
  return `${apiPrefix}/photos/${handle}/${size}`;
}

export const photoRoutes = {
  upload: {
    method: "POST",
    path: "/photos",
    access: "active",
    summary: "Upload a JPEG or PNG",
    upload: { maxBytes: photoLimits.bytes },
    reply: z.object({ handle: id, url: z.string() }),
  },
  fetch: {
    method: "GET",
    path: "/photos/:handle/:size",
    access: "active",
    summary: "Fetch a photo that you may see",
    download: "image/jpeg",
  },
  remove: {
    method: "DELETE",
    path: "/photos/:handle",
    access: "active",
    summary: "Delete one of your photos",
  },
} as const satisfies Record<string, Route>;
