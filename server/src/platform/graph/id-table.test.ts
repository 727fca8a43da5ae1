import * as fc from "fast-check";
import { expect, test } from "vitest";
import { Network } from "./network.ts";

// Few different endings, so that many ids want the same slot.
const ids = fc.uniqueArray(fc.stringMatching(/^[0-9a-f]{12}00[08f][01]$/), {
  minLength: 2,
  maxLength: 300,
  size: "max",
});

test("every id keeps its node through growth and collisions, and no other is found", () => {
  fc.assert(
    fc.property(ids, ([absent, ...present]) => {
      const network = new Network();
      const nodes = present.map((id) => network.add(id));
      expect(nodes).toEqual([...present.keys()]);
      expect(present.map((id) => network.find(id))).toEqual(nodes);
      expect(nodes.map((node) => network.idOf(node))).toEqual(present);
      expect([absent, `${present[0]}0`, ""].map((id) => network.find(id))).toEqual([
        undefined,
        undefined,
        undefined,
      ]);
    }),
    { seed: 1, numRuns: 30 },
  );
});
