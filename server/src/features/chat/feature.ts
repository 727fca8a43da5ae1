import { chatRoutes, messageId, participantsOf } from "@orbit/contract/api/chat";
import { z } from "zod";
import { writeAs } from "#features/accounts/authenticate";
import type { Caller, Context } from "#platform/context";
import type { Feature } from "#platform/feature";
import { handle } from "#platform/http/handler";
import { parseInput } from "#platform/http/input";
import { allowMessage } from "./allowance.ts";
import { eraseUnsent, react, type Target, unsend } from "./amend.ts";
import { conversationChanged, messageChanged, messageSent } from "./events.ts";
import { releaseHeldPhotos } from "./held-photos.ts";
import { listConversations, requireConversation } from "./inbox.ts";
import { tellConnections } from "./lifecycle.ts";
import { eraseChats, exportChats } from "./member-data.ts";
import { listMessages, readRows } from "./messages.ts";
import { sendMessage } from "./send.ts";
import { readSettings, saveSettings } from "./settings.ts";
import { choose, markRead, signalTyping } from "./sides.ts";
import { readThreads } from "./threads.ts";

const messageParams = z.object({ uuid: messageId });

function targetOf(caller: Caller, params: { id: string; uuid: string }): Target {
  const { uuid } = parseInput(messageParams, params);
  return { userId: caller.id, conversationId: params.id, id: uuid };
}

async function showsMessage({ db }: Context, userId: string, place: string): Promise<boolean> {
  const [conversationId = "", seq] = place.split(":");
  const [thread] = await readThreads(db, [{ userId, conversationId }]);
  const [row] = await readRows(db, [{ conversationId, seq: Number(seq) }]);
  return thread !== undefined && row?.unsentAt === null && row.seq >= thread.firstSeq;
}

export const chat: Feature = {
  handlers: [
    handle(chatRoutes.conversations, ({ db }, { caller, query }) =>
      listConversations(db, caller.id, query),
    ),
    handle(chatRoutes.conversation, ({ db }, { caller, params }) =>
      requireConversation(db, caller.id, params.id),
    ),
    handle(chatRoutes.choose, (context, { caller, params, body }) =>
      writeAs(context, caller, [], (tx) => choose(tx, caller.id, params.id, body)),
    ),
    handle(chatRoutes.markRead, (context, { caller, params, body }) =>
      writeAs(context, caller, participantsOf(params.id), (tx) =>
        markRead(tx, caller.id, params.id, body.upTo),
      ),
    ),
    handle(chatRoutes.typing, (context, { caller, params }) =>
      signalTyping(context, caller.id, params.id),
    ),
    handle(chatRoutes.messages, ({ db }, { caller, params, query }) =>
      listMessages(db, caller.id, params.id, query),
    ),
    handle(chatRoutes.send, async (context, { caller, params, body }) => {
      const send = { ...body, ...targetOf(caller, params), signInId: caller.signInId };
      await allowMessage(context, caller.id, send.text);
      return sendMessage(context, send);
    }),
    handle(chatRoutes.unsend, (context, { caller, params }) =>
      writeAs(context, caller, participantsOf(params.id), (tx) =>
        unsend(tx, targetOf(caller, params)),
      ),
    ),
    handle(chatRoutes.react, (context, { caller, params, body }) =>
      writeAs(context, caller, participantsOf(params.id), (tx) =>
        react(tx, targetOf(caller, params), body.emoji),
      ),
    ),
    handle(chatRoutes.settings, ({ db }, { caller }) => readSettings(db, caller.id)),
    handle(chatRoutes.saveSettings, (context, { caller, body }) =>
      writeAs(context, caller, [], (tx) => saveSettings(tx, caller.id, body)),
    ),
  ],
  events: [messageSent, messageChanged, conversationChanged],
  jobs: [eraseUnsent, releaseHeldPhotos, tellConnections],
  showsPhoto: { message: showsMessage },
  erase: eraseChats,
  export: exportChats,
};
