import { create } from "zustand";

/** Whether a share sheet or a picker is up. iOS puts those beneath any open sheet of the app's. */
export const useSystemScreen = create(() => false);

export function showSystemScreen<Result>(show: () => Promise<Result>): Promise<Result> {
  useSystemScreen.setState(true);
  return show().finally(() => useSystemScreen.setState(false));
}
