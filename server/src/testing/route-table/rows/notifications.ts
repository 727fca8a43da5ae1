import { notificationRoutes as routes } from "@orbit/contract/api/notifications";
import { accounts, members, onlyFor, type Row } from "../row.ts";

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
  { route: routes.pushServices, statuses: members(200), holds: () => ['"expo":false'] },
  {
    route: routes.savePushAddress,
    input: () => ({ body: { service: "expo", address: "ExponentPushToken[device]" } }),
    // Push is off on this server.
    statuses: members(409),
  },
  { route: routes.removePushAddress, statuses: accounts(200) },
];
