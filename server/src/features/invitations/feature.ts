import type { Feature } from "#platform/feature";

export const invitations: Feature = { handlers: [] };
