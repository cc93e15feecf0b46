const required = (column) => column.notNull();
const owner = (column) => column.notNull().references('users.id').onDelete('cascade');

export async function up(db) {
  // The winning change of each record, deletions included. `seq` counts an account's accepted changes.
  await db.schema
    .createTable('records')
    .addColumn('userId', 'text', owner)
    .addColumn('key', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('version', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('day', 'text')
    .addColumn('chars', 'integer', required)
    .addColumn('change', 'text', required)
    .addPrimaryKeyConstraint('recordsKey', ['userId', 'key'])
    .execute();
  await db.schema.createIndex('recordsBySeq').on('records').columns(['userId', 'seq']).unique().execute();
  await db.schema.createIndex('recordsByKind').on('records').columns(['userId', 'kind', 'day']).execute();

  await db.schema
    .createTable('syncHeads')
    .addColumn('userId', 'text', (column) => owner(column).primaryKey())
    .addColumn('seq', 'bigint', required)
    .execute();

  // A random mark for each write. A database restored from a backup lacks the marks that devices saw since.
  await db.schema
    .createTable('syncMarks')
    .addColumn('userId', 'text', owner)
    .addColumn('seq', 'bigint', required)
    .addColumn('mark', 'text', required)
    .addPrimaryKeyConstraint('syncMarksKey', ['userId', 'seq'])
    .execute();
}
