// What a block asks for, round by round. The timer announces it and the log counts it.
import { clockOf, isRestLine } from './records/formats.js';

const DEATH_BY_LADDER = { start: 1, step: 1 };

const hasOwnAmount = (line) =>
  line.max || [line.reps, line.calories, line.distanceM, line.durationSec].some((value) => value != null);

function schemeReps(block, index) {
  if (block.repScheme?.length) return block.repScheme[index % block.repScheme.length];
  const ladder = block.ladder ?? (block.format === 'deathby' ? DEATH_BY_LADDER : null);
  return ladder ? Math.max(0, ladder.start + ladder.step * index) : null;
}

function linesOnTurn(block, index) {
  const { lines, format, rotate } = block;
  if (lines.length < 2) return lines;
  if (rotate) return [lines[index % lines.length]];
  // A Tabata of several movements that don't alternate finishes one before it begins the next.
  if (format !== 'tabata') return lines;
  return [lines[Math.min(lines.length - 1, Math.floor((index * lines.length) / clockOf(block).rounds))]];
}

/** The lines of one round or work interval, counted from 0, with the reps that a scheme or ladder gives them. */
export function linesOfRound(block, index) {
  const reps = schemeReps(block, index);
  return linesOnTurn(block, index).map((line) =>
    reps == null || hasOwnAmount(line) || isRestLine(line) ? line : { ...line, reps },
  );
}

/** How many rounds the block prescribes, or null where the athlete goes on for as long as they can. */
export function roundCount(block) {
  if (block.format === 'amrap' || block.format === 'deathby') return null;
  return clockOf(block).rounds ?? (block.ladder ? null : 1);
}

/** The timed blocks in groups that share one clock and one score: a linked block joins the one before it. */
export function clockGroups(blocks) {
  const groups = [];
  for (const block of blocks) {
    if (block.format === 'note') continue;
    if (block.linked && groups.length > 0) groups.at(-1).push(block);
    else groups.push([block]);
  }
  return groups;
}
