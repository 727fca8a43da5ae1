import { expect, test } from "vitest";
import { readServerLink } from "./servers.ts";

test.each([
  [" Orbit.Example.org/ ", "https://orbit.example.org", undefined],
  ["192.168.1.20:8080", "http://192.168.1.20:8080", undefined],
  ["10.example.org", "https://10.example.org", undefined],
  ["http://orbit.example.org:8080/welcome", "http://orbit.example.org:8080", undefined],
  ["Join me on Orbit: https://example.org/invite/0a1b?from=mail", "https://example.org", "0a1b"],
])("%j is %s", (typed, serverUrl, invitation) => {
  expect(readServerLink(typed)).toEqual({ serverUrl, invitation });
});

test.each(["", "javascript:alert(1)", "ftp://example.org", "https://good.example@evil.example"])(
  "%j is no server",
  (typed) => expect(readServerLink(typed)).toBeUndefined(),
);
