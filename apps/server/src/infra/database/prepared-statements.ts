import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the memory of each connection. A statement whose text varies, such as an IN list, runs unprepared past it. */
const MAX_PREPARED_STATEMENT_COUNT = 1000;

/**
 * Makes Kysely send each statement under a name. PostgreSQL then parses it once per connection and can reuse
 * its plan. For a query with the access policy, planning takes several times as long as execution.
 */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string): string | undefined {
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
      statementNames.set(text, `statement${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    connect: async () => {
      const client = await pool.connect();
      // Text without parameters can hold several statements, which cannot be prepared.
      const runQuery = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ text, values, name: values.length > 0 ? getStatementName(text) : undefined });
      // The cast leaves out the cursor overload of `query`, which only Kysely's `stream()` calls.
      const connection: object = { query: runQuery, release: () => client.release() };
      return connection as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
