export const inPhoneBrowser = matchMedia("(pointer: coarse)").matches;
