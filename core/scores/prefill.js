import { sumOf } from '../numbers.js';
import { isScoredBySets, scoreTypeOf } from './scoreType.js';
import { impliedSets } from './sets.js';
import { normalizeRounds, openEfforts, prescribedReps, roundsInAll } from './tally.js';

/** Paced work that ended early keeps its count of rounds, so that the rest are not logged. */
const cutShort = (group, rounds) => (rounds != null && rounds < roundsInAll(group) ? { rounds } : {});

const SCORE_FIELDS = {
  time(group, { timeSec, capped, rounds, extraReps }, athlete) {
    if (!capped) return { timeSec: timeSec ?? null, capped: false };
    const reps = extraReps ?? (rounds ? prescribedReps(group, athlete, rounds) : 0);
    return { timeSec: timeSec ?? null, capped: true, extraReps: reps };
  },
  rounds(group, { rounds, extraReps }, athlete) {
    const begun = rounds ?? (extraReps == null ? roundsInAll(group) : 0);
    return begun == null
      ? { rounds: null, extraReps: null }
      : normalizeRounds(group, { rounds: begun, extraReps }, athlete);
  },
  reps(group, { rounds, extraReps, intervalReps }, athlete) {
    const reached = cutShort(group, rounds);
    if (intervalReps?.length) return { ...reached, intervalReps, extraReps: sumOf(intervalReps) };
    const isKnown = openEfforts(group, athlete).length === 0 && (rounds ?? roundsInAll(group)) != null;
    return { ...reached, extraReps: extraReps ?? ((isKnown && prescribedReps(group, athlete, rounds)) || null) };
  },
  // An athlete who lifts without touching the timer has still done the sets.
  load: (group, { rounds }) => cutShort(group, rounds || null),
};

export const repsInSets = (sets) => sumOf(sets, (set) => (set.reps || set.calories || 0) * (set.perSide ? 2 : 1));

/**
 * The BlockResult of a group of blocks on one clock, with the sets that its score and prescription imply.
 * `score` holds whatever is known of `{ timeSec, rounds, extraReps, capped, splitsSec, intervalReps, sets }`.
 * `earlierSets` are those of the day's earlier blocks, for loads such as "90% of today's top set".
 */
export function prefillResult(group, score, athlete, earlierSets = []) {
  const scoreType = score.scoreType ?? scoreTypeOf(group);
  const bySets = isScoredBySets(group, scoreType);
  const fields = { scoreType, ...SCORE_FIELDS[bySets ? 'load' : scoreType](group, score, athlete) };
  const sets = score.sets?.length ? score.sets : impliedSets(group, fields, athlete, earlierSets);
  return {
    blockId: group[0].id,
    ...fields,
    ...(bySets && scoreType === 'reps' && { extraReps: repsInSets(sets) || null }),
    splitsSec: score.splitsSec ?? [],
    sets,
    rx: score.rx ?? true,
  };
}
