// Text to records in four stages: tokens/ reads numbers and phrases, lines/ says what each row is,
// blocks/ groups rows under their clocks, and days.js parts a week.
import { findBenchmark } from '../benchmarks.js';
import { LIMITS } from '../limits.js';
import { isTimed } from '../records/formats.js';
import { finishDraft, noteBlock } from './blocks/finish.js';
import { gatherDrafts } from './blocks/gather.js';
import { asRace, raceNamed } from './blocks/race.js';
import { splitDays } from './days.js';
import { statementsOf } from './lines/statements.js';
import { rowsOf } from './tokens/rows.js';

/** The limit that a text is past, as `{ reason, limit }`, or null. */
export const textProblem = (text) =>
  text.length > LIMITS.pastedTextChars ? { reason: 'textTooLong', limit: LIMITS.pastedTextChars } : null;

function blocksOf(lines, unit) {
  const statements = lines.flatMap(rowsOf).flatMap((row) => statementsOf(row, unit));
  const drafts = gatherDrafts(statements).filter((draft) => draft.rows.size > 0);
  const blocks = drafts.map((draft) => asRace(finishDraft(draft), lines.join('\n')));
  return { blocks, title: drafts.find((draft) => draft.named)?.title ?? '' };
}

function readDay(day, unit) {
  const named = day.lines.length === 1 && day.lines[0];
  const race = named && raceNamed(named);
  const benchmark = named && findBenchmark(named);
  const { blocks, title } = race
    ? { blocks: [race], title: named }
    : blocksOf(benchmark ? benchmark.text.split('\n') : day.lines, unit);
  const kept = blocks.length > LIMITS.blocksPerWorkout ? [noteBlock(null, day.lines)] : blocks;
  return {
    dayLabel: day.dayLabel,
    title: title.slice(0, LIMITS.titleChars),
    sourceText: day.source.join('\n').trim(),
    blocks: kept
      .map((block, order) => ({
        id: `block-${order + 1}`,
        order,
        ...block,
        linked: block.linked && kept.slice(0, order).some(isTimed),
      }))
      .map(({ linked, ...block }) => (linked ? { ...block, linked } : block)),
  };
}

/** `[{ dayLabel, title, sourceText, blocks }]`, one for each day in the text. `unit` is that of bare loads. */
export function parseWorkoutText(text, { unit = 'kg' } = {}) {
  if (textProblem(text)) return [];
  return splitDays(text).map((day) => readDay(day, unit));
}
