import { useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BENCHMARKS } from '@core/benchmarks';
import { parseWorkoutText } from '@core/notation/index';
import { FORMATS } from '@core/records/formats';
import { clockGroups } from '@core/rounds';
import { prescriptionKey } from '@core/scores/index';
import { searchHistory } from '@core/statistics/index';
import { useAthlete, useSessionIndex } from '@/state';

const SHORTEST_NAME = 3;

/** The prescriptions of the benchmarks whose names begin so: Fran is found though the board only said "Tuesday". */
function benchmarkKeys(query) {
  if (query.length < SHORTEST_NAME) return [];
  return BENCHMARKS.filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase()))
    .flatMap(({ text }) => parseWorkoutText(text, { unit: 'lb' }))
    .flatMap(({ blocks }) => clockGroups(blocks))
    .map(prescriptionKey);
}

/** `query` is the text that `hits` answer, which trails the typing when the phone is busy. */
export function useHistorySearch(text) {
  const { t } = useTranslation();
  const { movementMap } = useAthlete();
  const { ready, summaries } = useSessionIndex();
  const query = useDeferredValue(text.trim());
  // The parser's first run is its slow one, so it happens while the keyboard comes up and not on a key.
  useEffect(() => {
    benchmarkKeys(BENCHMARKS[0].name);
  }, []);
  const hits = useMemo(() => {
    const formatNames = Object.fromEntries(FORMATS.map((format) => [format, t(`common.formats.${format}`)]));
    return searchHistory(summaries, query, { movementMap, formatNames, keys: benchmarkKeys(query) });
  }, [summaries, query, movementMap, t]);
  return { ready, summaries, query, hits };
}
