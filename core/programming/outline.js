// How a day's blocks are referred to, and what the day is called when the coach gave it no name.
import { LIMITS } from '../limits.js';
import { movementLabel } from '../movements/index.js';
import { isRestLine } from '../records/formats.js';
import { clockGroups } from '../rounds.js';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export const blockLetter = (index) => LETTERS[index] ?? String(index + 1);

/** Each block's place among the timed ones, which gives it its letter. Notes have none. */
export function timedIndexes(blocks) {
  let count = 0;
  return blocks.map((block) => (block.format === 'note' ? null : count++));
}

/** The movements of some blocks, each once, as they are shown. */
export function movementsOf(blocks) {
  const worked = blocks.flatMap((block) => block.lines).filter((line) => line.movement && !isRestLine(line));
  return [...new Set(worked.map((line) => movementLabel(line.movement)))];
}

/** "Back squat + AMRAP", or "Thruster & pull-up" for a day of one piece. `formatName(format)` gives a format's words. */
export function suggestTitle(blocks, formatName) {
  const groups = clockGroups(blocks);
  const nameOf = (group) => {
    const [first, second] = movementsOf(group);
    const { format } = group[0];
    if (!first || format === 'racesim') return formatName(format);
    if (groups.length === 1 && second)
      return `${first} & ${second.replace(/^.(?=[a-z])/, (letter) => letter.toLowerCase())}`;
    if (format === 'strength') return first;
    return groups.length === 1 ? `${first} ${formatName(format)}` : formatName(format);
  };
  const ends = groups.filter((_, at) => at === 0 || at === groups.length - 1);
  return [...new Set(ends.map(nameOf))].join(' + ').slice(0, LIMITS.titleChars);
}
