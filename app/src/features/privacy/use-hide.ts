import { privacyLimits, privacyRoutes } from "@orbit/contract/api/privacy";
import { invalidate } from "@/data/cached-replies";
import { useAccount } from "@/data/use-session";
import type { HashedContact } from "@/features/contacts/hashing";
import { hideNames } from "./hide-names";

/** Hides from each person in turn, calling `onHidden` so that a retry need not repeat them. */
export function useHide(): (
  people: HashedContact[],
  onHidden?: (person: HashedContact) => void,
) => Promise<void> {
  const { api, storage } = useAccount();
  return async (people, onHidden) => {
    try {
      for (const person of people) {
        for (let sent = 0; sent < person.hashes.length; sent += privacyLimits.hashesPerHide) {
          const hashes = person.hashes.slice(sent, sent + privacyLimits.hashesPerHide);
          const { id } = await api(privacyRoutes.hide, { body: { hashes } });
          await hideNames(storage).set(id, person.name);
        }
        onHidden?.(person);
      }
    } finally {
      await invalidate(privacyRoutes.hides);
    }
  };
}
