import { z } from "zod";
import { id, pageOf, pageQuery, type Route } from "../route.ts";
import { line } from "../text.ts";

export const orbitLimits = { search: 40 } as const;

/** Closest first. */
export const orbitKinds = ["connected", "requester", "contact", "secondDegree"] as const;
export const orbitKind = z.enum(orbitKinds);
export type OrbitKind = z.infer<typeof orbitKind>;

/** Enough of a person for a row in a list. */
export const face = z
  .object({ personId: id, firstName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: "Face" });
export type Face = z.infer<typeof face>;

const orbitEntry = face.extend({
  kind: orbitKind,
  mutualCount: z.number(),
  age: z.number(),
  city: z.string().nullable(),
});
export type OrbitEntry = z.infer<typeof orbitEntry>;

const orbitQuery = pageQuery.extend({
  kinds: z
    .string()
    .max(100)
    .transform((list) => list.split(","))
    .pipe(z.array(orbitKind))
    .optional()
    .describe("Only these badges, separated by commas"),
  name: line(orbitLimits.search)
    .optional()
    .describe("Only first names that hold this, ignoring case and accents"),
});
export type OrbitQuery = z.output<typeof orbitQuery>;

export const orbitRoutes = {
  list: {
    method: "GET",
    path: "/orbit",
    access: "member",
    summary: "List your orbit, closest first",
    query: orbitQuery,
    reply: pageOf(orbitEntry),
  },
} as const satisfies Record<string, Route>;
