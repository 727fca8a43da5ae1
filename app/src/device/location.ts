import { SECOND } from "@orbit/contract/time";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from "expo-location";

export type CityReading = { city: string } | { failure: "denied" | "notFound" };

/** Neither call has a deadline, and Android's geocoder never answers when it has no network. */
const GIVE_UP_MS = 20 * SECOND;

async function cityHere(): Promise<string | null | undefined> {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  const [place] = await reverseGeocodeAsync(coords);
  return place?.city ?? place?.subregion ?? place?.region;
}

/** Reads the position once and gives only its city. Undefined where the city has to be typed. */
export const readCity: (() => Promise<CityReading>) | undefined = async () => {
  if (!(await requestForegroundPermissionsAsync()).granted) return { failure: "denied" };
  const city = await new Promise<string | null | undefined>((resolve) => {
    const timer = setTimeout(resolve, GIVE_UP_MS, undefined);
    void cityHere()
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(timer));
  });
  return city ? { city } : { failure: "notFound" };
};
