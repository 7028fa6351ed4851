import type { Page, PageQuery } from '@short-video/contract/pagination';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from './cursor';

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

/** `rows` has one more than `limit` when there is a next page. */
export function toPage<Row extends PositionedRow>(rows: Row[], limit: number): Page<Row> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? encodeCursor([lastRow.cursorSortValue, lastRow.cursorId]) : null,
  };
}

/** Restricts `query` to the rows of one page and the first row of the next. */
export function limitToPage<Tables, Table extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit }: PageQuery,
  { sortColumn, sortType, idColumn, direction = 'desc' }: PageOrder<StringReference<Tables, Table>>,
): SelectQueryBuilder<Tables, Table, Row> {
  const sortRef = sql.ref(sortColumn);
  const idRef = sql.ref(idColumn);
  // A literal limit lets PostgreSQL reuse the plan.
  const orderedQuery = query
    .orderBy(sortRef, direction)
    .orderBy(idRef, direction)
    .limit(sql.lit(limit + 1));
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
