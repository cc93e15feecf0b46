import { z } from 'zod';
import { digestOf, newSecret } from './secrets.js';

export const signedInSchema = z.object({ token: z.string(), userId: z.string() });

/** Only a token's hash is stored, so a copy of the database signs nobody in. */
export async function issueToken(db, userId, now) {
  const token = newSecret();
  await db
    .insertInto('tokens')
    .values({ hash: digestOf(token), userId, createdAt: new Date(now).toISOString() })
    .execute();
  return { token, userId };
}

export const userOfToken = (db, token) =>
  db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .selectAll('users')
    .where('tokens.hash', '=', digestOf(token))
    .executeTakeFirst();

export const revokeToken = (db, token) => db.deleteFrom('tokens').where('hash', '=', digestOf(token)).execute();

export const revokeTokensOf = (db, userId, { except = '' } = {}) =>
  db.deleteFrom('tokens').where('userId', '=', userId).where('hash', '!=', digestOf(except)).execute();
