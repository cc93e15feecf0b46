// As in PKCE, the nonce is the hash of a proof that only the asking app holds. An ID token caught on its way back
// through the app's link scheme is useless without it.
import { digestOf, newSecret } from '../secrets.js';

const LIFE_MS = 10 * 60 * 1000;

export async function issueNonce(db, now) {
  const proof = newSecret();
  const nonce = digestOf(proof);
  await db.deleteFrom('googleNonces').where('expiresAt', '<=', new Date(now).toISOString()).execute();
  await db
    .insertInto('googleNonces')
    .values({ nonce, expiresAt: new Date(now + LIFE_MS).toISOString() })
    .execute();
  return { nonce, proof };
}

/** True once for each nonce that we issued, while it is fresh and comes with its proof. */
export async function spendNonce(db, { nonce, proof }, now) {
  if (nonce !== digestOf(proof)) return false;
  const { numDeletedRows } = await db
    .deleteFrom('googleNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', new Date(now).toISOString())
    .executeTakeFirst();
  return numDeletedRows > 0;
}
