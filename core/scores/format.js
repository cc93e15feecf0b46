import { formatClock } from '../clock.js';
import { formatNumber } from '../numbers.js';
import { formatWeight } from '../units.js';
import { heaviestSet, scoreValue } from './compare.js';

const NO_SCORE = '–';

const counted = (count, word) => `${formatNumber(count)} ${word}${count === 1 ? '' : 's'}`;

/** A score as it is written on a whiteboard: "4:32", "Capped, 57 reps", "12+7", "100 kg", "87 reps". */
export function formatScore(result, unit = 'kg') {
  const { scoreType, capped, extraReps } = result;
  const value = scoreValue(result);
  if (scoreType === 'time' && capped) return extraReps ? `Capped, ${counted(extraReps, 'rep')}` : 'Capped';
  if (value == null) return NO_SCORE;
  if (scoreType === 'time') return formatClock(value);
  if (scoreType === 'rounds') return extraReps ? `${value}+${extraReps}` : counted(value, 'round');
  if (scoreType === 'load') return formatWeight(value, heaviestSet(result.sets)?.unit ?? unit);
  return counted(value, 'rep');
}
