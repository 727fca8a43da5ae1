import { errorBody } from "@orbit/contract/errors";
import { realtimePath } from "@orbit/contract/events";
import { type Access, apiPrefix, id, type Route } from "@orbit/contract/route";
import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from "zod-openapi";

const WHO: Record<Access, string> = {
  public: "Needs no token.",
  signedIn: "For any signed-in account, even a suspended one.",
  active: "For any account that is not suspended.",
  member: "For members who have finished onboarding.",
  moderator: "For moderators.",
};

const PATH_PARAMETER = /:(\w+)/g;

function content(
  mediaType: string | undefined,
  schema: z.ZodType,
): Record<string, { schema?: z.ZodType }> {
  return mediaType ? { [mediaType]: {} } : { "application/json": { schema } };
}

function operationFor({
  path,
  summary,
  access,
  query,
  body,
  upload,
  reply,
  download,
}: Route): ZodOpenApiOperationObject {
  const parameters = [...path.matchAll(PATH_PARAMETER)].map(([, name]) => [name, id]);
  return {
    summary,
    description: WHO[access],
    security: access === "public" ? [] : [{ token: [] }],
    requestParams: { path: z.object(Object.fromEntries(parameters)), ...(query && { query }) },
    ...((body ?? upload) && {
      requestBody: { content: content(upload && "application/octet-stream", body ?? z.never()) },
    }),
    responses: {
      200: { description: "Done", content: content(download, reply ?? z.object({})) },
      default: { description: "Refused", content: content(undefined, errorBody) },
    },
  };
}

export function describeApi(routes: Route[]): unknown {
  const paths: ZodOpenApiPathsObject = {
    [realtimePath]: {
      get: {
        summary: "Follow your events over a WebSocket, whose first frame is { token, after }",
        responses: { 101: { description: "The socket is open" } },
      },
    },
  };
  for (const route of routes) {
    const path = route.path.replace(PATH_PARAMETER, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationFor(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Social Connection Grid", version: "1" },
    servers: [{ url: apiPrefix }],
    components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    paths,
  });
}
