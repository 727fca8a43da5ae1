import type * as Members from "../../e2e/support/members.ts";
import type * as Photos from "../../e2e/support/photos.ts";
import type { Server } from "../../e2e/support/server.ts";

interface Outside {
  server: Server;
  /** Makes other people, and acts as them through the API. */
  members: typeof Members;
  portrait: typeof Photos.portrait;
}

export const { server, members, portrait } = (globalThis as unknown as { outside: Outside })
  .outside;
