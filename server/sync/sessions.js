/** An athlete's synced sessions from one day to another, both included. */
export async function readSessionsBetween(db, userId, from, to) {
  const rows = await db
    .selectFrom('records')
    .select('change')
    .where('userId', '=', userId)
    .where('kind', '=', 'session')
    .where('day', '>=', from)
    .where('day', '<=', to)
    .execute();
  return rows.flatMap(({ change }) => JSON.parse(change).record ?? []);
}
