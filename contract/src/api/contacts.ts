import { z } from "zod";
import { contactHash } from "../contact-hash.ts";
import type { ErrorDefinition, Route } from "../route.ts";

export const contactLimits = { batch: 500, allowance: 25_000, allowancePerDay: 100 } as const;

export const contactErrors = {
  contactLimit: { status: 429, message: "Contact limit reached. You can share more tomorrow." },
} as const satisfies Record<string, ErrorDefinition>;

export const contactSource = z.enum(["phone", "file"]);
export type ContactSource = z.infer<typeof contactSource>;

export const contactRoutes = {
  add: {
    method: "POST",
    path: "/contacts",
    access: "active",
    summary: "Add contact hashes",
    body: z.object({
      hashes: z.array(contactHash).max(contactLimits.batch),
      source: contactSource.default("phone"),
    }),
  },
  removeAll: {
    method: "DELETE",
    path: "/contacts",
    access: "active",
    summary: "Remove all your contact hashes",
  },
} as const satisfies Record<string, Route>;
