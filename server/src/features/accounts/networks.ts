import ipaddr from "ipaddr.js";
import proxyAddr from "proxy-addr";
import type { Context } from "#platform/context";
import { keyedHash } from "#platform/keys";

export interface Origin {
  remoteAddress: string;
  header(name: string): string | undefined;
}

/** Some proxies add the client's port, which would make each connection a new address. */
function withoutPort(hop: string): string {
  return hop.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, "$1$2");
}

/** The nearest hop that is not a trusted proxy. Anything before it is the client's own claim. */
function clientAddress({ settings }: Context, { remoteAddress, header }: Origin): string {
  const trusted = proxyAddr.compile(settings.ORBIT_TRUSTED_PROXIES);
  const hops = [...(header("x-forwarded-for")?.split(",").map(withoutPort) ?? []), remoteAddress];
  return hops.findLast((hop, index) => index === 0 || !trusted(hop, index)) ?? remoteAddress;
}

/** A keyed hash of where a request comes from. One home has a whole IPv6 /56, so that counts as one. */
export function networkOf(context: Context, origin: Origin): string {
  const address = clientAddress(context, origin);
  const bytes = ipaddr.isValid(address) ? ipaddr.process(address).toByteArray() : [];
  return keyedHash(context.keys, `network ${bytes.slice(0, 7)}`);
}
