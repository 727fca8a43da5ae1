import type { CallArguments, CallInput } from "@orbit/contract/client";
import type { Reply, Route } from "@orbit/contract/route";
import { useMutation } from "@tanstack/react-query";
import { invalidate } from "./cached-replies";
import { showFailure } from "./show-failure";
import { useOfflineReason } from "./use-online";
import { useSession } from "./use-session";

interface ActionOptions<R extends Route> {
  /** Routes to read again afterwards, also after a refusal, which often means the screen was stale. */
  invalidates?: Route[];
  onSuccess?(reply: Reply<R>, input: CallInput<R>): unknown;
  /** Takes the place of the toast, for a form that shows the error beside a field. */
  onError?(error: Error): unknown;
}

export interface Action<R extends Route> {
  /** Never rejects: resolves to the reply, or to undefined once the failure has been shown. */
  run(...input: CallArguments<R>): Promise<Reply<R> | undefined>;
  busy: boolean;
  /** Set while offline. Pass it to the control that runs the action. */
  disabledReason: string | undefined;
}

export function useAction<R extends Route>(
  route: R,
  { invalidates = [], onSuccess, onError }: ActionOptions<R> = {},
): Action<R> {
  const { api } = useSession();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: CallArguments<R>) => api(route, ...input),
    onSuccess: async (reply, [input]) => {
      await onSuccess?.(reply, input as CallInput<R>);
      await invalidate(...invalidates);
    },
    onError: (error) => {
      if (onError) onError(error);
      else showFailure(error);
      void invalidate(...invalidates);
    },
  });
  return {
    run: (...input) => mutateAsync(input).catch(() => undefined),
    busy: isPending,
    disabledReason: useOfflineReason(),
  };
}
