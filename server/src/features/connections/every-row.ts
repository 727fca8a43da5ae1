import { type Page, type PageQuery, requestLimits } from "@orbit/contract/route";

export async function* everyRow<Row>(
  read: (query: PageQuery) => Promise<Page<Row>>,
): AsyncGenerator<Row> {
  for (let cursor: string | undefined | null; cursor !== null; ) {
    const page: Page<Row> = await read({ cursor, limit: requestLimits.maxPageSize });
    yield* page.items;
    cursor = page.nextCursor;
  }
}
