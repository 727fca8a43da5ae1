export const orbit = {} as const;
