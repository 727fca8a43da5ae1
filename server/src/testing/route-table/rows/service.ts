import { serviceRoutes as routes } from "@orbit/contract/api/service";
import { anyone, type Row } from "../row.ts";

export const service: Row[] = [
  {
    route: routes.config,
    statuses: anyone(200),
    holds: ({ server }) => [server.context.keys.contactSalt],
    lacks: ({ server }) => [server.context.keys.contact.toString("hex")],
  },
  { route: routes.openApi, statuses: anyone(200), holds: () => ["/blocks/{personId}"] },
];
