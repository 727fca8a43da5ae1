import { serviceRoutes } from "@orbit/contract/api/service";
import { getLocales } from "expo-localization";
import { useMe } from "@/data/use-route";
import { useAccount } from "@/data/use-session";
import { loadNumberRules } from "@/device/load-number-rules";
import { ownNumber } from "@/features/accounts/own-number";
import type { Hashing } from "./hashing";

/** Gives what it takes to hash a saved number as its owner's own was hashed. */
export function useHashing(): () => Promise<Hashing> {
  const account = useAccount();
  const { data: me } = useMe();
  return async () => ({
    contactSalt: (await account.api(serviceRoutes.config)).contactSalt,
    numbersIn: (await loadNumberRules()).numbersIn,
    ownNumber: await ownNumber(),
    ownCountry: me?.phoneCountry,
    region: getLocales()[0]?.regionCode,
  });
}
