import * as burnt from "burnt";

export const toast = {
  done: (title: string): void => burnt.toast({ title, preset: "done", duration: 3 }),
  // burnt's icon for an error is a cross, which reads as a close button.
  error: (title: string): void => burnt.toast({ title, preset: "none", duration: 5 }),
};
