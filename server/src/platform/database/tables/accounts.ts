import type { Findability } from "@orbit/contract/api/privacy";
import type { Flag } from "../flag.ts";

export interface AccountTables {
  users: {
    id: string;
    role: "member" | "moderator";
    /** An `orphaned` account has lost its last way in, and is hidden until it is restored or deleted. */
    status: "active" | "suspended" | "orphaned" | "deleted";
    profileComplete: Flag;
    findability: Findability;
    paused: Flag;
    passwordHash: string | null;
    createdAt: number;
    lastSeenAt: number;
    /** Wrong birth dates given for this account since it went idle. */
    birthDateTries: number;
  };
  /** A verified number or email, under its keyed hash. */
  identities: {
    hash: string;
    userId: string;
    kind: "phone" | "email";
    country: string | null;
    email: string | null;
    verifiedAt: number;
  };
  signIns: {
    id: string;
    userId: string;
    deviceName: string;
    createdAt: number;
    lastSeenAt: number;
  };
  /** Both the recipient and the digits are keyed hashes. */
  codes: { recipient: string; digits: string; tries: number; expiresAt: number };
  /** One row for each limit that a sent code or a wrong password counts toward. */
  attempts: { tally: string; expiresAt: number; id: string };
  /** Keyed hashes of the secrets of the devices that a member has signed in on. */
  familiarDevices: { userId: string; device: string; signInId: string; expiresAt: number };
  /** An account that lost its number, and the identity that the operator lets take it back. */
  orphans: { userId: string; lostHash: string; heirHash: string | null; expiresAt: number };
  /** The id is the code in the link. The operator's have no inviter. */
  invitations: {
    id: string;
    inviterId: string | null;
    maxUses: number;
    uses: number;
    createdAt: number;
    expiresAt: number;
  };
  /** `pending` until the request to the inviter has been made. */
  invitationUses: { userId: string; invitationId: string; pending: Flag };
}
