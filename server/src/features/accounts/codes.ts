import { randomInt } from "node:crypto";
import { accountLimits, type Proof } from "@orbit/contract/api/accounts";
import { ApiError } from "@orbit/contract/errors";
import type { Context } from "#platform/context";
import type { Tx } from "#platform/database/transaction";
import { keyedHash } from "#platform/keys";
import { clearAttempts } from "./attempts.ts";
import { codeChannels } from "./channels.ts";
import { attempterOf } from "./familiar-devices.ts";
import { codeGap, recipientCodeLimits } from "./limits.ts";
import type { Recipient } from "./recipients.ts";

/** Uses up a checked code, inside the write that it permits. If that write is refused, the code still works. */
export type SpendCode = (tx: Tx) => Promise<void>;

/** A code belongs to the device that asked for it, so nobody else can replace it or use up its tries. */
function storedForm(
  { keys }: Context,
  { identity }: Recipient,
  { code, verifier = "" }: Proof,
): { recipient: string; digits: string } {
  const recipient = keyedHash(keys, `code ${identity.hash} ${verifier}`);
  return { recipient, digits: keyedHash(keys, `${recipient} ${code}`) };
}

export function newCode(): string {
  const { codeDigits } = accountLimits;
  return String(randomInt(10 ** codeDigits)).padStart(codeDigits, "0");
}

export async function storeCode(context: Context, to: Recipient, proof: Proof): Promise<void> {
  const stored = storedForm(context, to, proof);
  await context.write([stored.recipient], ({ db, now }) => {
    const row = { ...stored, tries: 0, expiresAt: now + accountLimits.codeLifeMs };
    return db
      .insertInto("codes")
      .values(row)
      .onConflict((conflict) => conflict.column("recipient").doUpdateSet(row))
      .execute();
  });
}

/** Refuses unless the code is right. This is a write of its own, so that a wrong try stays counted. */
export async function checkCode(
  context: Context,
  to: Recipient,
  proof: Proof,
  network: string,
): Promise<SpendCode> {
  const wrong = new ApiError("wrongCode", { field: "code" });
  if (context.demo) {
    if (proof.code !== context.demo.code) throw wrong;
    return async () => {};
  }
  const { recipient, digits } = storedForm(context, to, proof);
  const right = await context.write([recipient], async ({ db, now }) => {
    const tried = await db
      .updateTable("codes")
      .set((row) => ({
        tries: row
          .case()
          .when("digits", "=", digits)
          .thenRef("tries")
          .else(row("tries", "+", 1))
          .end(),
      }))
      .where("recipient", "=", recipient)
      .where("expiresAt", ">", now)
      .where("tries", "<", accountLimits.codeTries)
      .returning("digits")
      .executeTakeFirst();
    return tried?.digits === digits;
  });
  if (!right) throw wrong;
  const asker = await attempterOf(context, to.identity.hash, network, proof.verifier);

  return async (tx) => {
    const spent = await tx.db
      .deleteFrom("codes")
      .where("recipient", "=", recipient)
      .where("digits", "=", digits)
      .executeTakeFirst();
    if (spent.numDeletedRows === 0n) throw wrong;
    // Its owner need not wait for the next one, and a printed code troubled nobody.
    const printed = codeChannels(context.settings)[to.identity.kind] === "printed";
    await clearAttempts(context, tx, printed ? recipientCodeLimits(asker) : [codeGap(asker)]);
  };
}
