import type { Feature } from "#platform/feature";

export const introductions: Feature = { handlers: [] };
