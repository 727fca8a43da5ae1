import { randomUUID } from "node:crypto";
import { conversationIdOf, type Message, chatRoutes as routes } from "@orbit/contract/api/chat";
import type { RawInput } from "@orbit/contract/client";
import { say } from "../../chat.ts";
import { type Cast, factsOf, type Person, type Role } from "../cast.ts";
import { connected, everyone, members, ok, type Row, row, type Turn } from "../row.ts";

const pair = ok("connection", "owner");

/** A route on a thread, tried on each role's own thread with the owner from both sides, and on someone else's. */
function onThreads(route: Row["route"], body?: object, holds?: Row["holds"]): Row[] {
  const at = (id: string): RawInput => ({
    params: { id, ...(route === routes.send && { uuid: randomUUID() }) },
    body,
  });
  const own = ({ owner, other }: Turn): RawInput => at(conversationIdOf(owner.id, other.id));
  return [
    { route, input: own, statuses: members(404, connected), holds },
    { route, input: own, byOwner: true, statuses: everyone(404, connected), holds },
    {
      route,
      input: ({ owner, connection }) => at(conversationIdOf(owner.id, connection.id)),
      statuses: members(404, pair),
    },
  ];
}

const theirMessage = (_: Turn, role: Role): string[] => [factsOf(role as Person).chat];
const sendOne = ({ owner, connection }: Cast): Promise<Message> =>
  say(owner, connection, "Second thoughts");
const named = ({ prepared }: Turn<Message>): RawInput => ({
  params: { id: prepared.conversationId, uuid: prepared.id },
});

export const chat: Row[] = [
  {
    route: routes.conversations,
    statuses: members(200),
    holds: (turn, role) => [
      role in connected && turn.owner.id,
      role === "owner" && factsOf("connection").chat,
    ],
    lacks: ({ owner, past, blocked, blocker, suspended }, role) =>
      role === "owner"
        ? [past.id, blocked.id, blocker.id, suspended.id]
        : [!(role in connected) && owner.id],
  },
  ...onThreads(routes.conversation, undefined, theirMessage),
  ...onThreads(routes.messages, undefined, theirMessage),
  ...onThreads(routes.choose, { muted: true }, () => ['"muted":true']),
  ...onThreads(routes.markRead, {}, () => ['"unread":0']),
  ...onThreads(routes.typing),
  ...onThreads(routes.send, { text: "Something private" }, () => ["Something private"]),
  row({
    route: routes.unsend,
    prepare: sendOne,
    input: named,
    statuses: members(404, { owner: 200, connection: 403 }),
    lacks: () => ["Second thoughts"],
  }),
  row({
    route: routes.react,
    prepare: sendOne,
    input: (turn) => ({ ...named(turn), body: { emoji: "👍" } }),
    statuses: members(404, pair),
    holds: () => ["👍"],
  }),
  {
    route: routes.settings,
    statuses: members(200),
    holds: () => ['"typing":false', '"receipts":false'],
  },
  {
    route: routes.saveSettings,
    input: () => ({ body: { typing: true } }),
    statuses: members(200),
    holds: () => ['"typing":true'],
  },
];
