import { accountRoutes, type Credentials } from "@orbit/contract/api/accounts";
import { type Client, createClient } from "@orbit/contract/client";
import type { TestServer } from "./test-server.ts";

export const PASSWORD = "seven quiet herons wading";

export type Address = { phone: string } | { email: string };

/** A signed-out client behind the proxy, for a server that trusts 127.0.0.1. */
export function visitorAt(server: { url: string }, forwardedFor: string): Client {
  return createClient({
    serverUrl: server.url,
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { ...init.headers, "x-forwarded-for": forwardedFor } }),
  });
}

/** Asks for a code, and reads it off the operator's terminal. */
export async function printedCode(
  server: TestServer,
  body: Address & { verifier?: string | undefined },
  client: Client = server.anonymous,
): Promise<string> {
  await client(accountRoutes.sendCode, { body });
  return server.printed.at(-1)?.slice(-6) ?? "";
}

export function anotherCode(code: string): string {
  return code === "111111" ? "222222" : "111111";
}

export interface SignedIn {
  id: string;
  token: string;
  call: Client;
}

export async function enter(
  server: TestServer,
  body: Credentials,
  client: Client = server.anonymous,
): Promise<SignedIn> {
  const { token, userId } = await client(accountRoutes.signIn, { body });
  return { id: userId, token, call: createClient({ serverUrl: server.url, token }) };
}

/** Signs up or in with a printed code. An email is given `PASSWORD`. */
export async function enterByCode(
  server: TestServer,
  address: Address,
  extras: Partial<Credentials> = {},
  client: Client = server.anonymous,
): Promise<SignedIn> {
  const code = await printedCode(server, { ...address, verifier: extras.verifier }, client);
  return enter(server, { password: PASSWORD, ...address, code, ...extras }, client);
}

/** Fresh proof by a printed code, to spread into a change of number, email or password. */
export async function confirmed(
  server: TestServer,
  { call }: { call: Client },
  address: Address,
): Promise<{ confirmation: string }> {
  const code = await printedCode(server, address);
  return call(accountRoutes.confirm, { body: { ...address, code } });
}
