// Text to records in four stages: tokens/ reads numbers and phrases, lines/ says what each row is,
// blocks/ groups rows under their clocks, and days.js parts a week.
import { LIMITS } from '../limits.js';
import { readBlocks } from './blocks/index.js';
import { splitDays } from './days.js';
import { MOST_DIFFERENT_ROWS, rowReader } from './lines/statements.js';
import { rowsOf } from './tokens/rows.js';

/** The limit that a text is past, as `{ reason, limit }`, or null. */
export const textProblem = (text) =>
  text.length > LIMITS.pastedTextChars ? { reason: 'textTooLong', limit: LIMITS.pastedTextChars } : null;

/**
 * `[{ dayLabel, title, sourceText, blocks }]`, one for each day in the text. `unit` is that of bare loads.
 * It never throws: an entry that is past a limit has `problem: { reason, limit }`.
 */
export function parseWorkoutText(text, { unit = 'kg' } = {}) {
  const problem = textProblem(text);
  if (problem) return [{ dayLabel: null, title: '', sourceText: '', blocks: [], problem }];

  const statementsOf = rowReader(unit);
  const read = (line) => (line === '' ? [] : rowsOf(line).flatMap(statementsOf));
  // Days that say the same are read once.
  const days = new Map();
  const readDay = (statements) => {
    const key = statements.map(({ row }) => row.raw).join('\n');
    if (!days.has(key)) days.set(key, readBlocks(statements, read));
    return days.get(key);
  };
  return splitDays(text, read).map(({ dayLabel, source, statements }) => ({
    dayLabel,
    sourceText: source.join('\n').trim(),
    ...(statements.some(({ unread }) => unread) && { problem: { reason: 'tooManyRows', limit: MOST_DIFFERENT_ROWS } }),
    ...readDay(statements),
  }));
}
