import { contactRoutes as routes } from "@orbit/contract/api/contacts";
import { hashesOf } from "../../contacts.ts";
import { type Row, unsuspended } from "../row.ts";

export const contacts: Row[] = [
  {
    route: routes.summary,
    statuses: unsuspended(200),
    holds: (_, role) => [role === "owner" && '"count":4', role === "stranger" && '"sources":[]'],
  },
  {
    route: routes.add,
    input: ({ owner }) => ({ body: { hashes: hashesOf(owner, [owner.phone]) } }),
    statuses: unsuspended(200),
    holds: () => ["{}"],
  },
  {
    route: routes.finishSync,
    input: () => ({ body: { source: "file", sync: 1, count: 0 } }),
    statuses: unsuspended(200),
  },
  { route: routes.removeAll, statuses: unsuspended(200) },
];
