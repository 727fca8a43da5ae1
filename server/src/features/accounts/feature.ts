import { accountRoutes } from "@orbit/contract/api/accounts";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { writeAs } from "./authenticate.ts";
import { browserName } from "./browser-name.ts";
import { checkSignInSettings } from "./check-settings.ts";
import { confirm } from "./confirmation.ts";
import { changePassword, setIdentity } from "./credentials.ts";
import { readMe } from "./me.ts";
import { eraseAccount, exportAccount, pruneAccounts } from "./member-data.ts";
import { networkOf } from "./networks.ts";
import { recipientIn } from "./recipients.ts";
import { sendCode } from "./send-code.ts";
import { signIn } from "./sign-in.ts";
import { endSignIns, listDevices } from "./sign-ins.ts";

export const accounts: Feature = {
  handlers: [
    handle(accountRoutes.sendCode, (context, { body, ...origin }) =>
      sendCode(context, recipientIn(context, body), body.verifier, networkOf(context, origin)),
    ),
    handle(accountRoutes.signIn, (context, { body, ...origin }) =>
      signIn(context, { deviceName: browserName(origin), ...body }, networkOf(context, origin)),
    ),
    handle(accountRoutes.signOut, ({ write }, { caller }) =>
      write([caller.id], (tx) =>
        endSignIns(tx, caller.id, { only: caller.signInId, byItself: true }),
      ),
    ),
    handle(accountRoutes.me, ({ db }, { caller }) => readMe(db, caller)),
    handle(accountRoutes.confirm, (context, { caller, body, ...origin }) =>
      confirm(context, caller, body, networkOf(context, origin)),
    ),
    ...[accountRoutes.setPhone, accountRoutes.setEmail].map((route) =>
      handle(route, (context, { caller, body, ...origin }) =>
        setIdentity(context, caller, recipientIn(context, body), body, networkOf(context, origin)),
      ),
    ),
    handle(accountRoutes.setPassword, (context, { caller, body }) =>
      changePassword(context, caller, body),
    ),
    handle(accountRoutes.devices, ({ db }, { caller, query }) => listDevices(db, caller, query)),
    handle(accountRoutes.signOutDevice, (context, { caller, params }) =>
      writeAs(context, caller, [], (tx) => endSignIns(tx, caller.id, { only: params.id })),
    ),
    handle(accountRoutes.signOutOthers, (context, { caller }) =>
      writeAs(context, caller, [], (tx) => endSignIns(tx, caller.id, { except: caller.signInId })),
    ),
  ],
  jobs: [pruneAccounts],
  checkAtStart: checkSignInSettings,
  erase: eraseAccount,
  export: exportAccount,
};
