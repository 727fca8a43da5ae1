import {
  type CallArguments,
  type Client,
  type ClientOptions,
  createClient,
  type RawInput,
} from "@orbit/contract/client";
import { ApiError } from "@orbit/contract/errors";
import type { Reply, Route } from "@orbit/contract/route";

const TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

export interface ApiOptions extends ClientOptions {
  timeoutMs?: number;
  onRefusal?: (error: ApiError) => void;
}

/** No answer came, so the server may or may not have acted. */
export class NetworkError extends Error {}

/** Whether the same call may succeed if it is simply made again. */
export function isTransient(error: unknown): boolean {
  return error instanceof NetworkError || (error instanceof ApiError && error.status >= 500);
}

/** The contract's client with a deadline. It rejects with an `ApiError` or a `NetworkError`. */
export function createApi({ timeoutMs, onRefusal, ...options }: ApiOptions): Client {
  const client = createClient(options) as (route: Route, input: RawInput) => Promise<unknown>;
  return async <R extends Route>(route: R, ...[given]: CallArguments<R>): Promise<Reply<R>> => {
    const input = (given ?? {}) as RawInput;
    const deadline = new AbortController();
    const abort = (): void => deadline.abort();
    const movesFile = route.upload ?? route.download;
    const timer = setTimeout(abort, timeoutMs ?? (movesFile ? FILE_TIMEOUT_MS : TIMEOUT_MS));
    input.signal?.addEventListener("abort", abort);
    if (input.signal?.aborted) abort();
    try {
      return (await client(route, { ...input, signal: deadline.signal })) as Reply<R>;
    } catch (error) {
      if (!(error instanceof ApiError)) throw new NetworkError("No reply", { cause: error });
      onRefusal?.(error);
      throw error;
    } finally {
      clearTimeout(timer);
      input.signal?.removeEventListener("abort", abort);
    }
  };
}
