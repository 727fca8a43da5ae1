import { getRandomBytes } from "expo-crypto";
import { v7 as uuid } from "uuid";

export function newMessageId(): string {
  return uuid({ random: getRandomBytes(16) });
}
