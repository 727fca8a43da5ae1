import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { serviceRoutes } from "@orbit/contract/api/service";
import { expect, onTestFinished, test } from "vitest";
import { createApi, isTransient, NetworkError } from "./api.ts";

async function failureFrom(answer: RequestListener, timeoutMs?: number) {
  const server = createServer(answer).listen(0, "127.0.0.1");
  onTestFinished(() => void server.close().closeAllConnections());
  await once(server, "listening");
  const serverUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return createApi({ serverUrl, timeoutMs })(serviceRoutes.config).catch((error) => error);
}

test.each<[string, RequestListener]>([
  ["never answers", () => {}],
  ["stops halfway through its reply", (_, response) => response.write('{"contactSalt":')],
  ["drops the connection", (request) => request.destroy()],
  ["is really a Wi-Fi sign-in page", (_, response) => response.end("<html>")],
])("a server that %s is a network failure", async (_, answer) => {
  expect(await failureFrom(answer, 200)).toBeInstanceOf(NetworkError);
});

test("a proxy's error page is worth retrying, and a refusal is not", async () => {
  const refusal = JSON.stringify({ code: "forbidden", message: "" });

  expect(
    isTransient(await failureFrom((_, response) => response.writeHead(502).end("<html>"))),
  ).toBe(true);
  expect(
    isTransient(await failureFrom((_, response) => response.writeHead(403).end(refusal))),
  ).toBe(false);
});
