import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../core/days.js';

/** More than ten years of daily boards. */
const ACCOUNT_IMAGE_BYTES = 1e9;
// A phone can hold a workout for some time before the server hears that it uses a photo.
const UNUSED_GRACE_MS = 30 * DAY_MS;
const IDS_PER_STATEMENT = 500;

const urlOf = (id) => `/images/${id}`;
const imagesOf = (db, userId) => db.selectFrom('images').where('userId', '=', userId);

async function storedBytes(db, userId) {
  const { bytes } = await imagesOf(db, userId).select(db.fn.sum('size').as('bytes')).executeTakeFirst();
  return Number(bytes);
}

async function removeUnused(db, userId, now) {
  const cutoff = new Date(now - UNUSED_GRACE_MS).toISOString();
  const old = await imagesOf(db, userId).select('id').where('createdAt', '<', cutoff).execute();
  if (old.length === 0) return;
  const workouts = await db
    .selectFrom('records')
    .select('change')
    .where('userId', '=', userId)
    .where('kind', '=', 'workout')
    .where('change', 'like', `%${urlOf('')}%`)
    .execute();
  const used = new Set(workouts.map(({ change }) => JSON.parse(change).record?.imageUrl));
  const unused = old.map(({ id }) => id).filter((id) => !used.has(urlOf(id)));
  while (unused.length > 0)
    await db.deleteFrom('images').where('id', 'in', unused.splice(0, IDS_PER_STATEMENT)).execute();
}

/**
 * Stores a photo and gives its address. A full account first loses its old photos that no workout uses; if that
 * makes no room, the new one is not kept and the answer is null.
 */
export async function storeImage(db, { userId, jpeg, now, allowedBytes = ACCOUNT_IMAGE_BYTES }) {
  const fits = async () => (await storedBytes(db, userId)) + jpeg.length <= allowedBytes;
  if (!(await fits())) {
    await removeUnused(db, userId, now);
    if (!(await fits())) return null;
  }
  const id = randomUUID();
  await db
    .insertInto('images')
    .values({ id, userId, jpeg, size: jpeg.length, createdAt: new Date(now).toISOString() })
    .execute();
  return urlOf(id);
}

export const findImage = async (db, userId, id) =>
  (await imagesOf(db, userId).select('jpeg').where('id', '=', id).executeTakeFirst())?.jpeg;
