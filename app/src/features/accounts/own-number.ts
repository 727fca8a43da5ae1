import { session } from "@/data/session";

const KEY = "ownNumber";

/** The server keeps only a hash, so the number is known only on a device where it was typed. */
export async function ownNumber(): Promise<string | undefined> {
  return (await session.getState().account?.storage.get(KEY)) ?? undefined;
}

export async function rememberOwnNumber(number: string): Promise<void> {
  await session.getState().account?.storage.set(KEY, number);
}
