import { snapshotOf } from '../records/workout.js';

/** A run is its start stamp plus the athlete's stamped actions. With `blockId`, only that block's clock runs. */
export function newRun(workout, { id, now, blockId = null }) {
  return {
    id,
    workoutId: workout.id ?? null,
    workoutSnapshot: snapshotOf(workout),
    blockId,
    startedAt: now,
    actions: [],
  };
}
