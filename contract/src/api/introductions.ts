import type { ErrorDefinition, Route } from "../route.ts";

export const introductionErrors = {} as const satisfies Record<string, ErrorDefinition>;

export type IntroductionEvent = {
  type: "introduction";
  introductionId: string;
  title: string;
  body: string;
};

export const introductionRoutes = {} as const satisfies Record<string, Route>;
