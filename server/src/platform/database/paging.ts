import { ApiError } from "@orbit/contract/errors";
import { id, type Page, type PageQuery, requestLimits } from "@orbit/contract/route";
import { type SelectQueryBuilder, sql } from "kysely";
import { z } from "zod";

export function encodeCursor(parts: readonly (string | number)[]): string {
  return parts.join("~");
}

export const cursorNumber = z.coerce.number().int();

export function decodeCursor<Shape extends z.ZodTuple>(
  cursor: string,
  shape: Shape,
): z.output<Shape> {
  const parsed = shape.safeParse(cursor.split("~"));
  if (!parsed.success) throw new ApiError("invalid", { field: "cursor" });
  return parsed.data;
}

const timeAndId = z.tuple([cursorNumber, id]);

/** One page of a query, newest first by a number column and then by an id column. An index should cover both. */
export async function newestFirst<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  [timeColumn, idColumn]: [string, string],
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref<number>(timeColumn);
  const tieBreak = sql.ref<string>(idColumn);
  const after = cursor && decodeCursor(cursor, timeAndId);
  const rows = await (after
    ? query.where(sql<boolean>`(${time}, ${tieBreak}) < (${after[0]}, ${after[1]})`)
    : query
  )
    .select([time.as("pageTime"), tieBreak.as("pageId")])
    .orderBy(time, "desc")
    .orderBy(tieBreak, "desc")
    .limit(limit + 1)
    .execute();
  const placed = rows as (Row & { pageTime: number; pageId: string })[];
  const last = placed.length > limit ? placed[limit - 1] : undefined;
  return {
    items: placed.slice(0, limit).map(({ pageTime, pageId, ...row }) => row as Row),
    nextCursor: last ? encodeCursor([last.pageTime, last.pageId]) : null,
  };
}

export type Place = z.output<typeof timeAndId>;

function newerFirst([time, id]: Place, [otherTime, otherId]: Place): number {
  return otherTime - time || (otherId < id ? -1 : Number(otherId > id));
}

/** The same page of ids, for a list that no index keeps in order. */
export function newestOf(places: Place[], { cursor, limit }: PageQuery): Page<string> {
  const after = cursor && decodeCursor(cursor, timeAndId);
  const rest = places.filter((place) => !after || newerFirst(after, place) < 0).sort(newerFirst);
  const last = rest.length > limit ? rest[limit - 1] : undefined;
  return {
    items: rest.slice(0, limit).map(([, id]) => id),
    nextCursor: last ? encodeCursor(last) : null,
  };
}

/** Every item of a paged list. */
export async function* everyRow<Row>(
  read: (query: PageQuery) => Promise<Page<Row>>,
): AsyncGenerator<Row> {
  for (let cursor: string | undefined | null; cursor !== null; ) {
    const page: Page<Row> = await read({ cursor, limit: requestLimits.maxPageSize });
    yield* page.items;
    cursor = page.nextCursor;
  }
}
