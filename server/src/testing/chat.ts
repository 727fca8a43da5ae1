import { randomUUID } from "node:crypto";
import {
  type Conversation,
  chatRoutes,
  conversationIdOf,
  type Message,
  type NewMessage,
} from "@orbit/contract/api/chat";
import type { TestMember } from "./members.ts";
import { startTestServer, type TestServer } from "./test-server.ts";
import { connect } from "./ties.ts";

/** Ana and Ben, connected, on a server of their own. */
export async function startChat(): Promise<{
  server: TestServer;
  ana: TestMember;
  ben: TestMember;
  id: string;
}> {
  const server = await startTestServer();
  const [ana, ben] = await server.joinAll("Ana", "Ben");
  return { server, ana, ben, id: await connect(ana, ben) };
}

export function say(
  from: TestMember,
  to: TestMember,
  text: string,
  { uuid = randomUUID(), ...extras }: Partial<NewMessage> & { uuid?: string } = {},
): Promise<Message> {
  const params = { id: conversationIdOf(from.id, to.id), uuid };
  return from.call(chatRoutes.send, { params, body: { text, ...extras } });
}

/** Oldest first. */
export async function threadOf(member: TestMember, id: string): Promise<Message[]> {
  const input = { params: { id }, query: { limit: 200 } };
  return (await member.call(chatRoutes.messages, input)).items.reverse();
}

export async function inboxOf(member: TestMember): Promise<Conversation[]> {
  return (await member.call(chatRoutes.conversations)).items;
}
