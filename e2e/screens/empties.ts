import { connect, join } from "../support/members.ts";
import type { Server } from "../support/server.ts";
import type { Screen } from "./screens.ts";

/** The screens that are never empty in the demo, on a server where nothing has happened yet. */
export async function emptiesOf(server: Server): Promise<Screen[]> {
  const [as, friend] = [await join(server, "Noor"), await join(server, "Ben")];
  const chat = await connect(as, friend);
  await server.grantModerator(as.phone);
  const paths = {
    person: `/people/${friend.id}`,
    chat: `/chat/${chat}`,
    introduce: `/introduce/${friend.id}`,
    me: "/me",
    "settings-notices": "/settings/notices",
    queue: "/moderation",
    "audit-log": "/moderation/log",
  };
  return Object.entries(paths).map(([name, path]) => ({ name, path, as }));
}
