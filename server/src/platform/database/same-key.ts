import { type Keys, keyedHash } from "../keys.ts";
import { OperatorError } from "../operator-error.ts";
import { readCounter } from "./counters.ts";
import type { Db } from "./database.ts";

/** With another contact key nobody's number would be known, and every member would be signed up anew. */
export async function requireSameContactKey(db: Db, keys: Keys): Promise<void> {
  const value = Number.parseInt(keyedHash(keys, "fingerprint").slice(0, 12), 16);
  await db
    .insertInto("counters")
    .values({ name: "contactKey", value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await readCounter(db, "contactKey")) === value) return;
  throw new OperatorError(
    "This database was made with another contact key. Put back its contact.key, or set ORBIT_CONTACT_KEY to it.",
  );
}
