export const ATHLETE = { unit: 'kg', pairSide: 'first', movementMap: {}, maxes: [] };

export const withMax = (movement, oneRmKg, fields) => ({
  ...ATHLETE,
  maxes: [{ id: 'max', movement, oneRmKg, source: 'entered', updatedAt: '2024-01-01T00:00:00Z', ...fields }],
});

export const block = (format, fields, ...lines) => ({ id: format, order: 0, format, ...fields, lines });

export const CINDY = block(
  'amrap',
  { capSec: 1200 },
  { movement: 'pull-up', reps: 5 },
  { movement: 'push-up', reps: 10 },
  { movement: 'air squat', reps: 15 },
);

export const FRAN = block(
  'fortime',
  { repScheme: [21, 15, 9], capSec: 600 },
  { movement: 'thruster', loadKg: 43, loadUnit: 'kg', alt: { loadKg: 30 } },
  { movement: 'pull-up' },
);

export const SQUATS = block('strength', { rounds: 5 }, { movement: 'back squat', reps: 5, pctLow: 70, pctHigh: 80 });

export const SWINGS = block(
  'amrap',
  { capSec: 720 },
  { movement: 'kettlebell swing', reps: 15, loadKg: 24, loadUnit: 'kg', alt: { loadKg: 16 } },
  { movement: 'burpee', reps: 10 },
);

/** One field of a movement's sets. */
export const fieldOf = ({ sets }, movement, field = 'reps') =>
  sets.filter((set) => set.movement === movement).map((set) => set[field]);

export const sessionOf = (day, blocks, blockResults, fields) => ({
  id: `session ${day}`,
  workoutId: null,
  day,
  startedAt: `${day}T06:00:00.000Z`,
  endedAt: `${day}T07:00:00.000Z`,
  state: 'finished',
  workoutSnapshot: { title: 'Workout', blocks },
  blockResults,
  ...fields,
});
