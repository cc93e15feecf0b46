import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { prescriptionKey } from '@core/scores/index';
import { attemptsAt, createLedger, liftHistoryOn, recordsOn } from '@core/statistics/index';
import { useAccount, useAthlete, useSessionIndex } from '../hooks';
import { loadIndex } from '../records';
import { selectIndex } from '../selectors';

// Only the newest answer is worth keeping, and every screen shares it.
const LATEST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

const readLedger = createLedger();

const pagesOf = createSelector(
  [(byMonth) => byMonth, (_, athlete) => athlete.movementMap],
  (byMonth, movementMap) => readLedger(Object.values(byMonth), movementMap),
  LATEST_ONLY,
);
const recordsOf = createSelector([pagesOf, (_, athlete) => athlete], recordsOn, LATEST_ONLY);
const liftsOf = createSelector([pagesOf, (_, athlete) => athlete], liftHistoryOn, LATEST_ONLY);

function useHistory(select, wanted = true) {
  const dispatch = useDispatch();
  const { userId } = useAccount();
  useEffect(() => {
    if (wanted) dispatch(loadIndex('session'));
  }, [dispatch, wanted, userId]);
  const { ready, byMonth } = useSelector((state) => selectIndex(state, 'session'));
  return [ready, select(byMonth, useAthlete())];
}

/** Every PR, oldest first. Until it is `wanted`, history is left unread so that a screen's own reads go first. */
export function usePersonalRecords({ wanted } = {}) {
  const [ready, records] = useHistory(recordsOf, wanted);
  return { ready, records };
}

/** A Map from each lift's key to its `{ day, sessionId, estimateKg, set }`, oldest first. */
export function useLiftHistory() {
  const [ready, lifts] = useHistory(liftsOf);
  return { ready, lifts };
}

/** Every attempt at the work of these blocks, newest first. */
export function useAttempts(group) {
  const { ready, summaries } = useSessionIndex();
  const key = group?.length > 0 ? prescriptionKey(group) : null;
  const attempts = useMemo(() => (ready && key ? attemptsAt(key, summaries) : []), [ready, key, summaries]);
  return { ready, attempts };
}
