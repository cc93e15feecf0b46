import { entriesFrom } from '@core/boards/entries';
import { i18n } from '@/shared/copy';
import { enqueue, loadSession, loadSessionIndex, loadWorkout, selectAccount } from '@/state';

const sessionsOf = (workoutId) => async (dispatch) => {
  const summaries = await dispatch(loadSessionIndex());
  const own = summaries.filter((summary) => summary.workoutId === workoutId);
  return (await Promise.all(own.map(({ id }) => dispatch(loadSession(id))))).filter(Boolean);
};

// One key for each block, so a result that is edited offline is sent once, as it ended up.
const queueEntries =
  ({ shareId, title }, entries) =>
  (dispatch, getState) => {
    const { userId } = selectAccount(getState());
    const path = `/shares/${shareId}/entries`;
    for (const [blockId, entry] of entries) {
      const call = entry
        ? { method: 'POST', path, body: entry }
        : { method: 'DELETE', path: `${path}/${userId}?blockId=${encodeURIComponent(blockId)}` };
      dispatch(
        enqueue({ key: `board/${shareId}/${blockId}`, label: i18n.t('boards.queuedResult', { title }), ...call }),
      );
    }
  };

export const queueJoin = ({ shareId, title }) =>
  enqueue({
    key: `board/${shareId}`,
    label: i18n.t('boards.queuedJoin', { title }),
    method: 'POST',
    path: `/shares/${shareId}/members`,
  });

/** For a workout that was done before it was shared. */
export const postEarlierResults = (workout) => async (dispatch) => {
  const entries = entriesFrom(await dispatch(sessionsOf(workout.id)), workout.sharedKeys);
  dispatch(
    queueEntries(
      workout,
      entries.filter(([, entry]) => entry),
    ),
  );
};

/** Keeps the board in step with a session that was saved, edited or deleted. */
export const postChange =
  ({ before, after }) =>
  async (dispatch) => {
    const { workoutId, workoutSnapshot } = after ?? before;
    const workout = workoutId ? await dispatch(loadWorkout(workoutId)) : null;
    const shared = workout?.shareId ? workout : workoutSnapshot;
    if (!shared.shareId || !shared.sharedKeys) return;
    // A new result is posted without waiting for the history. After an edit, another attempt may be the latest.
    const sessions = before ? await dispatch(sessionsOf(workoutId)) : [after];
    const hadResult = (blockId) => before?.blockResults.some((result) => result.blockId === blockId);
    dispatch(
      queueEntries(
        shared,
        entriesFrom(sessions, shared.sharedKeys).filter(([blockId, entry]) => entry || hadResult(blockId)),
      ),
    );
  };
