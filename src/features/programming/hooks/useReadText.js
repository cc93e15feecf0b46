import { useTranslation } from 'react-i18next';
import { LIMITS } from '@core/limits';
import { parseWorkoutText } from '@core/notation/index';
import { useProfile } from '@/state';

function limitPassedBy(days) {
  const blocks = days.flatMap((day) => day.blocks);
  if (days.some((day) => day.blocks.length > LIMITS.blocksPerWorkout)) return 'tooManyBlocks';
  return blocks.some((block) => block.lines.length > LIMITS.linesPerBlock) ? 'tooManyLines' : null;
}

/** `read(text)` gives `{ days }`, or `{ error }` in words that say what to do. */
export function useReadText() {
  const { t } = useTranslation();
  const { unit } = useProfile();
  const refusal = (reason) => ({
    error: t(`programming.paste.${reason}`, { ...LIMITS, kilobytes: LIMITS.pastedTextChars / 1000 }),
  });

  return (text) => {
    if (text.trim() === '') return refusal('empty');
    if (text.length > LIMITS.pastedTextChars) return refusal('tooLong');
    const days = parseWorkoutText(text, { unit });
    if (days.length === 0) return refusal('nothingFound');
    const limit = limitPassedBy(days);
    return limit ? refusal(limit) : { days };
  };
}
