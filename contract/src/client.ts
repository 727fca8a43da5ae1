import type { z } from "zod";
import { ApiError, errorBody } from "./errors.ts";
import { apiPrefix, type PathParams, type Reply, type Route } from "./route.ts";

export type CallInput<R extends Route> = { signal?: AbortSignal } & ([
  PathParams<R["path"]>,
] extends [never]
  ? unknown
  : { params: Record<PathParams<R["path"]>, string> }) &
  (R extends { query: infer Query extends z.ZodType } ? { query?: z.input<Query> } : unknown) &
  (R extends { body: infer Body extends z.ZodType } ? { body: z.input<Body> } : unknown) &
  (R extends { upload: object } ? { file: Blob | Uint8Array<ArrayBuffer> } : unknown);

export type CallArguments<R extends Route> =
  object extends CallInput<R> ? [input?: CallInput<R>] : [input: CallInput<R>];

export type Client = <R extends Route>(route: R, ...input: CallArguments<R>) => Promise<Reply<R>>;

export interface RawInput {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: Blob | Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
}

export interface ClientOptions {
  serverUrl: string;
  token?: string | undefined;
  fetch?: (url: string, init: RequestInit) => Promise<Response>;
}

export function pathTo(route: Route, { params = {}, query = {} }: RawInput = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ""),
  );
  const search = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) search.set(name, String(value));
  }
  return `${apiPrefix}${path}${String(search) && `?${search}`}`;
}

export function send(
  options: ClientOptions,
  route: Route,
  input: RawInput = {},
): Promise<Response> {
  const headers: Record<string, string> = {};
  if (options.token) headers.authorization = `Bearer ${options.token}`;
  if (input.file) headers["content-type"] = "application/octet-stream";
  if (input.body !== undefined) headers["content-type"] = "application/json";
  return (options.fetch ?? fetch)(options.serverUrl + pathTo(route, input), {
    method: route.method,
    headers,
    body: input.file ?? JSON.stringify(input.body),
    signal: input.signal,
  });
}

async function refusalIn(response: Response): Promise<ApiError> {
  const body = errorBody.safeParse(await response.json().catch(() => undefined));
  // A proxy's or a captive portal's page is no answer from the server.
  return body.success ? new ApiError(body.data.code, body.data) : new ApiError("unavailable");
}

/** A client that rejects with an `ApiError` when the server refuses, and with fetch's own error otherwise. */
export function createClient(options: ClientOptions): Client {
  return async <R extends Route>(route: R, ...[input]: CallArguments<R>): Promise<Reply<R>> => {
    const response = await send(options, route, input as RawInput | undefined);
    if (!response.ok) throw await refusalIn(response);
    return (route.download ? response : await response.json()) as Reply<R>;
  };
}
