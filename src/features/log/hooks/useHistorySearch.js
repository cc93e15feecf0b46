import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FORMATS } from '@core/records/formats';
import { searchHistory } from '@core/statistics/index';
import { useAthlete, useSessionIndex } from '@/state';

/** `query` is the text that `hits` answer, which trails the typing when the phone is busy. */
export function useHistorySearch(text) {
  const { t } = useTranslation();
  const { movementMap } = useAthlete();
  const { ready, summaries } = useSessionIndex();
  const query = useDeferredValue(text.trim());
  const hits = useMemo(() => {
    const formatNames = Object.fromEntries(FORMATS.map((format) => [format, t(`common.formats.${format}`)]));
    return searchHistory(summaries, query, { movementMap, formatNames });
  }, [summaries, query, movementMap, t]);
  return { ready, summaries, query, hits };
}
