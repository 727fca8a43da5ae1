import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from "expo-location";

export type CityReading = { city: string } | { failure: "denied" | "notFound" };

async function cityHere(): Promise<string | null | undefined> {
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  const [place] = await reverseGeocodeAsync(coords);
  return place?.city ?? place?.subregion ?? place?.region;
}

/** Reads the position once and gives only its city. Undefined where the city has to be typed. */
export const readCity: (() => Promise<CityReading>) | undefined = async () => {
  if (!(await requestForegroundPermissionsAsync()).granted) return { failure: "denied" };
  const city = await cityHere().catch(() => undefined);
  return city ? { city } : { failure: "notFound" };
};
