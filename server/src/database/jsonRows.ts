import { sql, type RawBuilder } from 'kysely';
import { isSqlite } from './open';
import type { Database } from './tables';

export type ColumnTypes<Row> = Record<keyof Row & string, 'text' | 'bigint'>;

/**
 * An `insert` whose rows travel as one JSON parameter. Its text is then the same for any number of rows, and building
 * it costs nothing a row.
 */
export function insertRows<Row>(db: Database, table: string, types: ColumnTypes<Row>, rows: Row[]): RawBuilder<never> {
  const names = Object.keys(types) as (keyof Row & string)[];
  const json = JSON.stringify(rows.map((row) => names.map((name) => row[name])));
  const columns = sql.raw(names.map((name) => `"${name}"`).join());
  const values = sql.raw(names.map((name, position) => `cast(value ->> ${position} as ${types[name]})`).join());
  const source = isSqlite(db) ? sql`jsonb_each(${json})` : sql`jsonb_array_elements(${json})`;
  // Without a `where`, SQLite would read a following `on conflict` as a join.
  return sql`insert into ${sql.table(table)} (${columns}) select ${values} from ${source} where true`;
}
