import { z } from "zod";
import { contactHash } from "../contact-hash.ts";
import { type ErrorDefinition, type Route, timestamp } from "../route.ts";

export const contactLimits = {
  batch: 500,
  /** New hashes that a verified number may try, and how fast that comes back. */
  allowance: 25_000,
  allowancePerDay: 100,
  /** An address-book file is read on the device. Exports with photos in them are large. */
  fileBytes: 200 * 1024 * 1024,
} as const;

export const contactErrors = {
  contactLimit: { status: 429, message: "Contact limit reached. You can share more tomorrow." },
  syncIncomplete: {
    status: 409,
    message: "Some contacts didn't arrive, so none were removed. Please sync again.",
  },
} as const satisfies Record<string, ErrorDefinition>;

export const contactSource = z.enum(["phone", "file"]);
export type ContactSource = z.infer<typeof contactSource>;

const sync = z.int32().min(1).describe("The `nextSync` read when this sync began");

const summary = z.object({
  sources: z.array(
    z.object({ source: contactSource, count: z.number().int(), sharedAt: timestamp }),
  ),
  allowance: z.number().int().describe("How many new hashes may be added now"),
  nextSync: z.number().int(),
});
export type ContactSummary = z.infer<typeof summary>;

export const contactRoutes = {
  summary: {
    method: "GET",
    path: "/contacts",
    access: "active",
    summary: "Count the hashes that you have shared",
    reply: summary,
  },
  add: {
    method: "POST",
    path: "/contacts",
    access: "active",
    summary: "Add contact hashes",
    body: z.object({
      hashes: z.array(contactHash).max(contactLimits.batch),
      source: contactSource.default("phone"),
      sync: sync.optional(),
    }),
  },
  finishSync: {
    method: "POST",
    path: "/contacts/finish",
    access: "active",
    summary: "Remove the hashes of one source that a complete sync did not send",
    body: z.object({
      source: contactSource,
      sync,
      count: z.int32().min(0).describe("How many different hashes the sync sent"),
    }),
  },
  removeAll: {
    method: "DELETE",
    path: "/contacts",
    access: "active",
    summary: "Remove all your contact hashes",
  },
} as const satisfies Record<string, Route>;
