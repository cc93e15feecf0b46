// Instants are ISO text in UTC, which sorts and reads the same on both databases.
const required = (column) => column.notNull();
const key = (column) => column.primaryKey().notNull();

export async function up(db) {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text', required)
    .addColumn('passwordHash', 'text')
    .addColumn('googleSubject', 'text', (column) => column.unique())
    .addColumn('grantedTier', 'text', (column) => column.notNull().defaultTo('free'))
    .addColumn('trialTier', 'text')
    .addColumn('trialEndsAt', 'text')
    .addColumn('createdAt', 'text', required)
    .execute();

  await db.schema
    .createTable('tokens')
    .addColumn('hash', 'text', key)
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema.createIndex('tokensByUser').on('tokens').column('userId').execute();

  await db.schema
    .createTable('passwordGuesses')
    .addColumn('emailHash', 'text', required)
    .addColumn('addressHash', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('passwordGuessesKey', ['emailHash', 'addressHash'])
    .execute();

  await db.schema
    .createTable('googleNonces')
    .addColumn('nonce', 'text', key)
    .addColumn('expiresAt', 'text', required)
    .execute();
}
