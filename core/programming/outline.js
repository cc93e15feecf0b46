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

function nameOfPiece(group, formatName) {
  const [first, second] = movementsOf(group);
  const { format } = group[0];
  if (!first || format === 'racesim') return formatName(format);
  if (second) return `${first} & ${second.replace(/^.(?=[a-z])/, (letter) => letter.toLowerCase())}`;
  return format === 'strength' ? first : `${first} ${formatName(format)}`;
}

/** "Back squat + AMRAP", or "Thruster & pull-up" for a day with no lift. `formatName(format)` gives a format's words. */
export function suggestTitle(blocks, formatName) {
  const groups = clockGroups(blocks);
  const isLifting = (group) => group[0].format === 'strength';
  const [lift] = movementsOf(groups.filter(isLifting).flat());
  const piece = groups.filter((group) => !isLifting(group)).at(-1);
  if (groups.length === 0) return '';
  const title =
    lift && piece ? `${lift} + ${formatName(piece[0].format)}` : nameOfPiece(piece ?? groups.flat(), formatName);
  return title.slice(0, LIMITS.titleChars);
}
