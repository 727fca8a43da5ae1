import { accountLimits, accountRoutes as routes } from "@orbit/contract/api/accounts";
import { newId } from "#platform/ids";
import { nextPhone } from "../../members.ts";
import type { TestServer } from "../../test-server.ts";
import { type Cast, factsOf, type Person } from "../cast.ts";
import { accounts as anyAccount, anyone, ok, onlyFor, type Row, row, unsuspended } from "../row.ts";

/** Asks for a code, and gives it together with its address. */
async function proved<Address extends { phone: string } | { email: string }>(
  server: TestServer,
  address: Address,
): Promise<Address & { code: string }> {
  await server.anonymous(routes.sendCode, { body: address });
  return { ...address, code: server.printed.at(-1)?.slice(-6) ?? "" };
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
    async input({ server, caller }) {
      server.clock.advance(accountLimits.codeGapMs);
      return { body: await proved(server, { phone: caller.phone }) };
    },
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
    route: routes.setPhone,
    input: async ({ server }) => ({ body: await proved(server, { phone: nextPhone() }) }),
    statuses: unsuspended(200),
  },
  {
    route: routes.setEmail,
    input: async ({ server }) => ({
      body: await proved(server, { email: `${newId()}@example.com` }),
    }),
    statuses: unsuspended(200),
  },
  {
    route: routes.setPassword,
    input: () => ({ body: { password: "walnut tramline meadow" } }),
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
