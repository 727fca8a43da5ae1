import { expect, test } from "vitest";
import { startTestServer } from "#testing/test-server";
import { loadConnections } from "../../demo/bulk-load.ts";
import { newId } from "../ids.ts";

test("a change to several hubs is whole before the index answers", async () => {
  const { context } = await startTestServer();
  const hubs = [newId(), newId(), newId()];
  async function degreesAfterAdding(count: number) {
    const sides = hubs.flatMap((userId) =>
      Array.from({ length: count }, () => ({ userId, otherId: newId(), createdAt: 0 })),
    );
    await loadConnections(context, sides);
    await context.write([], async (tx) => tx.graphChanged(...hubs));
    const network = await context.graph.current();
    return hubs.map((id) => network.degreeOf(network.add(id)));
  }
  expect(await degreesAfterAdding(2500)).toEqual([2500, 2500, 2500]);
  expect(await degreesAfterAdding(1)).toEqual([2501, 2501, 2501]);
});
