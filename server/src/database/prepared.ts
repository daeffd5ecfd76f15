import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './tables';

type Build<Row> = (db: Database, json: RawBuilder<string>) => { compile(db: Database): CompiledQuery<Row> };

const namesByText = new Map<string, string>();

/** The name under which PostgreSQL keeps a prepared statement's plan. Other statements have none. */
export function preparedName(text: string): string | undefined {
  return namesByText.get(text);
}

/**
 * For the statements that every request or sync runs, where building and planning cost more than running. The input
 * travels as the one parameter, in JSON, so that the text is the same for any number of rows.
 */
export function prepared<Input, Row>(build: Build<Row>): (db: Database, input: Input) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db: Database, input: Input): Promise<Row[]> => {
    const { adapter } = db.getExecutor();
    let query = byDialect.get(adapter.constructor);
    if (!query) {
      query = build(db, sql.val('')).compile(db);
      byDialect.set(adapter.constructor, query);
      if (!namesByText.has(query.sql)) namesByText.set(query.sql, `statement${namesByText.size}`);
    }
    return (await db.executeQuery<Row>({ ...query, parameters: [JSON.stringify(input)] })).rows;
  };
}
