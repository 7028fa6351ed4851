import { type Expression, type RawBuilder, sql } from 'kysely';

const LAST_CODE_POINT = sql.lit(0x10ffff);

/** A range, which uses an index with the collation "C". In a generic plan, LIKE and starts_with use none. */
export function hasPrefix(column: string, prefix: string | Expression<unknown>): RawBuilder<boolean> {
  return sql`${sql.ref(column)} collate "C" between ${prefix} and ${prefix} || chr(${LAST_CODE_POINT})`;
}
