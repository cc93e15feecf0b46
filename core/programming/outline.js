// How a day's blocks are referred to, and what the day is called when the coach gave it no name.
import { LIMITS } from '../limits.js';
import { movementLabel } from '../movements/index.js';
import { isRestLine } from '../records/formats.js';
import { clockGroups } from '../rounds.js';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const PARTS_IN_A_TITLE = 3;
const MOVEMENTS_IN_A_TITLE = 2;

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
    const [first, ...others] = movementsOf(group).slice(0, MOVEMENTS_IN_A_TITLE);
    const { format } = group[0];
    if (!first || format === 'racesim') return formatName(format);
    if (groups.length === 1) return [first, ...others.map((name) => name.toLowerCase())].join(' & ');
    return format === 'strength' ? first : formatName(format);
  };
  return [...new Set(groups.map(nameOf))].slice(0, PARTS_IN_A_TITLE).join(' + ').slice(0, LIMITS.titleChars);
}
