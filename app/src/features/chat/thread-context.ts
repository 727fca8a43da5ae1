import { createContext, use } from "react";
import type { Entry } from "./entries";

/** What every bubble of a thread needs. It changes rarely, so a new message redraws no old one. */
export interface ThreadScope {
  userId: string;
  /** The other person's. */
  name: string;
  deleted: boolean;
  photosShown: boolean;
  openActions(entry: Entry): void;
  openPhoto(entry: Entry): void;
  jumpTo(seq: number): void;
}

export const ThreadContext = createContext<ThreadScope | null>(null);

export function useThreadScope(): ThreadScope {
  const scope = use(ThreadContext);
  if (!scope) throw new Error("A bubble needs its thread");
  return scope;
}
