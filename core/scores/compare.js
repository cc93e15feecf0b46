// These read a BlockResult or a BoardEntry, which holds `scoreValue` in place of the result's own fields.

/** The heaviest set that was lifted at least once, with the most reps among equals. Null where there is none. */
export function heaviestSet(sets = []) {
  const isBetter = (set, best) => !best || set.kg > best.kg || (set.kg === best.kg && set.reps > best.reps);
  const loaded = sets.filter((set) => set.kg > 0 && (set.reps || set.distanceM || set.durationSec || set.calories));
  const lifts = loaded.filter((set) => set.reps > 0);
  return (lifts.length > 0 ? lifts : loaded).reduce((best, set) => (isBetter(set, best) ? set : best), null);
}

const OWN_VALUE = {
  time: (result) => result.timeSec,
  rounds: (result) => result.rounds,
  load: (result) => heaviestSet(result.sets)?.kg,
  reps: (result) => result.extraReps,
};

/**
 * Seconds, whole rounds, kilograms or reps; null where no score was entered. The reps beyond the last round, or
 * done by the cap, stay in `extraReps`, so rank with `compareResults` and not with this.
 */
export const scoreValue = (result) => result.scoreValue ?? OWN_VALUE[result.scoreType](result) ?? null;

/** What decides a ranking, in order; lower is better. */
function standing(result) {
  const value = scoreValue(result);
  const extraReps = result.extraReps ?? 0;
  const scaled = result.rx === false ? 1 : 0;
  if (result.scoreType === 'time' && result.capped) return [0, scaled, 1, -extraReps];
  if (value == null) return [1, 0, 0, 0];
  if (result.scoreType === 'time') return [0, scaled, 0, value];
  if (result.scoreType === 'rounds') return [0, scaled, -value, -extraReps];
  // To the gram, so that one weight entered in two units is a tie.
  return [0, scaled, 0, -Math.round(value * 1000)];
}

/** Sorts the better result first: RX before scaled, finishers before the capped, the capped by reps. 0 is a tie. */
export function compareResults(a, b) {
  const [first, second] = [standing(a), standing(b)];
  const index = first.findIndex((value, at) => value !== second[at]);
  return index < 0 ? 0 : Math.sign(first[index] - second[index]);
}
