import { serviceRoutes } from "@orbit/contract/api/service";
import { createApi } from "../../data/api.ts";

export interface ServerLink {
  serverUrl: string;
  invitation: string | undefined;
}

/** Scheme, host with port, and path. A host has plain ASCII and no `user@`, so it cannot pose as another. */
const LINK = /(?:^|\s)(https?:\/\/)?([a-z\d][a-z\d.-]*|\[[a-f\d:]+\])(:\d{1,5})?(\/\S*)?$/i;
const ON_THIS_NETWORK =
  /^(localhost|.+\.local|(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)$/i;

/** Reads an address as people type one, or a whole pasted invitation. */
export function readServerLink(typed: string): ServerLink | undefined {
  const [, scheme, host, port = "", path = ""] = LINK.exec(typed.trim().slice(-500)) ?? [];
  if (!host) return undefined;
  const usual = ON_THIS_NETWORK.test(host) ? "http://" : "https://";
  return {
    serverUrl: `${scheme ?? usual}${host}${port}`.toLowerCase(),
    invitation: /^\/invite\/(\w+)/.exec(path)?.[1],
  };
}

export function hostOf(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, "");
}

export function isOrbitServer(serverUrl: string): Promise<boolean> {
  return createApi({ serverUrl })(serviceRoutes.config).then(
    (config) => serviceRoutes.config.reply.safeParse(config).success,
    () => false,
  );
}
