import { connectionRoutes, type ListedRequest } from "@orbit/contract/api/connections";
import {
  type IntroductionAsk,
  introductionRoutes,
  type MadeIntroduction,
  type OfferedIntroduction,
} from "@orbit/contract/api/introductions";
import { type Pages, usePages } from "@/data/use-pages";
import { mergePages } from "./merge-pages";

export type Received = ListedRequest | OfferedIntroduction | IntroductionAsk;
export type Sent = Received | MadeIntroduction;

function useOffers(accepted: boolean): Pages<OfferedIntroduction> {
  const offers = usePages(introductionRoutes.offered);
  return { ...offers, items: offers.items?.filter((offer) => offer.accepted === accepted) };
}

/** Everything that waits for the member's answer. */
export function useReceived(): Pages<Received> {
  return mergePages<Received>([
    usePages(connectionRoutes.incoming),
    useOffers(false),
    usePages(introductionRoutes.asks),
  ]);
}

/** Everything for which the member waits on someone else. */
export function useSent(): Pages<Sent> {
  return mergePages<Sent>([
    usePages(connectionRoutes.sent),
    useOffers(true),
    usePages(introductionRoutes.sentAsks),
    usePages(introductionRoutes.made),
  ]);
}
