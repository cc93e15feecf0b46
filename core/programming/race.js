import { DIVISIONS, hyroxBlock } from '../hyrox.js';
import { withLinesFrom } from './flags.js';

const RACES = DIVISIONS.flatMap((division) => [false, true].map((half) => ({ division, half })));
const legsOf = ({ lines }) =>
  lines.map((line) => [line.movement, line.reps, line.distanceM, line.loadKg].join()).join();

/** The `{ division, half }` whose legs the block has, or null for a race of the coach's own. */
export function raceOf(block) {
  const matches = RACES.filter((race) => legsOf(hyroxBlock(race)) === legsOf(block));
  // Two divisions share their loads, so the block remembers which was chosen.
  return matches.find((race) => race.division === block.division) ?? matches[0] ?? null;
}

export const withRace = (block, race) => ({
  ...withLinesFrom(block, []),
  ...hyroxBlock(race),
  division: race.division,
});
