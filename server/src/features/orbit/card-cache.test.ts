import { expect, test } from "vitest";
import { CACHED_CARDS, CardCache, type CardFields } from "./card-cache.ts";

const zoe: CardFields = {
  userId: "00000000000000a1",
  birthDate: "1990-02-28",
  avatar: "handle",
  cityAudience: "connections",
  firstName: 'Zoë "Z", 🙂',
  city: "São Paulo",
};

test.each([zoe, { ...zoe, avatar: null, city: null }])(
  "a card comes back as it went in",
  (card) => {
    const cache = new CardCache();
    expect(cache.get(0, 0)).toBeUndefined();
    cache.set(0, 0, card);
    expect(cache.get(0, 0)).toEqual(card);
  },
);

test("a card is not given for a later revision, nor for another member in the same slot", () => {
  const cache = new CardCache();
  cache.set(7, 1, zoe);
  expect(cache.get(7, 2)).toBeUndefined();
  expect(cache.get(7 + CACHED_CARDS, 1)).toBeUndefined();

  cache.set(7 + CACHED_CARDS, 1, { ...zoe, firstName: "Ben" });
  expect(cache.get(7, 1)).toBeUndefined();
  expect(cache.get(7 + CACHED_CARDS, 1)?.firstName).toBe("Ben");
});
