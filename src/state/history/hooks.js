import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { prescriptionKey } from '@core/scores/index';
import { attemptsAt, createLedger, liftHistoryOn, recordsOn } from '@core/statistics/index';
import { useAthlete, useSessionIndex } from '@/state';

const NO_MONTHS = {};
// Only the newest answer is worth keeping, and every screen shares it.
const LATEST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

const readLedger = createLedger();

const pagesOf = createSelector(
  [(byMonth) => byMonth, (_, athlete) => athlete.movementMap],
  (byMonth, movementMap) =>
    readLedger(
      Object.keys(byMonth)
        .sort()
        .map((month) => byMonth[month]),
      movementMap,
    ),
  LATEST_ONLY,
);
const recordsOf = createSelector([pagesOf, (_, athlete) => athlete], recordsOn, LATEST_ONLY);
const liftsOf = createSelector([pagesOf, (_, athlete) => athlete], liftHistoryOn, LATEST_ONLY);

// Half a history would show PRs that the other half takes away, so nothing shows until all of it is there.
function useHistory(select) {
  const { ready, byMonth } = useSessionIndex();
  return [ready, select(ready ? byMonth : NO_MONTHS, useAthlete())];
}

/** Every PR, oldest first. */
export function usePersonalRecords() {
  const [ready, records] = useHistory(recordsOf);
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
