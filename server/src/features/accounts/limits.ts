import { accountLimits } from "@orbit/contract/api/accounts";
import type { ErrorCode } from "@orbit/contract/errors";
import { DAY } from "@orbit/contract/time";
import type { Settings } from "#platform/settings";
import type { LayeredLimits, Limit } from "./attempts.ts";

/**
 * Who is trying, and for which identity. A limit for one identity is the source's own, or is more
 * than one source can use up and is counted apart for familiar ones. A limit that a whole network
 * shares has a spare behind it. So no stranger locks a member out.
 */
export interface Attempter {
  readonly hash: string;
  readonly network: string;
  /** A device that is familiar to the account, or else the network. */
  readonly source: string;
  readonly familiar: boolean;
}

function limit(refusal: ErrorCode, max: number, windowMs: number, ...name: unknown[]): Limit {
  return { name: [refusal, windowMs, ...name].join(" "), max, windowMs, refusal };
}

export function codeGap({ hash, source }: Pick<Attempter, "hash" | "source">): Limit {
  return limit("codeTooSoon", 1, accountLimits.codeGapMs, hash, source);
}

/** Spare a recipient from a flood of codes. */
export function recipientCodeLimits({ hash, source, familiar }: Attempter): Limit[] {
  return [
    codeGap({ hash, source }),
    limit("codeLimit", accountLimits.codesPerPair, DAY, hash, source),
    limit("codeLimit", accountLimits.codesPerRecipient, DAY, hash, familiar),
  ];
}

function shareOfCap(settings: Settings, share: number, name: string): Limit {
  return limit("codeLimit", Math.ceil(settings.ORBIT_CODES_PER_DAY * share), DAY, name);
}

export function networkCodeLimits(settings: Settings, { network, familiar }: Attempter): Limit[] {
  return familiar ? [] : [shareOfCap(settings, accountLimits.codeShareOfNetwork, network)];
}

export function strangerCodeLimits(settings: Settings, { familiar }: Attempter): Limit[] {
  return familiar ? [] : [shareOfCap(settings, accountLimits.codeShareOfStrangers, "strangers")];
}

/** Bounds the operator's bill. */
export function serverCodeLimit(settings: Settings): Limit {
  return shareOfCap(settings, 1, "server");
}

export function spareCodeLimit({ hash, source }: Attempter): Limit {
  return limit("codeLimit", accountLimits.spareCodes, DAY, "spare", hash, source);
}

export function passwordLimits({ hash, network, source, familiar }: Attempter): LayeredLimits {
  const { passwordWindowMs: windowMs } = accountLimits;
  const perNetwork = accountLimits.passwordFailuresPerNetwork;
  return {
    own: [
      limit("passwordLimit", accountLimits.passwordFailuresPerPair, windowMs, hash, source),
      limit("passwordLimit", accountLimits.passwordFailuresPerPairPerDay, DAY, hash, source),
      limit("passwordLimit", accountLimits.passwordFailuresPerDay, DAY, hash, familiar),
    ],
    shared: [limit("passwordLimit", perNetwork, windowMs, network, familiar)],
    spare: [
      limit("passwordLimit", accountLimits.sparePasswordFailures, DAY, "spare", hash, source),
    ],
  };
}
