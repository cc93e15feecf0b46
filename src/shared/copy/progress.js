export const progress = {
  kinds: { e1rm: 'e1RM', '1rm': '1RM', time: 'Best time', rounds: 'Most rounds' },
  scaledKinds: { time: 'Best scaled time', rounds: 'Most rounds, scaled' },
  faster: '{{time}} faster',
  was: 'was {{score}}',
};
