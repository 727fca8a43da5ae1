import {
  type Conversation,
  type ConversationChoices,
  chatRoutes,
  type Message,
  type Reaction,
} from "@orbit/contract/api/chat";
import type { Client } from "@orbit/contract/client";
import { ApiError } from "@orbit/contract/errors";
import { type Page, requestLimits } from "@orbit/contract/route";
import { withChange, withConversation, withMessage, without } from "./chats.ts";
import type { Lanes } from "./lanes.ts";
import { isFinal, type Outgoing } from "./outbox.ts";
import { nextOlder, withInbox, withMessages } from "./pages.ts";
import type { Replica } from "./replica.ts";
import type { Socket } from "./socket.ts";

/** The chat routes, each of which brings its reply into the replica. */
export class ChatCalls {
  readonly #api: Client;
  readonly #socket: Socket;
  readonly #replica: Replica;
  readonly #lanes: Lanes;

  constructor(api: Client, socket: Socket, replica: Replica, lanes: Lanes) {
    this.#api = api;
    this.#socket = socket;
    this.#replica = replica;
    this.#lanes = lanes;
  }

  /** All of it when it is in doubt. Otherwise its top, for names and faces, which no event carries. */
  async loadInbox(): Promise<void> {
    const whole = !this.#replica.chats.complete;
    const limit = whole ? requestLimits.maxPageSize : requestLimits.pageSize;
    await this.#replica.merge(async () => {
      const inbox: Page<Conversation> = { items: [], nextCursor: null };
      do {
        const query = { limit, cursor: inbox.nextCursor ?? undefined };
        const page = await this.#api(chatRoutes.conversations, { query });
        inbox.items.push(...page.items);
        inbox.nextCursor = page.nextCursor;
      } while (whole && inbox.nextCursor);
      return inbox;
    }, withInbox);
  }

  /** Resolves to null if it is gone. */
  loadConversation(id: string): Promise<Conversation | null> {
    return this.#mergeConversation(id, () =>
      this.#api(chatRoutes.conversation, { params: { id } }),
    );
  }

  async loadNewest(id: string): Promise<void> {
    await this.#loadPage(id, {});
  }

  async loadOlder(id: string): Promise<void> {
    const { conversations, threads } = this.#replica.chats;
    const from = conversations?.[id] && nextOlder(threads[id] ?? [], conversations[id]);
    if (from) await this.#loadPage(id, { cursor: String(from), limit: requestLimits.maxPageSize });
  }

  deliver({ id: uuid, conversationId: id, body }: Outgoing): Promise<Message> {
    const input = { params: { id, uuid }, body };
    const call = async (): Promise<Message> =>
      (await this.#socket.call(chatRoutes.send, input)) ?? this.#api(chatRoutes.send, input);
    return this.#replica.merge(call, withMessage).catch((error: unknown) => {
      if (isFinal(error)) this.loadConversation(id).catch(() => {});
      throw error;
    });
  }

  react({ conversationId: id, id: uuid }: Message, emoji: Reaction | null): Promise<Message> {
    const input = { params: { id, uuid }, body: { emoji } };
    return this.#replica.merge(() => this.#api(chatRoutes.react, input), withChange);
  }

  unsend({ conversationId: id, id: uuid }: Message): Promise<Message> {
    const input = { params: { id, uuid } };
    return this.#replica.merge(() => this.#api(chatRoutes.unsend, input), withChange);
  }

  choose(id: string, body: Partial<ConversationChoices>): Promise<unknown> {
    return this.#mergeConversation(id, () =>
      this.#api(chatRoutes.choose, { params: { id }, body }),
    );
  }

  /** Clears the dot at once, and tells the server when it can. */
  markRead(id: string, upTo: number): void {
    this.#replica.change((chats) => ({ ...chats, reads: { ...chats.reads, [id]: upTo } }));
    this.#lanes.run(`read ${id}`, () => this.#sendRead(id));
  }

  async #sendRead(id: string): Promise<boolean> {
    const upTo = this.#replica.chats.reads[id];
    if (upTo === undefined) return false;
    await this.#mergeConversation(id, () =>
      this.#api(chatRoutes.markRead, { params: { id }, body: { upTo } }),
    );
    if (this.#replica.chats.reads[id] === upTo)
      this.#replica.change((chats) => ({ ...chats, reads: without(chats.reads, id) }));
    return true;
  }

  #loadPage(id: string, query: { cursor?: string; limit?: number }): Promise<unknown> {
    return this.#replica.merge(
      () => this.#api(chatRoutes.messages, { params: { id }, query }).catch(nullIfGone),
      (chats, page) => (page ? withMessages(chats, id, page) : withConversation(chats, id, null)),
    );
  }

  #mergeConversation(id: string, call: () => Promise<Conversation>): Promise<Conversation | null> {
    return this.#replica.merge(
      () => call().catch(nullIfGone),
      (chats, conversation) => withConversation(chats, id, conversation),
    );
  }
}

function nullIfGone(error: unknown): null {
  if (error instanceof ApiError && error.code === "notFound") return null;
  throw error;
}
