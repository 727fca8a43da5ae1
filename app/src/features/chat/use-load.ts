import { useCallback, useState } from "react";
import { useSync } from "@/data/use-sync";

export interface Load {
  /** Never rejects: it resolves to the failure, if there is one. */
  run(): Promise<Error | null>;
  /** Whether it has ever succeeded. */
  done: boolean;
  busy: boolean;
  error: Error | null;
}

/** The progress of a call that fills the device's copy of the chats. `call` must be stable. */
export function useLoad(call: () => Promise<unknown>): Load {
  const { restored } = useSync();
  const [state, setState] = useState<Omit<Load, "run">>({ done: false, busy: false, error: null });
  const run = useCallback(async () => {
    setState(({ done }) => ({ done, busy: true, error: null }));
    try {
      await restored;
      await call();
      setState({ done: true, busy: false, error: null });
      return null;
    } catch (error) {
      setState(({ done }) => ({ done, busy: false, error: error as Error }));
      return error as Error;
    }
  }, [call, restored]);
  return { ...state, run };
}
