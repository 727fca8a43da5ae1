const touchScreen = matchMedia("(pointer: coarse)");

/** A browser on a desktop, where there is a real keyboard too. */
export function hasMouse(): boolean {
  return !touchScreen.matches;
}

export const inPhoneBrowser: boolean = touchScreen.matches;
