import { introductionRoutes, type OfferedIntroduction } from "@orbit/contract/api/introductions";
import type { Person } from "@orbit/contract/api/profiles";
import { usePages } from "@/data/use-pages";

/** The open introduction to this person, unless a request or a connection has overtaken it. */
export function useOffer({ personId, standing }: Person): OfferedIntroduction | undefined {
  const enabled = standing.state === "none";
  const { items } = usePages(introductionRoutes.offered, {}, { enabled });
  return enabled ? items?.find(({ person }) => person.personId === personId) : undefined;
}
