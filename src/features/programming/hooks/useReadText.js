import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { parseWorkoutText } from '@core/notation/index';
import { formatNumber } from '@core/numbers';
import { setLocal, useLocal, useProfile } from '@/state';

const GYM_UNIT = 'gymUnit';

/**
 * `read(text)` gives `{ days }`, or `{ error }` in words that say what to do.
 * `unit` is that of bare loads such as 135/95. It is the gym's, which need not be the athlete's own.
 */
export function useReadText() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const ownUnit = useProfile().unit;
  const unit = useLocal(GYM_UNIT) ?? ownUnit;

  function read(text) {
    const days = parseWorkoutText(text, { unit });
    const { problem } = days.find((day) => day.problem) ?? {};
    if (problem) return { error: t(`programming.paste.${problem.reason}`, { limit: formatNumber(problem.limit) }) };
    return days.length > 0 ? { days } : { error: t('programming.paste.empty') };
  }

  return { read, unit, setUnit: (next) => dispatch(setLocal(GYM_UNIT, next === ownUnit ? null : next)) };
}
