import { notificationRoutes as routes } from "@orbit/contract/api/notifications";
import { members, onlyFor, type Row } from "../row.ts";

export const notifications: Row[] = [
  {
    route: routes.choices,
    prepare: ({ owner }) => owner.call(routes.choose, { body: { messages: false } }),
    statuses: members(200),
    ...onlyFor("owner", () => '"messages":false'),
  },
  {
    route: routes.choose,
    input: () => ({ body: { requests: false } }),
    statuses: members(200),
    holds: () => ['"requests":false', '"messages":true'],
  },
];
