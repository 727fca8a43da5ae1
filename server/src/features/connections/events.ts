import { conversationIdOf } from "@orbit/contract/api/chat";
import type { Face, OrbitKind } from "@orbit/contract/api/orbit";
import { facesOf } from "#features/orbit/cards";
import { see } from "#features/orbit/see";
import type { Context } from "#platform/context";
import { eventKind } from "#platform/events/kinds";

async function faceSeenAs(
  context: Context,
  viewerId: string,
  personId: string,
  kind: OrbitKind,
): Promise<Face | undefined> {
  if ((await see(context, viewerId, personId))?.kind !== kind) return undefined;
  return (await facesOf(context.db, [personId])).get(personId);
}

export const requested = eventKind<{ requestId: string }>(
  "request",
  async (context, userId, { requestId }) => {
    // Asking again the same day sends no event, so this one speaks for whichever request is pending now.
    const request = await context.db
      .selectFrom("requests as first")
      .innerJoin("requests as latest", (join) =>
        join.onRef("latest.fromId", "=", "first.fromId").onRef("latest.toId", "=", "first.toId"),
      )
      .select(["latest.id", "latest.fromId"])
      .where("first.id", "=", requestId)
      .where("latest.state", "=", "pending")
      .executeTakeFirst();
    const person = request && (await faceSeenAs(context, userId, request.fromId, "requester"));
    if (!person) return undefined;
    return {
      type: "request",
      requestId: request.id,
      person,
      title: "New request",
      body: `${person.firstName} wants to connect`,
    };
  },
);

export const accepted = eventKind<{ personId: string }>(
  "accepted",
  async (context, userId, { personId }) => {
    const person = await faceSeenAs(context, userId, personId, "connected");
    if (!person) return undefined;
    return {
      type: "accepted",
      conversationId: conversationIdOf(userId, personId),
      person,
      title: "New connection",
      body: `You and ${person.firstName} are now connected`,
    };
  },
);
