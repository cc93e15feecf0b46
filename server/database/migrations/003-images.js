const required = (column) => column.notNull();

export async function up(db, { dialect }) {
  await db.schema
    .createTable('images')
    .addColumn('id', 'text', (column) => column.primaryKey().notNull())
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id').onDelete('cascade'))
    .addColumn('createdAt', 'text', required)
    .addColumn('size', 'integer', required)
    .addColumn('jpeg', dialect === 'postgres' ? 'bytea' : 'blob', required)
    .execute();
  await db.schema.createIndex('imagesByUser').on('images').columns(['userId', 'createdAt', 'size']).execute();
}
