import type { Named } from "#platform/database/transaction";

export const requestInviters: Named<{ userId: string }> = { name: "requestInviters" };
