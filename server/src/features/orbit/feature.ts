import { orbitRoutes } from "@orbit/contract/api/orbit";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { listOrbit } from "./list-orbit.ts";

export const orbit: Feature = {
  handlers: [
    handle(orbitRoutes.list, (context, { caller, query }) => listOrbit(context, caller.id, query)),
  ],
};
