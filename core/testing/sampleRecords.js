const STAMP = '2025-01-06T06:00:00.000Z';

const squats = [
  { id: 'squats', order: 0, format: 'strength', rounds: 2, lines: [{ movement: 'back squat', reps: 5 }] },
];

export const aWorkout = (id, date = '2025-01-06', fields) => ({
  id,
  date,
  title: `Workout ${id}`,
  source: 'manual',
  blocks: squats,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...fields,
});

/** 100 kg × 5 and 100 kg × 3. */
export const aSession = (id, day = '2025-01-06', fields) => ({
  id,
  day,
  workoutId: null,
  workoutSnapshot: { title: 'Squats', blocks: squats },
  startedAt: `${day}T06:00:00.000Z`,
  endedAt: `${day}T06:30:00.000Z`,
  state: 'finished',
  blockResults: [
    {
      blockId: 'squats',
      scoreType: 'load',
      rx: true,
      splitsSec: [],
      sets: [5, 3].map((reps) => ({ movement: 'back squat', reps, kg: 100 })),
    },
  ],
  ...fields,
});

export const aMax = (id, oneRmKg = 120) => ({
  id,
  movement: 'back squat',
  oneRmKg,
  source: 'entered',
  updatedAt: STAMP,
});
