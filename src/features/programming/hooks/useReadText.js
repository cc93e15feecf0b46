import { useTranslation } from 'react-i18next';
import { parseWorkoutText } from '@core/notation/index';
import { formatNumber } from '@core/numbers';
import { useProfile } from '@/state';

/** `read(text)` gives `{ days }`, or `{ error }` in words that say what to do. */
export function useReadText() {
  const { t } = useTranslation();
  const { unit } = useProfile();
  return (text) => {
    const days = parseWorkoutText(text, { unit });
    const { problem } = days.find((day) => day.problem) ?? {};
    if (problem) return { error: t(`programming.paste.${problem.reason}`, { limit: formatNumber(problem.limit) }) };
    return days.length > 0 ? { days } : { error: t('programming.paste.empty') };
  };
}
