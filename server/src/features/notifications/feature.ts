import { notificationRoutes } from "@orbit/contract/api/notifications";
import { writeAs } from "#features/accounts/authenticate";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { readChoices, saveChoices } from "./choices.ts";
import { eraseNotifications, exportNotifications } from "./member-data.ts";

export const notifications: Feature = {
  handlers: [
    handle(notificationRoutes.choices, ({ db }, { caller }) => readChoices(db, caller.id)),
    handle(notificationRoutes.choose, (context, { caller, body }) =>
      writeAs(context, caller, [], (tx) => saveChoices(tx, caller.id, body)),
    ),
  ],
  erase: eraseNotifications,
  export: exportNotifications,
};
