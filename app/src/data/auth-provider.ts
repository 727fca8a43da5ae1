import { accountRoutes, type Credentials } from "@orbit/contract/api/accounts";
import { createApi } from "./api.ts";
import type { SessionStore } from "./session-store.ts";

const SIGN_OUT_TIMEOUT_MS = 3000;

export interface AuthProvider {
  /** Rejects when the server refuses the credentials or cannot be reached. */
  signIn(credentials: Credentials): Promise<void>;
  /** Always leaves the device signed out and wiped, with or without a network. */
  signOut(): Promise<void>;
}

export function createServerAuth(session: SessionStore): AuthProvider {
  return {
    async signIn(body: Credentials): Promise<void> {
      await session.begin(await session.getState().api(accountRoutes.signIn, { body }));
    },
    async signOut(): Promise<void> {
      const { account, serverUrl } = session.getState();
      if (!account) return;
      await session.end(account);
      const api = createApi({ serverUrl, token: account.token, timeoutMs: SIGN_OUT_TIMEOUT_MS });
      await api(accountRoutes.signOut).catch(() => {
        // The token is gone from this device, and another can end the sign-in from Settings.
      });
    },
  };
}
