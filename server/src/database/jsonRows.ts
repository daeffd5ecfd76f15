import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isSqlite } from './open';
import { prepared } from './prepared';
import type { Database } from './tables';

export type ColumnTypes<Row> = Record<keyof Row & string, 'text' | 'bigint'>;

/** Whether the column holds one of the strings in a JSON list. */
export function isAmong(db: Database, column: string, json: RawBuilder<string>): RawBuilder<SqlBool> {
  // PostgreSQL takes a bare subquery for a hundred rows, and would scan a small table to join it.
  return isSqlite(db)
    ? sql`${sql.ref(column)} in (select value from json_each(${json}))`
    : sql`${sql.ref(column)} = any(array(select jsonb_array_elements_text(${json})))`;
}

/** A prepared `insert` of any number of rows. `finish` adds its other clauses. */
export function preparedInsert<Row, Returned = never>(
  table: string,
  types: ColumnTypes<Row>,
  finish: (insert: RawBuilder<never>) => RawBuilder<Returned> = (insert) => insert,
): (db: Database, rows: Row[]) => Promise<Returned[]> {
  const names = Object.keys(types) as (keyof Row & string)[];
  const columns = sql.raw(names.map((name) => `"${name}"`).join());
  const values = sql.raw(names.map((name, position) => `cast(value ->> ${position} as ${types[name]})`).join());
  const run = prepared<unknown[][], Returned>((db, json) => {
    const source = isSqlite(db) ? sql`jsonb_each(${json})` : sql`jsonb_array_elements(${json})`;
    // Without a `where`, SQLite would read a following `on conflict` as a join.
    return finish(sql`insert into ${sql.table(table)} (${columns}) select ${values} from ${source} where true`);
  });
  const toValues = (row: Row): unknown[] => names.map((name) => row[name]);
  return async (db: Database, rows: Row[]): Promise<Returned[]> => (rows.length > 0 ? run(db, rows.map(toValues)) : []);
}
