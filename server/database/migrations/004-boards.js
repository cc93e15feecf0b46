const required = (column) => column.notNull();
const partOf = (parent) => (column) => column.notNull().references(parent).onDelete('cascade');

export async function up(db) {
  await db.schema
    .createTable('shares')
    .addColumn('id', 'text', (column) => column.primaryKey().notNull())
    .addColumn('ownerId', 'text', partOf('users.id'))
    .addColumn('workout', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema.createIndex('sharesByOwner').on('shares').column('ownerId').execute();

  await db.schema
    .createTable('boardMembers')
    .addColumn('shareId', 'text', partOf('shares.id'))
    .addColumn('userId', 'text', partOf('users.id'))
    .addColumn('joinedAt', 'text', required)
    .addPrimaryKeyConstraint('boardMembersKey', ['shareId', 'userId'])
    .execute();
  await db.schema.createIndex('boardMembersByUser').on('boardMembers').column('userId').execute();

  await db.schema
    .createTable('boardEntries')
    .addColumn('shareId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('blockId', 'text', required)
    .addColumn('score', 'text', required)
    .addColumn('postedAt', 'text', required)
    .addPrimaryKeyConstraint('boardEntriesKey', ['shareId', 'userId', 'blockId'])
    .addForeignKeyConstraint(
      'boardEntriesMember',
      ['shareId', 'userId'],
      'boardMembers',
      ['shareId', 'userId'],
      (key) => key.onDelete('cascade'),
    )
    .execute();
}
