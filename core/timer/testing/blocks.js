// Workouts for the timer's tests, written as records so that they need no parser.
import { hyroxBlock } from '../../hyrox.js';

export const ATHLETE = {
  unit: 'kg',
  pairSide: 'first',
  movementMap: {},
  maxes: [{ id: 'max', movement: 'back squat', oneRmKg: 120, source: 'entered', updatedAt: '2025-01-01T00:00:00Z' }],
};

const THRUSTER = { movement: 'thruster', loadKg: 43, loadUnit: 'kg', alt: { loadKg: 30 } };

export const CINDY = {
  format: 'amrap',
  capSec: 1200,
  lines: [
    { movement: 'pull-up', reps: 5 },
    { movement: 'push-up', reps: 10 },
    { movement: 'air squat', reps: 15 },
  ],
};
export const FRAN = { format: 'fortime', repScheme: [21, 15, 9], lines: [THRUSTER, { movement: 'pull-up' }] };
export const BURPEES = { format: 'fortime', lines: [{ movement: 'burpee', reps: 100 }] };
export const EMOM = { format: 'emom', everySec: 60, rounds: 10, lines: [{ ...THRUSTER, reps: 12 }] };
export const ROTATING_EMOM = {
  format: 'emom',
  rounds: 4,
  rotate: true,
  lines: [
    { movement: 'row', calories: 15, alt: { calories: 12 } },
    { movement: 'dumbbell thruster', reps: 10, loadKg: 22.5, loadUnit: 'kg', implements: 2 },
    { movement: 'rest' },
  ],
};
export const TABATA = { format: 'tabata', lines: [{ movement: 'air squat' }] };
export const DEATH_BY = { format: 'deathby', lines: [{ movement: 'burpee' }] };
export const SQUATS = {
  format: 'strength',
  rounds: 3,
  restSec: 120,
  lines: [{ movement: 'back squat', reps: 5, pctLow: 70, pctHigh: 80 }],
};
export const RACE = hyroxBlock({ division: 'menOpen' });

export const intervals = (rounds, workSec, restSec, lines = []) => ({
  format: 'intervals',
  rounds,
  workSec,
  restSec,
  lines,
});

export const workoutOf = (...blocks) => ({
  id: 'workout',
  title: 'Morning class',
  blocks: blocks.map((block, order) => ({ ...block, id: `block-${order}`, order })),
});
