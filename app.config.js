export default {
  name: 'Workout Timer Log',
  slug: 'workout-timer-log',
  scheme: 'workouttimerlog',
  web: { bundler: 'metro', output: 'single' },
};
