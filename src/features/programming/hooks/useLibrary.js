import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BENCHMARKS } from '@core/benchmarks';
import { parseWorkoutText } from '@core/notation/index';
import { movementsOf } from '@core/programming/outline';
import { workoutSearch } from '@core/programming/search';
import { useProfile, useWorkoutIndex } from '@/state';

function summaryOfBenchmark({ name, text }, unit) {
  const [{ blocks }] = parseWorkoutText(text, { unit });
  return {
    id: name,
    title: name,
    formats: [...new Set(blocks.map((block) => block.format))],
    movements: movementsOf(blocks),
    benchmark: { title: name, blocks, sourceText: text, source: 'manual' },
  };
}

/** What a search finds on a shelf: `mine`, newest first, or `benchmarks`, whose entries carry their `benchmark`. */
export function useLibrary({ shelf, query, format }) {
  const { t } = useTranslation();
  const { unit, movementMap } = useProfile();
  const { ready, summaries } = useWorkoutIndex();
  const typed = useDeferredValue(query);
  const isMine = shelf === 'mine';

  const search = useMemo(
    () => workoutSearch({ movementMap, formatName: (name) => t(`common.formats.${name}`) }),
    [movementMap, t],
  );
  const benchmarks = useMemo(
    () => (isMine ? [] : BENCHMARKS.map((each) => summaryOfBenchmark(each, unit))),
    [isMine, unit],
  );
  const shelved = useMemo(() => (isMine ? [...summaries].reverse() : benchmarks), [isMine, summaries, benchmarks]);
  const found = useMemo(() => search(shelved, { query: typed, format }), [search, shelved, typed, format]);
  return { found, ready: ready || !isMine, isBare: shelved.length === 0 };
}
