import {
  accountLimits,
  type FreshProof,
  accountRoutes as routes,
} from "@orbit/contract/api/accounts";
import { newId } from "#platform/ids";
import { nextPhone } from "../../members.ts";
import type { TestServer } from "../../test-server.ts";
import { type Cast, factsOf, type Person } from "../cast.ts";
import {
  accounts as anyAccount,
  anyone,
  ok,
  onlyFor,
  type Row,
  row,
  type Turn,
  unsuspended,
} from "../row.ts";

/** Asks for a code, and gives it together with its address. */
async function proved<Address extends { phone: string } | { email: string }>(
  server: TestServer,
  address: Address,
): Promise<Address & { code: string }> {
  await server.anonymous(routes.sendCode, { body: address });
  return { ...address, code: server.printed.at(-1)?.slice(-6) ?? "" };
}

async function ownCode({ server, caller }: Turn): Promise<{ body: FreshProof }> {
  server.clock.advance(accountLimits.codeGapMs);
  return { body: await proved(server, { phone: caller.phone }) };
}

/** The suspended are refused a confirmation too, and go on without one. */
async function fresh(turn: Turn): Promise<object> {
  return turn.caller.call(routes.confirm, await ownCode(turn)).catch(() => ({}));
}

async function ownersDevice({ owner }: Cast): Promise<string> {
  return (await owner.call(routes.devices)).items[0]?.id ?? "";
}

export const accounts: Row[] = [
  {
    route: routes.sendCode,
    input: () => ({ body: { phone: nextPhone() } }),
    statuses: anyone(200),
    holds: () => ["{}"],
  },
  {
    route: routes.signIn,
    input: ownCode,
    statuses: anyone(200),
    holds: ({ caller }) => [caller.id, '"token":'],
  },
  { route: routes.signOut, statuses: anyAccount(200) },
  {
    route: routes.me,
    statuses: anyAccount(200),
    holds: (_, role) => [
      factsOf(role as Person).email,
      `"role":"${role === "moderator" ? role : "member"}"`,
      `"status":"${role === "suspended" ? role : "active"}"`,
    ],
  },
  {
    route: routes.confirm,
    input: ownCode,
    statuses: unsuspended(200),
    holds: () => ['"confirmation":'],
  },
  {
    route: routes.setPhone,
    input: async (turn) => ({
      body: { ...(await fresh(turn)), ...(await proved(turn.server, { phone: nextPhone() })) },
    }),
    statuses: unsuspended(200),
  },
  {
    route: routes.setEmail,
    input: async (turn) => ({
      body: {
        ...(await fresh(turn)),
        ...(await proved(turn.server, { email: `${newId()}@example.com` })),
      },
    }),
    statuses: unsuspended(200),
  },
  {
    route: routes.setPassword,
    input: async (turn) => ({
      body: { ...(await fresh(turn)), password: "walnut tramline meadow" },
    }),
    statuses: unsuspended(200),
  },
  row({
    route: routes.devices,
    prepare: ownersDevice,
    statuses: unsuspended(200),
    ...onlyFor<string>("owner", ({ prepared }) => prepared),
  }),
  row({
    route: routes.signOutDevice,
    prepare: ownersDevice,
    input: ({ prepared }) => ({ params: { id: prepared } }),
    statuses: unsuspended(200),
    worksFor: ok("owner"),
  }),
  { route: routes.signOutOthers, statuses: unsuspended(200) },
];
