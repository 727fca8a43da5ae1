import { privacyRoutes as routes } from "@orbit/contract/api/privacy";
import { hashesOf, hide } from "../../contacts.ts";
import { factsOf, type Person, REPORT_NOTE } from "../cast.ts";
import { accounts, ok, onlyFor, type Row, row, unsuspended } from "../row.ts";

export const privacy: Row[] = [
  {
    route: routes.update,
    input: () => ({ body: { findability: "mutual" } }),
    statuses: unsuspended(200),
  },
  row({
    route: routes.hides,
    prepare: ({ owner, stranger }) => hide(owner, stranger.phone),
    statuses: unsuspended(200),
    ...onlyFor<{ id: string }>("owner", ({ prepared }) => prepared.id),
  }),
  {
    route: routes.hide,
    input: ({ owner }) => ({ body: { hashes: hashesOf(owner, [owner.phone]) } }),
    statuses: unsuspended(200),
    lacks: ({ owner }) => [owner.id],
  },
  row({
    route: routes.unhide,
    prepare: ({ owner, stranger }) => hide(owner, stranger.phone),
    input: ({ prepared }) => ({ params: { id: prepared.id } }),
    statuses: unsuspended(200),
    worksFor: ok("owner"),
  }),
  {
    route: routes.export,
    statuses: accounts(200),
    holds: (_, role) => [factsOf(role as Person).onlyMe, role === "reporter" && REPORT_NOTE],
    lacks: (_, role) => [role === "moderator" && REPORT_NOTE],
  },
  {
    route: routes.deleteAccount,
    input: () => ({ body: { confirm: "DELETE" } }),
    statuses: accounts(200),
  },
];
