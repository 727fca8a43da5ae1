export const inPhoneBrowser: boolean = false;
