import { randomUUID } from 'node:crypto';
import { hashPassword } from './secrets.js';
import { revokeTokensOf } from './tokens.js';

/** The row that has these column values, such as `{ email }`. */
export const findUser = (db, columns) =>
  db
    .selectFrom('users')
    .selectAll()
    .where((where) => where.and(columns))
    .executeTakeFirst();

/** The new row, or undefined when the email already has an account. */
export async function createUser(db, { email, displayName, password, googleSubject }, now) {
  const passwordHash = password && (await hashPassword(password));
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      displayName,
      passwordHash,
      googleSubject,
      createdAt: new Date(now).toISOString(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Sets the password and signs out every device but the one that holds `keptToken`. */
export async function replacePassword(db, userId, password, { keptToken } = {}) {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await revokeTokensOf(transaction, userId, { except: keptToken });
  });
}
