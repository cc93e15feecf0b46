import { sumOf } from '../numbers.js';
import { blockLengthSec } from '../records/formats.js';
import { resultsWithBlocks } from './sessionResults.js';

const LIFTING_SET_SEC = 120;
// Outside these, a start and an end are those of a form being filled in, or of a clock left running.
const SHORTEST_SPAN_SEC = 60;
const LONGEST_SPAN_SEC = 4 * 60 * 60;
const PACE_SEC = { rep: 3, cardioRep: 0.7, metre: 0.27, loadedMetre: 1, calorie: 4 };

/** Roughly how long a set or a line takes. It only shares out a block's time, so only the proportions matter. */
export function effortSec(set, modality) {
  const cardio = modality === 'cardio';
  const sec =
    set.durationSec ||
    set.distanceM * (cardio ? PACE_SEC.metre : PACE_SEC.loadedMetre) ||
    set.calories * PACE_SEC.calorie ||
    (set.reps || 1) * (cardio ? PACE_SEC.cardioRep : PACE_SEC.rep);
  return set.perSide ? 2 * sec : sec;
}

/** How long a result took: its own time, else its clock's, else an estimate from its sets. */
export function resultSec({ result, group, format }) {
  if (result.timeSec > 0) return result.timeSec;
  if (format === 'deathby') return ((result.rounds ?? 0) + 1) * (group[0].everySec ?? 60);
  const clockSec = sumOf(group, (block) => blockLengthSec(block) ?? 0);
  if (clockSec > 0) return clockSec;
  const sets = result.sets ?? [];
  return format === 'strength' ? sets.length * LIFTING_SET_SEC : sumOf(sets, effortSec);
}

/** Training time: from start to end where the session was timed, else the sum of its blocks. */
export function sessionDurationSec(session) {
  const spanSec = session.endedAt ? (Date.parse(session.endedAt) - Date.parse(session.startedAt)) / 1000 : 0;
  if (spanSec < SHORTEST_SPAN_SEC || spanSec > LONGEST_SPAN_SEC)
    return Math.round(sumOf(resultsWithBlocks(session), resultSec));
  return Math.round(
    Math.max(
      spanSec,
      sumOf(session.blockResults, (result) => result.timeSec ?? 0),
    ),
  );
}
