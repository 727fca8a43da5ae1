import { z } from "zod";
import type { ErrorDefinition, Route } from "../route.ts";

export const privacyErrors = {
  paused: { status: 409, message: "Your profile is paused. Resume it in Settings first." },
} as const satisfies Record<string, ErrorDefinition>;

/** Who finds a member by number or email: anyone who saved it, only people saved in return, or nobody. */
export const findability = z.enum(["anyone", "mutual", "nobody"]);
export type Findability = z.infer<typeof findability>;

export const privacyRoutes = {
  update: {
    method: "PATCH",
    path: "/me/privacy",
    access: "active",
    summary: "Choose who finds you, or pause",
    body: z.object({ findability: findability.optional(), paused: z.boolean().optional() }),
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
