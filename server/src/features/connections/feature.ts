import { connectionRoutes as routes } from "@orbit/contract/api/connections";
import { writeAs } from "#features/accounts/authenticate";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { accept, answerRequest, cancel, decline, hide } from "./answer-request.ts";
import { disconnect, setQuiet } from "./change-connection.ts";
import { accepted, requested } from "./events.ts";
import { listRequests } from "./list-requests.ts";
import { eraseConnections, exportConnections } from "./member-data.ts";
import { requestInOrbit } from "./send-request.ts";

export const connections: Feature = {
  handlers: [
    handle(routes.request, (context, { caller, body }) =>
      writeAs(context, caller, [body.toId], (tx) => requestInOrbit(tx, caller.id, body.toId, body)),
    ),
    handle(routes.incoming, (context, { caller, query }) =>
      listRequests(context, caller.id, "incoming", query),
    ),
    handle(routes.sent, (context, { caller, query }) =>
      listRequests(context, caller.id, "sent", query),
    ),
    handle(routes.accept, (context, { caller, params, body }) =>
      answerRequest(context, caller, params.id, accept(body.quiet ?? false)),
    ),
    handle(routes.decline, (context, { caller, params }) =>
      answerRequest(context, caller, params.id, decline),
    ),
    handle(routes.cancel, (context, { caller, params }) =>
      answerRequest(context, caller, params.id, cancel),
    ),
    handle(routes.hide, (context, { caller, params }) =>
      answerRequest(context, caller, params.id, hide),
    ),
    handle(routes.setQuiet, (context, { caller, params: { personId }, body }) =>
      writeAs(context, caller, [personId], (tx) => setQuiet(tx, caller.id, personId, body.quiet)),
    ),
    handle(routes.disconnect, (context, { caller, params: { personId } }) =>
      writeAs(context, caller, [personId], (tx) => disconnect(tx, caller.id, personId)),
    ),
  ],
  events: [requested, accepted],
  erase: eraseConnections,
  export: exportConnections,
};
