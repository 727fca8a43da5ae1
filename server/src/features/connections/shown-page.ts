import type { Page, PageQuery } from "@orbit/contract/route";

/** A page of the rows that the viewer may see. It can be short, but is empty only at the end. */
export async function shownPage<Row, Item>(
  { cursor, limit }: PageQuery,
  read: (query: PageQuery) => Promise<Page<Row>>,
  show: (rows: Row[]) => Promise<Item[]>,
): Promise<Page<Item>> {
  const { items: rows, nextCursor } = await read({ cursor, limit });
  const items = rows.length > 0 ? await show(rows) : [];
  if (items.length > 0 || !nextCursor) return { items, nextCursor };
  return shownPage({ cursor: nextCursor, limit }, read, show);
}
