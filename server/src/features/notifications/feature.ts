import { notificationRoutes } from "@orbit/contract/api/notifications";
import { writeAs } from "#features/accounts/authenticate";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { removeAddress, saveAddress } from "./addresses.ts";
import { readChoices, saveChoices } from "./choices.ts";
import { readReceipts, sendPushes } from "./jobs.ts";
import { eraseNotifications, exportNotifications } from "./member-data.ts";
import { checkAddress, pushServices } from "./services.ts";
import { checkVapid } from "./web-push.ts";

export const notifications: Feature = {
  handlers: [
    handle(notificationRoutes.choices, ({ db }, { caller }) => readChoices(db, caller.id)),
    handle(notificationRoutes.choose, (context, { caller, body }) =>
      writeAs(context, caller, [], (tx) => saveChoices(tx, caller.id, body)),
    ),
    handle(notificationRoutes.pushServices, async ({ settings }) => pushServices(settings)),
    handle(notificationRoutes.savePushAddress, (context, { caller, body }) => {
      checkAddress(context.settings, body);
      return writeAs(context, caller, [`push:${body.address}`], (tx) =>
        saveAddress(tx, caller, body),
      );
    }),
    handle(notificationRoutes.removePushAddress, (context, { caller }) =>
      writeAs(context, caller, [], (tx) => removeAddress(tx, caller.signInId)),
    ),
  ],
  jobs: [sendPushes, readReceipts],
  checkAtStart: async ({ settings }) => checkVapid(settings),
  erase: eraseNotifications,
  export: exportNotifications,
};
