import { photoRoutes as routes } from "@orbit/contract/api/photos";
import type { RawInput } from "@orbit/contract/client";
import { say } from "../../chat.ts";
import { sampleJpeg, uploadSample } from "../../photos.ts";
import {
  everyone,
  ok,
  type Row,
  row,
  seenByOwner,
  seeOwner,
  type Turn,
  unsuspended,
} from "../row.ts";

function avatar({ subject }: Turn): RawInput {
  return { params: { handle: subject.photos[0] ?? "", size: "card" } };
}

export const photos: Row[] = [
  {
    route: routes.upload,
    input: async () => ({ file: await sampleJpeg() }),
    statuses: unsuspended(200),
    holds: () => ['"handle":'],
  },
  {
    route: routes.fetch,
    input: avatar,
    // The moderator has it as evidence.
    statuses: unsuspended(404, { ...seeOwner, ...ok("owner", "moderator") }),
  },
  {
    route: routes.fetch,
    byOwner: true,
    input: avatar,
    statuses: everyone(404, { ...seenByOwner, owner: 200 }),
  },
  row({
    route: routes.fetch,
    async prepare({ owner, connection }) {
      const { handle } = await uploadSample(owner);
      await say(owner, connection, "", { photo: handle });
      return handle;
    },
    input: ({ prepared }) => ({ params: { handle: prepared, size: "full" } }),
    statuses: unsuspended(404, ok("connection", "owner")),
  }),
  row({
    route: routes.remove,
    prepare: ({ owner }) => uploadSample(owner),
    input: ({ prepared }) => ({ params: { handle: prepared.handle } }),
    statuses: unsuspended(404, ok("owner")),
  }),
];
