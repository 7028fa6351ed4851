import { MAX_PAGE_SIZE, type Page, type PageQuery } from '@short-video/contract/pagination';
import { type RawBuilder, type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from './cursor';

const ROUND_PAGE_SIZES = [10, 20, 50];

const positionSchemas = {
  // Exact, because every stored time comes from the injected clock and so has whole milliseconds.
  time: z.tuple([z.iso.datetime().transform((text) => new Date(text)), z.guid()]),
  integer: z.tuple([z.int(), z.guid()]),
  float: z.tuple([z.number(), z.guid()]),
};
const sqlTypes = { time: sql`timestamptz`, integer: sql`bigint`, float: sql`double precision` };

interface PageOrder<Column> {
  sortColumn: Column;
  sortType: keyof typeof positionSchemas;
  /** A uuid column that breaks ties. */
  idColumn: Column;
  /** Defaults to `desc`. */
  direction?: 'asc' | 'desc';
}

interface PositionedRow {
  cursorSortValue: unknown;
  cursorId: string;
}

/** Returns the sort value and the id of the last row of the previous page. */
export function decodePosition(cursor: string, sortType: keyof typeof positionSchemas): [unknown, string] {
  return decodeCursor<[unknown, string]>(cursor, positionSchemas[sortType]);
}

/** Each size is a prepared statement of up to 1 MB per connection, so a client must not be able to create hundreds. */
export function roundUpPageSize(limit: number): number {
  return ROUND_PAGE_SIZES.find((pageSize) => pageSize >= limit) ?? MAX_PAGE_SIZE;
}

/** Enough rows for a page and the start of the next. It is a literal, because a generic plan ignores a parameter. */
export function getRowLimit(limit: number): RawBuilder<number> {
  return sql.lit(roundUpPageSize(limit) + 1);
}

/** `rows` has more than `limit` elements when there is a next page. */
export function toPage<Row extends PositionedRow>(rows: Row[], limit: number): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor([lastRow.cursorSortValue, lastRow.cursorId]) : null,
  };
}

/** Restricts `query` to the rows of one page and the start of the next. */
export function limitToPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  { sortColumn, sortType, idColumn, direction = 'desc' }: PageOrder<StringReference<Tables, Table>>,
): SelectQueryBuilder<Tables, Table, Row> {
  const sortRef = sql.ref(sortColumn);
  const idRef = sql.ref(idColumn);
  const orderedQuery = query.orderBy(sortRef, direction).orderBy(idRef, direction).limit(getRowLimit(limit));
  if (!cursor) return orderedQuery;

  const [sortValue, id] = decodePosition(cursor, sortType);
  const position = sql`(${sortValue}::${sqlTypes[sortType]}, ${id}::uuid)`;
  return orderedQuery.where(sql`(${sortRef}, ${idRef})`, direction === 'desc' ? '<' : '>', position);
}

/** Keyset pagination. An index on (filter columns, sortColumn, idColumn) makes every page equally fast. */
export async function fetchPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  pageQuery: PageQuery,
  order: PageOrder<StringReference<Tables, Table>>,
): Promise<Page<Row>> {
  const { limit } = pageQuery;
  const rows = await limitToPage(query, pageQuery, order)
    .select([sql.ref(order.sortColumn).as('cursorSortValue'), sql.ref(order.idColumn).as('cursorId')])
    .$castTo<Row & PositionedRow>()
    .execute();
  return toPage(rows, limit);
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
