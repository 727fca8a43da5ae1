import { introductionRoutes as routes } from "@orbit/contract/api/introductions";
import { writeAs } from "#features/accounts/authenticate";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { acceptOffer, answerOffer, declineOffer } from "./answer.ts";
import { askForIntroduction, dropAsk } from "./ask.ts";
import { askedToIntroduce, introduced } from "./events.ts";
import { introduce } from "./introduce.ts";
import { listAsks } from "./list-asks.ts";
import { listMade } from "./made.ts";
import { eraseIntroductions, exportIntroductions, removeExpired } from "./member-data.ts";
import { listOffers } from "./offered.ts";

export const introductions: Feature = {
  handlers: [
    handle(routes.introduce, (context, { caller, body }) =>
      writeAs(context, caller, [body.oneId, body.otherId], (tx) => introduce(tx, caller.id, body)),
    ),
    handle(routes.offered, (context, { caller, query }) => listOffers(context, caller.id, query)),
    handle(routes.made, (context, { caller, query }) => listMade(context, caller.id, query)),
    handle(routes.accept, (context, { caller, params, body }) =>
      answerOffer(context, caller, params.id, (tx, offer) =>
        acceptOffer(tx, offer, body.quiet ?? false),
      ),
    ),
    handle(routes.decline, (context, { caller, params }) =>
      answerOffer(context, caller, params.id, declineOffer),
    ),
    handle(routes.ask, (context, { caller, body }) =>
      writeAs(context, caller, [body.introducerId, body.personId], (tx) =>
        askForIntroduction(tx, caller.id, body),
      ),
    ),
    handle(routes.asks, (context, { caller, query }) =>
      listAsks(context, caller.id, "introducerId", query),
    ),
    handle(routes.sentAsks, (context, { caller, query }) =>
      listAsks(context, caller.id, "askerId", query),
    ),
    handle(routes.dropAsk, (context, { caller, params }) =>
      writeAs(context, caller, [`ask:${params.id}`], (tx) => dropAsk(tx, caller.id, params.id)),
    ),
  ],
  events: [introduced, askedToIntroduce],
  jobs: [removeExpired],
  erase: eraseIntroductions,
  export: exportIntroductions,
};
