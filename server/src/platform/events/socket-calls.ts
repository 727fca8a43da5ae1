import { ApiError } from "@orbit/contract/errors";
import type { AnswerFrame, CallFrame } from "@orbit/contract/events";
import type { Caller, Context } from "../context.ts";
import { checkAccess, checkParams, refusalFor } from "../http/checks.ts";
import { parseInput } from "../http/input.ts";

export type AnswerCall = (caller: Caller, frame: CallFrame) => Promise<AnswerFrame>;

/** The routes that a socket may call, with the checks and the handlers that HTTP uses. */
export function createSocketCalls(context: Context): AnswerCall {
  const handlers = context.features
    .flatMap((feature) => feature.handlers)
    .filter(({ route }) => route.socketName)
    .map((handler) => ({ ...handler, fields: handler.route.path.match(/(?<=:)\w+/g) ?? [] }));
  return async (caller, { id, name, params, body }) => {
    const handler = handlers.find(({ route }) => route.socketName === name);
    if (!handler) return { type: "answer", id, error: new ApiError("invalid", { field: "name" }) };
    const { route, run, fields } = handler;
    try {
      checkAccess(caller, route.access);
      for (const field of fields) params[field] ??= "";
      const call = {
        caller,
        params: checkParams(params),
        body: route.body && parseInput(route.body, body),
      };
      return { type: "answer", id, reply: await run(context, call) };
    } catch (error) {
      return { type: "answer", id, error: refusalFor(context.log, route, error) };
    }
  };
}
