import type { Feature } from "#platform/feature";

export const contacts: Feature = { handlers: [] };
