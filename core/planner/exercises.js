// What the planner chooses from. `needs` is equipment; a pair of loads is men's then women's.

const lift = (movement, pattern, needs, more) => ({ movement, pattern, needs, ...more });

/** Best first within a pattern: `rank` 1 is a barbell lift done at a percentage. */
export const LIFTS = [
  lift('back squat', 'squat', ['barbell'], { rank: 1 }),
  lift('front squat', 'squat', ['barbell'], { rank: 1 }),
  lift('deadlift', 'hinge', ['barbell'], { rank: 1 }),
  lift('power clean', 'hinge', ['barbell'], { rank: 1, fast: true }),
  lift('power snatch', 'hinge', ['barbell'], { rank: 1, fast: true }),
  lift('strict press', 'push', ['barbell'], { rank: 1 }),
  lift('push press', 'push', ['barbell'], { rank: 1 }),
  lift('bench press', 'push', ['barbell', 'bench'], { rank: 1 }),

  lift('goblet squat', 'squat', ['kettlebell'], { rank: 2, reps: 10 }),
  lift('dumbbell front squat', 'squat', ['dumbbell'], { rank: 2, reps: 10, implements: 2 }),
  lift('dumbbell romanian deadlift', 'hinge', ['dumbbell'], { rank: 2, reps: 10, implements: 2 }),
  lift('kettlebell deadlift', 'hinge', ['kettlebell'], { rank: 2, reps: 12 }),
  lift('dumbbell strict press', 'push', ['dumbbell'], { rank: 2, reps: 8, implements: 2 }),
  lift('dumbbell bench press', 'push', ['dumbbell', 'bench'], { rank: 2, reps: 10, implements: 2 }),
  lift('kettlebell press', 'push', ['kettlebell'], { rank: 2, reps: 6, perSide: true }),
  lift('ring dip', 'push', ['rings'], { rank: 2, reps: 6, bodyWeight: true }),
  lift('strict pull-up', 'pull', ['pull-up bar'], { rank: 2, reps: 5, bodyWeight: true }),
  lift('bent-over row', 'pull', ['barbell'], { rank: 2, reps: 8 }),
  lift('dumbbell row', 'pull', ['dumbbell'], { rank: 2, reps: 10, perSide: true }),
  lift('kettlebell row', 'pull', ['kettlebell'], { rank: 2, reps: 10, perSide: true }),
  lift('ring row', 'pull', ['rings'], { rank: 2, reps: 10, bodyWeight: true }),

  lift('split squat', 'squat', [], { rank: 3, reps: 10, perSide: true, bodyWeight: true }),
  lift('cossack squat', 'squat', [], { rank: 3, reps: 6, perSide: true, bodyWeight: true }),
  lift('single-leg glute bridge', 'hinge', [], { rank: 3, reps: 12, perSide: true, bodyWeight: true }),
  lift('push-up', 'push', [], { rank: 3, reps: 12, bodyWeight: true }),
  lift('pike push-up', 'push', [], { rank: 3, reps: 8, bodyWeight: true }),
  lift('superman', 'pull', [], { rank: 3, reps: 12, bodyWeight: true }),
];

// `paceSec` is how long one rep, calorie or metre takes a regular athlete in the middle of a workout.
const drill = (movement, pattern, needs, paceSec, more) => ({
  movement,
  pattern,
  needs,
  paceSec,
  counts: 'reps',
  ...more,
});
const loads = (kg, lb) => ({ loads: { kg, lb } });
const DUMBBELL = loads([22.5, 15], [50, 35]);
const KETTLEBELL = loads([24, 16], [53, 35]);
const LIGHT_BAR = loads([35, 25], [75, 55]);
const MEDIUM_BAR = loads([42.5, 30], [95, 65]);
const WALL_BALL = drill('wall ball', 'squat', ['wall ball'], 2.6, loads([9, 6], [20, 14]));

export const DRILLS = [
  drill('thruster', 'squat', ['barbell'], 3.5, MEDIUM_BAR),
  drill('overhead squat', 'squat', ['barbell'], 3.5, LIGHT_BAR),
  drill('dumbbell thruster', 'squat', ['dumbbell'], 3.5, { ...loads([15, 10], [35, 25]), implements: 2 }),
  drill('goblet squat', 'squat', ['kettlebell'], 3, KETTLEBELL),
  WALL_BALL,
  drill('box jump', 'squat', ['box'], 3.2),
  drill('air squat', 'squat', [], 1.7),
  drill('walking lunge', 'squat', [], 2),
  drill('deadlift', 'hinge', ['barbell'], 3.2, loads([70, 47.5], [155, 105])),
  drill('hang power clean', 'hinge', ['barbell'], 3.8, MEDIUM_BAR),
  drill('power snatch', 'hinge', ['barbell'], 4, LIGHT_BAR),
  drill('dumbbell snatch', 'hinge', ['dumbbell'], 3, { ...DUMBBELL, alternates: true }),
  drill('kettlebell swing', 'hinge', ['kettlebell'], 2.3, KETTLEBELL),
  drill('broad jump', 'hinge', [], 4),
  drill('push jerk', 'push', ['barbell'], 3.5, MEDIUM_BAR),
  drill('dumbbell push press', 'push', ['dumbbell'], 3, { ...loads([15, 10], [35, 25]), implements: 2 }),
  drill('push-up', 'push', [], 3),
  drill('burpee', 'push', [], 4.2),
  drill('pull-up', 'pull', ['pull-up bar'], 4),
  drill('ring row', 'pull', ['rings'], 3),
  drill('toes-to-bar', 'core', ['pull-up bar'], 4),
  drill('sit-up', 'core', [], 2.3),
  drill('v-up', 'core', [], 2.8),
  drill('row', 'engine', ['rower'], 4, { counts: 'calories', steady: true }),
  drill('bike', 'engine', ['bike'], 4, { counts: 'calories', steady: true }),
  drill('ski erg', 'engine', ['ski erg'], 4.5, { counts: 'calories', steady: true }),
  drill('run', 'engine', [], 0.3, { counts: 'distanceM', steady: true }),
  drill('double-under', 'engine', ['jump rope'], 1),
];

export const RACE_STATIONS = [
  drill('ski erg', 'engine', ['ski erg'], 0.27, { counts: 'distanceM' }),
  drill('row', 'engine', ['rower'], 0.26, { counts: 'distanceM' }),
  drill('sled push', 'squat', ['sled'], 3.6, { counts: 'distanceM', ...loads([125, 85], [275, 185]) }),
  drill('sled pull', 'pull', ['sled'], 4.5, { counts: 'distanceM', ...loads([85, 65], [185, 145]) }),
  drill('burpee broad jump', 'push', [], 3.6, { counts: 'distanceM' }),
  drill('farmer carry', 'core', ['kettlebell'], 0.75, { counts: 'distanceM', ...KETTLEBELL, implements: 2 }),
  drill('sandbag lunge', 'squat', ['sandbag'], 2.7, { counts: 'distanceM', ...loads([20, 10], [45, 25]) }),
  drill('walking lunge', 'squat', [], 2.2, { counts: 'distanceM' }),
  { ...WALL_BALL, ...loads([6, 4], [14, 10]) },
];

export const TRUNK_WORK = [
  { movement: 'plank', durationSec: 40 },
  { movement: 'hollow hold', durationSec: 30 },
  { movement: 'side plank', durationSec: 20, perSide: true },
  { movement: 'dead bug', reps: 16 },
  { movement: 'bird dog', reps: 12 },
  { movement: 'russian twist', reps: 24 },
];
