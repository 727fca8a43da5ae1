import { connectionRoutes } from "@orbit/contract/api/connections";
import { introductionRoutes, type OfferedIntroduction } from "@orbit/contract/api/introductions";
import { toast } from "@/device/toast";
import { t } from "@/i18n";
import { announceConnection, useTieAction } from "./use-tie-action";

/** The ways to answer a request or an introduction, in the inbox and on a profile alike. */
export interface Answers {
  accept(quiet?: boolean): unknown;
  decline(): unknown;
  accepting: boolean;
  declining: boolean;
  disabledReason: string | undefined;
}

function useAnswers(
  routes: typeof connectionRoutes | typeof introductionRoutes,
  id: string,
  name: string,
): Answers {
  const accept = useTieAction(routes.accept, (reply) => {
    if ("state" in reply || reply.connected) announceConnection(name);
    else toast.done(t("introductions.accepted", { name }));
  });
  const decline = useTieAction(routes.decline);
  return {
    accept: (quiet) => accept.run({ params: { id }, body: { quiet } }),
    decline: () => decline.run({ params: { id } }),
    accepting: accept.busy,
    declining: decline.busy,
    disabledReason: accept.disabledReason,
  };
}

export function useRequestAnswers(requestId: string, name: string): Answers {
  return useAnswers(connectionRoutes, requestId, name);
}

export function useOfferAnswers({ id, person }: OfferedIntroduction): Answers {
  return useAnswers(introductionRoutes, id, person.firstName);
}
