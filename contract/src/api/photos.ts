import { z } from "zod";
import { apiPrefix, type ErrorDefinition, id, type Route } from "../route.ts";
import { DAY } from "../time.ts";
import { chatLimits } from "./chat.ts";

export const photoLimits = {
  bytes: 15 * 1024 * 1024,
  pixels: 65_000_000,
  longSide: 1600,
  /** Kept for one member, in their profile and their chats together. */
  perMember: 2000,
  /** Messages that one upload may be in. Fetching it checks each of them. */
  sends: 100,
  /** Uploaded by one member and not yet in a profile or a message. */
  unattached: 50,
  unattachedKeptMs: DAY,
} as const;

export const photoErrors = {
  unsupportedPhoto: { status: 415, message: "Photos must be JPEG or PNG." },
  heicPhoto: { status: 415, message: "This photo is in HEIC format. Save it as a JPEG first." },
  emptyPhoto: { status: 400, message: "This file is empty." },
  damagedPhoto: { status: 400, message: "This photo is damaged or incomplete." },
  photoTooLarge: {
    status: 413,
    message: `Photos can be up to ${photoLimits.bytes / 1024 / 1024} MB.`,
  },
  tooManyPixels: {
    status: 413,
    message: `Photos can be up to ${photoLimits.pixels / 1e6} megapixels.`,
  },
  photoQuota: {
    status: 429,
    message: `You can keep up to ${photoLimits.perMember} photos. One that you unsend stops counting after ${chatLimits.unsentKeptDays} days.`,
  },
  tooManyUploads: {
    status: 429,
    message: "You have uploaded many photos without using them. Please try again tomorrow.",
  },
  photosBusy: { status: 503, message: "The server is busy with other photos. Please try again." },
  unknownPhoto: { status: 400, message: "This photo is no longer available. Add it again." },
} as const satisfies Record<string, ErrorDefinition>;

export const photoSize = z.enum(["avatar", "card", "full"]);
export type PhotoSize = z.infer<typeof photoSize>;

/** A path on the server. Fetching it takes the viewer's token, like any other route. */
export function photoUrl(handle: string, size: PhotoSize): string {
  return `${apiPrefix}/photos/${handle}/${size}`;
}

export const ownPhoto = z.object({ handle: id, url: z.string() });
export type OwnPhoto = z.infer<typeof ownPhoto>;

export const photoRoutes = {
  upload: {
    method: "POST",
    path: "/photos",
    access: "active",
    summary: "Upload a JPEG or PNG",
    upload: { maxBytes: photoLimits.bytes, tooLarge: "photoTooLarge" },
    reply: ownPhoto,
  },
  fetch: {
    method: "GET",
    path: "/photos/:handle/:size",
    access: "active",
    summary: "Fetch a photo that you may see, in the size avatar, card or full",
    download: "image/jpeg",
  },
  remove: {
    method: "DELETE",
    path: "/photos/:handle",
    access: "active",
    summary: "Delete a photo from your profile, or one that you never used",
  },
} as const satisfies Record<string, Route>;
