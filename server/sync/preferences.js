import { preferencesSchema } from '../../core/records/profile.js';
import { profileFrom } from '../../core/sync/preferences.js';

/** The part of the Profile that the athlete has set and synced, over the defaults. The name is the account's. */
export async function readPreferences(db, userId) {
  const query = db.selectFrom('records').select('change').where('userId', '=', userId);
  const rows = await query.where('kind', '=', 'preference').execute();
  const records = rows.flatMap(({ change }) => JSON.parse(change).record ?? []);
  const profile = profileFrom({}, records);
  const fields = Object.keys(preferencesSchema.shape).filter((field) => field !== 'displayName' && field in profile);
  return Object.fromEntries(fields.map((field) => [field, profile[field]]));
}
