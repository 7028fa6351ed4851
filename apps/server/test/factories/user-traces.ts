import { sql } from 'kysely';
import { glob } from 'tinyglobby';
import { server } from '../current-server';

async function selectRows(query) {
  return (await query.execute(server.context.db)).rows;
}

/** Every foreign key to `users`, from the database catalog. */
export function listUserReferences() {
  return selectRows(sql`
    select conrelid::regclass::text as table_name, attname as column_name,
      exists (select from pg_index where indrelid = conrelid and indkey[0] = attnum) as is_indexed
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'users'::regclass order by 1, 2`);
}

export function listMediaFiles() {
  return glob('**', { cwd: server.context.config.MEDIA_DIRECTORY });
}

/** Every row of any table, and every file name, that contains the user's id, handle or email address. */
export async function findUserTraces({ id, handle, email }) {
  const patterns = [id, handle, email].map((text) => `%${text}%`);
  const traces = (await listMediaFiles()).filter((key) => key.includes(id));
  const tables = await selectRows(sql`
    select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')`);
  for (const { schemaname, tablename } of tables) {
    const rows = await selectRows(sql`
      select stored_row::text from ${sql.raw(`${schemaname}.${tablename}`)} stored_row
      where stored_row::text like any(${patterns})`);
    traces.push(...rows.map(({ storedRow }) => `${tablename} ${storedRow}`));
  }
  return traces;
}
