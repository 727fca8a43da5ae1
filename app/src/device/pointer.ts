export function hasMouse(): boolean {
  return false;
}

export const inPhoneBrowser: boolean = false;
