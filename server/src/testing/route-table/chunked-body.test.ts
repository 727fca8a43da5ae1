import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { photoRoutes } from "@orbit/contract/api/photos";
import { profileRoutes } from "@orbit/contract/api/profiles";
import { pathTo } from "@orbit/contract/client";
import { requestLimits } from "@orbit/contract/route";
import { expect, test } from "vitest";
import { startTestServer } from "../test-server.ts";

test.each([
  { route: profileRoutes.save, limit: requestLimits.jsonBytes },
  { route: photoRoutes.upload, limit: photoRoutes.upload.upload.maxBytes },
])(
  "$route.path refuses a body of no stated length without awaiting its end",
  async ({ route, limit }) => {
    const server = await startTestServer();
    const ana = await server.join("Ana");
    const sending = request(server.url + pathTo(route), {
      method: route.method,
      headers: { authorization: `Bearer ${ana.token}`, "transfer-encoding": "chunked" },
    });
    sending.write(Buffer.alloc(limit + 1, " "));
    const [response] = await once(sending, "response");
    expect([response.statusCode, await json(response)]).toMatchObject([413, { field: "body" }]);
    sending.destroy();
    expect(await ana.call(profileRoutes.own)).toMatchObject({ firstName: "Ana" });
  },
);
