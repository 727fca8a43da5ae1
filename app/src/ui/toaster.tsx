import type { ReactNode } from "react";

/** A phone draws toasts itself. */
export function Toaster(): ReactNode {
  return null;
}
