import type { Compilable, CompiledQuery } from 'kysely';
import type { QueryContext } from './database';

/** Stands for a parameter while a query is compiled. */
class Placeholder {
  constructor(readonly name: string) {}
}

/** Stands for `clock.now()`, and is recognized by its identity. */
const NOW_PLACEHOLDER = new Date(0);

/** The access policy repeats viewerId and the time dozens of times. Each placeholder is sent once instead. */
function mergeRepeatedParameters<Row>(query: CompiledQuery<Row>): CompiledQuery<Row> {
  const parameters: unknown[] = [];
  const sql = query.sql.replace(/\$(\d+)/g, (_match, position: string) => {
    const value = query.parameters[Number(position) - 1];
    const isRepeated = (value instanceof Placeholder || value === NOW_PLACEHOLDER) && parameters.includes(value);
    if (!isRepeated) parameters.push(value);
    return `$${parameters.lastIndexOf(value) + 1}`;
  });
  return { ...query, sql, parameters };
}

function createPlaceholders<Params extends object>(): Params {
  const placeholders: Record<string, Placeholder> = {};
  return new Proxy({} as Params, { get: (_target, name: string) => (placeholders[name] ??= new Placeholder(name)) });
}

/**
 * For a query on a hot path: compiles it on the first call, and only binds new values on later calls.
 * Kysely takes longer to build a query with the access policy than PostgreSQL takes to run it.
 *
 * `buildQuery` receives placeholders for its parameters and for `clock.now()`. It must pass them into the query
 * unchanged, and must neither compute with them nor branch on them. `limit` is a real value: each has its own SQL.
 */
export function defineQuery<Params extends object, Row>(
  buildQuery: (context: QueryContext, params: Params, limit: number) => Compilable<Row>,
): (context: QueryContext, params: Params, limit?: number) => Promise<Row[]> {
  const compiledQueries = new Map<number, CompiledQuery<Row>>();
  const placeholders = createPlaceholders<Params>();

  return async ({ db, clock }, params, limit = 0) => {
    const query =
      compiledQueries.get(limit) ??
      mergeRepeatedParameters(buildQuery({ db, clock: { now: () => NOW_PLACEHOLDER } }, placeholders, limit).compile());
    compiledQueries.set(limit, query);

    const now = clock.now().toISOString();
    const parameters = query.parameters.map((value) => {
      if (value instanceof Placeholder) return params[value.name as keyof Params];
      return value === NOW_PLACEHOLDER ? now : value;
    });
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
