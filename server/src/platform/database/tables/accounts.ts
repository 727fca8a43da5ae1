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
}
