import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('sheets')
    .addColumn('id', 'text', required)
    .addColumn('version', 'integer', required)
    .addColumn('latest', 'integer', required)
    .addColumn('withdrawn', 'integer', required)
    .addColumn('schoolId', 'text', (column) => column.notNull().references('schools.id'))
    .addColumn('studentId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('category', 'text', required)
    .addColumn('date', 'text', required)
    .addColumn('passed', 'integer', required)
    .addColumn('errors', 'integer', required)
    .addColumn('authorName', 'text', required)
    .addColumn('savedAt', 'bigint', required)
    // Last, so that SQLite reads a list without passing through the texts.
    .addColumn('wrong', 'text', required)
    .addPrimaryKeyConstraint('sheetsKey', ['id', 'version'])
    .execute();
  await db.schema.createIndex('sheetsOfStudent').on('sheets').column('studentId').execute();
  await db.schema
    .createIndex('sheetsOfSchool')
    .on('sheets')
    .columns(['schoolId', 'latest', 'date', 'savedAt', 'id'])
    .execute();
  await db.schema
    .createIndex('oneSheetAnExam')
    .unique()
    .on('sheets')
    .columns(['studentId', 'category', 'date'])
    .where(sql<boolean>`latest = 1 and withdrawn = 0`)
    .execute();
}
