import { randomUUID } from "node:crypto";
import { chatRoutes, type Message } from "@orbit/contract/api/chat";
import type { Member } from "./members.ts";

export function say(from: Member, id: string, text: string, uuid: string = randomUUID()) {
  return from.call(chatRoutes.send, { params: { id, uuid }, body: { text } });
}

/** A whole conversation, oldest first. */
export async function thread(member: Member, id: string): Promise<Message[]> {
  const messages: Message[] = [];
  let cursor: string | undefined;
  do {
    const query = { cursor, limit: 200 };
    const page = await member.call(chatRoutes.messages, { params: { id }, query });
    messages.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return messages.reverse();
}

/** Runs `step` over and over. The function that it gives stops it, and rejects if a step failed. */
export function keepDoing(step: (count: number) => Promise<unknown>): () => Promise<void> {
  let stopped = false;
  const running = (async () => {
    for (let count = 0; !stopped; count++) await step(count);
  })();
  running.catch(() => {});
  return () => {
    stopped = true;
    return running;
  };
}
