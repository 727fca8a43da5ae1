import type { HttpBindings } from "@hono/node-server";
import { ApiError, isErrorCode } from "@orbit/contract/errors";
import { type Route, requestLimits } from "@orbit/contract/route";
import { type Context as Exchange, Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import type { Authenticate, Caller, Context } from "../context.ts";
import { checkAccess, checkParams, refusalFor } from "./checks.ts";
import type { Handler } from "./handler.ts";
import { parseInput, parseJsonBody } from "./input.ts";

type Env = { Bindings: HttpBindings };

async function readBody(exchange: Exchange<Env>, { upload, body }: Route): Promise<unknown> {
  if (!upload && !body) return undefined;
  const maxSize = upload?.maxBytes ?? requestLimits.jsonBytes;
  const onError = (): never => {
    const code = upload?.tooLarge ?? "";
    if (isErrorCode(code)) throw new ApiError(code, { field: "body" });
    throw new ApiError("tooLarge", {
      field: "body",
      message: `body: The limit is ${maxSize} bytes.`,
    });
  };
  // The middleware turns the body into a web stream, which costs more than storing a message.
  // Left unread, that stream also stalls the connection until it is reset.
  const declared = Number(exchange.req.header("content-length"));
  if (declared > maxSize) onError();
  if (Number.isNaN(declared)) await bodyLimit({ maxSize, onError })(exchange, async () => {});
  return body
    ? parseInput(body, parseJsonBody(await exchange.req.text()))
    : Buffer.from(await exchange.req.arrayBuffer());
}

/** Every feature's routes. Each checks the token, then the input, and only then runs. */
export function createApi(context: Context, authenticate: Authenticate): Hono<Env> {
  async function answer({ route, run }: Handler, exchange: Exchange<Env>): Promise<Response> {
    const { req, env } = exchange;
    let caller: Caller | undefined;
    if (route.access !== "public") {
      caller = await authenticate(
        context,
        req.header("authorization")?.replace(/^Bearer +/i, "") ?? "",
      );
      checkAccess(caller, route.access);
    }
    const reply = await run(context, {
      caller,
      params: checkParams(req.param()),
      query: route.query && parseInput(route.query, req.query()),
      body: await readBody(exchange, route),
      header: (name: string) => req.header(name),
      remoteAddress: env.incoming.socket.remoteAddress ?? "",
    });
    return route.download ? (reply as Response) : json(route.reply ? reply : {}, 200);
  }

  function refuse(error: ApiError): Response {
    const response = json(error, error.status);
    if (error.retryAt) response.headers.set("retry-after", new Date(error.retryAt).toUTCString());
    return response;
  }

  const api = new Hono<Env>();
  for (const handler of context.features.flatMap((feature) => feature.handlers)) {
    const { route } = handler;
    api.on(route.method, route.path, async (exchange) => {
      const startedAt = performance.now();
      const response = await answer(handler, exchange).catch((error: unknown) =>
        refuse(refusalFor(context.log, route, error)),
      );
      // The pattern is logged and never the path, which holds ids and invitation codes.
      const ms = Math.round(performance.now() - startedAt);
      context.log.debug(
        { method: route.method, route: route.path, status: response.status, ms },
        "request",
      );
      return response;
    });
  }
  return api.all("*", () => refuse(new ApiError("notFound")));
}

function json(body: unknown, status: number): Response {
  return new Response(JSON.stringify(body), {
    status,
    headers: { "content-type": "application/json", "cache-control": "no-store" },
  });
}
