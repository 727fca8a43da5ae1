import type { OrbitKind } from "@orbit/contract/api/orbit";
import type { Audience } from "@orbit/contract/api/profiles";

export function isShownTo(audience: Audience, viewer: OrbitKind): boolean {
  return audience === "everyone" || (audience === "connections" && viewer === "connected");
}
