import { sql, type CreateTableBuilder, type Kysely } from 'kysely';
import { isSqlite } from '../open';

export async function up(db: Kysely<unknown>): Promise<void> {
  function tableOfUser(name: string): CreateTableBuilder<string, 'userId' | 'seq'> {
    return db.schema
      .createTable(name)
      .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
      .addColumn('seq', 'bigint', (column) => column.notNull());
  }
  // Keeps small rows in their key's own tree, which halves the pages that a sync writes.
  const compact = sql.raw(isSqlite(db) ? 'without rowid' : '');

  await tableOfUser('attempts')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('mode', 'text', (column) => column.notNull())
    .addColumn('cardId', 'text')
    .addColumn('bankVersion', 'text', (column) => column.notNull())
    .addColumn('sample', 'integer', (column) => column.notNull())
    .addColumn('questionIds', 'text', (column) => column.notNull())
    .addColumn('given', 'text', (column) => column.notNull())
    .addColumn('answerKey', 'text', (column) => column.notNull())
    .addColumn('errors', 'integer', (column) => column.notNull())
    .addColumn('startedAt', 'text', (column) => column.notNull())
    .addColumn('finishedAt', 'text', (column) => column.notNull())
    .addColumn('finishedAtMs', 'bigint', (column) => column.notNull())
    .execute();
  await db.schema.createIndex('attemptsBySeq').on('attempts').columns(['userId', 'seq']).unique().execute();
  await db.schema
    .createIndex('simulationsByTime')
    .on('attempts')
    .columns(['userId', 'finishedAtMs'])
    .where(sql.ref('mode'), '=', 'simulation')
    .execute();

  // No foreign key: PostgreSQL checks one row by row, which would be two fifths of the cost of writing these.
  await db.schema
    .createTable('progress')
    .addColumn('shortId', 'bigint', (column) => column.notNull())
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('questionId', 'text', (column) => column.notNull())
    .addColumn('wrongCount', 'bigint', (column) => column.notNull())
    .addColumn('lastWrongAt', 'bigint', (column) => column.notNull())
    .addColumn('lastCorrectAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('progressKey', ['shortId', 'questionId'])
    .modifyEnd(compact)
    .execute();

  await tableOfUser('syncPoints')
    .addColumn('tag', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('syncPointsKey', ['userId', 'seq'])
    .modifyEnd(compact)
    .execute();
}
