import type { ErrorDefinition, Route } from "../route.ts";

export const invitationErrors = {} as const satisfies Record<string, ErrorDefinition>;

export const invitationRoutes = {} as const satisfies Record<string, Route>;
