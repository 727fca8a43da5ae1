import { z } from "zod";
import type { Route } from "../route.ts";

/** How a sign-in code reaches someone: by a sender, on the operator's terminal, or not at all. */
const codeDelivery = z.enum(["sent", "printed", "off"]);

const serverConfig = z.object({
  contactSalt: z
    .string()
    .describe("A contact's hash is the hex SHA-256 of its E.164 number followed by this"),
  channels: z.object({ phone: codeDelivery, email: codeDelivery }),
  admission: z.object({ inviteOnly: z.boolean(), emailDomains: z.array(z.string()) }),
  operator: z.object({ name: z.string(), contact: z.string().nullable() }),
  publicUrl: z.string().nullable(),
  demo: z
    .object({ code: z.string(), phone: z.string().nullable() })
    .nullable()
    .describe("In the demo: the code that always works, and the number of the member to enter as"),
});
export type ServerConfig = z.infer<typeof serverConfig>;

export const serviceRoutes = {
  config: {
    method: "GET",
    path: "/config",
    access: "public",
    summary: "Read what the app needs before sign-in",
    reply: serverConfig,
  },
  openApi: {
    method: "GET",
    path: "/openapi.json",
    access: "public",
    summary: "Read this description",
    reply: z.unknown(),
  },
} as const satisfies Record<string, Route>;
