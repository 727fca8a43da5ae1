import type { ErrorDefinition, Route } from "../route.ts";

export const notificationErrors = {} as const satisfies Record<string, ErrorDefinition>;

export const notificationRoutes = {} as const satisfies Record<string, Route>;
