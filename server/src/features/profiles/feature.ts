import type { Feature } from "#platform/feature";

export const profiles: Feature = { handlers: [] };
