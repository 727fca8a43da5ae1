import type { PathParams, Reply, Route } from "@orbit/contract/route";
import type { z } from "zod";
import type { Caller, Context } from "../context.ts";

/** A request after its token and its input have been checked. */
export interface Call<R extends Route> {
  caller: R["access"] extends "public" ? undefined : Caller;
  params: Record<PathParams<R["path"]>, string>;
  query: R extends { query: infer Query extends z.ZodType } ? z.output<Query> : undefined;
  body: R extends { body: infer Body extends z.ZodType }
    ? z.output<Body>
    : R extends { upload: object }
      ? Buffer
      : undefined;
  header(name: string): string | undefined;
  /** The address of the socket's other end, which may be a proxy. */
  remoteAddress: string;
}

export interface Handler {
  readonly route: Route;
  run(context: Context, call: unknown): Promise<unknown>;
}

export function handle<R extends Route>(
  route: R,
  run: (context: Context, call: Call<R>) => Promise<Reply<R>>,
): Handler {
  return { route, run: run as Handler["run"] };
}
