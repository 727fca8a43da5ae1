import { z } from "zod";

/**
 * Who may call a route. `signedIn` admits suspended accounts, `active` admits accounts that are
 * still onboarding, and `member` needs a finished profile.
 */
export type Access = "public" | "signedIn" | "active" | "member" | "moderator";

export interface Route {
  readonly method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Under `/v1`, with `:name` for each path parameter. */
  readonly path: string;
  readonly summary: string;
  readonly access: Access;
  /** It may also be called over the realtime socket, so its write must check that the sign-in still holds. */
  readonly socketName?: string;
  readonly query?: z.ZodObject;
  readonly body?: z.ZodType;
  /** The body is a file instead of JSON. `tooLarge` is the code of the refusal past its limit. */
  readonly upload?: { readonly maxBytes: number; readonly tooLarge?: string };
  /** A route with neither `reply` nor `download` answers `{}`. */
  readonly reply?: z.ZodType;
  /** The media type of a reply that is a file. */
  readonly download?: string;
}

export type PathParams<Path extends string> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | PathParams<Tail>
    : Rest
  : never;

export type Reply<R extends Route> = R extends { download: string }
  ? Response
  : R extends { reply: infer Schema extends z.ZodType }
    ? z.output<Schema>
    : unknown;

export interface ErrorDefinition {
  readonly status: 400 | 401 | 403 | 404 | 409 | 410 | 413 | 415 | 429 | 500 | 502 | 503 | 507;
  /** The English text. The app translates by code. */
  readonly message: string;
}

export const apiPrefix = "/v1";

export const requestLimits = { jsonBytes: 256 * 1024, pageSize: 50, maxPageSize: 200 } as const;

export const id = z.string().regex(/^[\w-]{1,100}$/);

/** Milliseconds since 1970, by the server's clock. */
export const timestamp = z.number().int();

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(requestLimits.maxPageSize)
    .default(requestLimits.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
