import { expect, test } from "vitest";
import { searchName } from "./search-name.ts";

test.each([
  ["Zoë", "zoe"],
  ["Łukasz", "lukasz"],
  ["Søren", "soren"],
  ["D’Arcy", "darcy"],
  ["İpek", "ipek"],
  ["علی\u200cرضا", "علیرضا"],
])("%s is found as %s", (name, typed) => {
  expect(searchName(name)).toBe(typed);
});
