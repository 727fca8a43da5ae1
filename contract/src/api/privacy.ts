import { z } from "zod";
import { contactHash } from "../contact-hash.ts";
import { type ErrorDefinition, id, pageOf, pageQuery, type Route, timestamp } from "../route.ts";

export const privacyLimits = { hides: 1000, hashesPerHide: 50 } as const;

export const privacyErrors = {
  paused: { status: 409, message: "Your profile is paused. Resume it in Settings first." },
  hideLimit: {
    status: 409,
    message: `You can hide from up to ${privacyLimits.hides} people. Pausing hides you from everyone.`,
  },
} as const satisfies Record<string, ErrorDefinition>;

/** Who finds a member by number or email: anyone who saved it, only people saved in return, or nobody. */
export const findability = z.enum(["anyone", "mutual", "nobody"]);
export type Findability = z.infer<typeof findability>;

/** It says nothing of who it names, or whether they are a member. Their name stays on the device. */
const hide = z.object({ id, createdAt: timestamp });
export type Hide = z.infer<typeof hide>;

export const privacyRoutes = {
  update: {
    method: "PATCH",
    path: "/me/privacy",
    access: "active",
    summary: "Choose who finds you, or pause",
    body: z.object({ findability: findability.optional(), paused: z.boolean().optional() }),
  },
  hides: {
    method: "GET",
    path: "/me/hides",
    access: "active",
    summary: "List your choices to hide from someone",
    query: pageQuery,
    reply: pageOf(hide),
  },
  hide: {
    method: "POST",
    path: "/me/hides",
    access: "active",
    summary: "Hide from one person, by the hashes of their numbers and emails",
    body: z.object({ hashes: z.array(contactHash).min(1).max(privacyLimits.hashesPerHide) }),
    reply: hide,
  },
  unhide: {
    method: "DELETE",
    path: "/me/hides/:id",
    access: "active",
    summary: "Stop hiding from someone",
  },
  export: {
    method: "GET",
    path: "/me/export",
    access: "signedIn",
    summary: "Download all your data",
    download: "application/zip",
  },
  deleteAccount: {
    method: "DELETE",
    path: "/me",
    access: "signedIn",
    summary: "Delete your account",
    body: z.object({ confirm: z.literal("DELETE") }),
  },
} as const satisfies Record<string, Route>;
