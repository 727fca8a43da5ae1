import { phone } from "../../testing/phone";
import { readCity } from "./location";

afterEach(() => jest.useRealTimers());

test("a refusal is told apart from a city", async () => {
  phone.willAllow.location = false;
  expect(await readCity?.()).toEqual({ failure: "denied" });

  phone.allowed.location = true;
  expect(await readCity?.()).toEqual({ city: "Portland" });
});

test("a geocoder that never answers is given up on", async () => {
  jest.useFakeTimers();
  phone.findsCity = false;
  const reading = readCity?.();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await reading).toEqual({ failure: "notFound" });
});
