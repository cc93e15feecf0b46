import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allBlocksOf, blocksOf, clockPart } from './testing/read.js';

const movements = (block) => block.lines.map((line) => line.movement);

const RX_LOADS = [
  ['8 thrusters\nScaled weights:\nMen = 30\nWomen = 20', []],
  ['8 thrusters\nScaled athletes use:\nBarbell: 30/20 kg', []],
  ['8 thrusters\nScaled: men 30 kg; women 20 kg', []],
  ['8 thrusters\nBarbell 30/20 (scaled)', []],
  ['8 thrusters (scaled 30/20 kg)', []],
  ['8 thrusters (scaled 30/20, Rx 50/35)', [50, 35]],
  ['8 thrusters\nScaled loads:\nMen 30\nWomen 20\nRx 50/35', [50, 35]],
  ['8 thrusters (M 50/F 35)', [50, 35]],
  ['8 thrusters (F 35/M 50)', [50, 35]],
  ['8 thrusters M: 50 / F: 35', [50, 35]],
  ['8 thrusters (men 50 kg, women 35 kg)', [50, 35]],
  ['8 thrusters\nM: 50 / F: 35', [50, 35]],
];

for (const [text, [first, second]] of RX_LOADS)
  test(`only the Rx load goes on the bar: ${JSON.stringify(text)}`, () => {
    const [line] = blocksOf(`4 rounds\n${text}`)[0].lines;
    assert.deepEqual([line.reps, line.loadKg, line.alt?.loadKg], [8, first, second]);
  });

const emom = (rounds) => ({ format: 'emom', everySec: 60, rounds, rotate: true });
const MINUTES = 'Min 1: 9 burpees\nMin 2: 12 cal ski\nMin 3: 15 sit-ups\nMin 4: rest';
const STATIONS = 'Wall balls\nBurpees\nBox jumps';
const CLOCKS = [
  [`EMOM x 3\n${MINUTES}`, emom(12)],
  [`3 rounds\n${MINUTES}`, emom(12)],
  [`EMOM x 16\n${MINUTES}`, emom(16)],
  [`4 rounds\n1 minute at each station:\n${STATIONS}`, emom(12)],
  [`4 rounds\nAMRAP 1:00 at each station:\n${STATIONS}\nRest 1:00 between rounds`, emom(16)],
  [`4 rounds, 1 min per station\n${STATIONS}\nRest 2:00`, emom(20)],
  [
    `2 rounds\n40 sec at each station, 20 sec rest\n${STATIONS}`,
    { format: 'intervals', workSec: 40, restSec: 20, rounds: 6, rotate: true },
  ],
  [
    `2 rounds\n45 sec per station\n${STATIONS}\nRest 15 sec between stations`,
    { format: 'intervals', workSec: 45, restSec: 15, rounds: 6, rotate: true },
  ],
  [
    '3 sets\n30 sec max dips\n15 sec rest\n30 sec max burpees\n15 sec rest',
    { format: 'intervals', workSec: 30, restSec: 15, rounds: 6, rotate: true },
  ],
  ['2 min max burpees\n3 min max wall balls', { format: 'amrap', capSec: 300, scoreType: 'reps' }],
  ['9-6-3\nDeadlift, 1.25 x bodyweight\nBench press, bodyweight', { format: 'fortime', repScheme: [9, 6, 3] }],
  ['For time\n60 burpees\nTime cap\n: 7 minutes', { format: 'fortime', capSec: 420 }],
];

for (const [text, clock] of CLOCKS)
  test(`the clock reaches all the work: ${JSON.stringify(text)}`, () => {
    assert.deepEqual(blocksOf(text).map(clockPart), [clock]);
  });

for (const text of [
  '0-1 4 snatches\n1-2 9 burpees',
  '0-1: 4 snatches\n1-2: 9 burpees',
  'Min 0-1 4 snatches\nMin 1-2 9 burpees',
])
  test(`spans that count on from zero are minutes: ${JSON.stringify(text)}`, () => {
    const [block] = blocksOf(`EMOM 10\n${text}`);
    assert.deepEqual(clockPart(block), emom(10));
    assert.deepEqual(
      block.lines.map((line) => line.reps),
      [4, 9],
    );
  });

test('a timetable of sets that changes pace gets a clock for each pace', () => {
  const blocks = blocksOf('Deadlift\n0:00 5 @ 55%\n2:00 4 @ 65%\n4:00 3 @ 75%\n7:00 2 @ 80%\n10:00 1 @ 85%');
  assert.deepEqual(blocks.map(clockPart), [
    { ...emom(2), everySec: 120 },
    { ...emom(3), everySec: 180 },
  ]);
  assert.deepEqual(
    blocks.map((block) => block.lines.map((line) => line.pctLow)),
    [
      [55, 65],
      [75, 80, 85],
    ],
  );
});

test('ranges of reps are not minutes', () => {
  const [block] = blocksOf('3 rounds\n1-2 rope climbs\n2-3 wall walks');
  assert.deepEqual(
    block.lines.map((line) => line.repsHigh),
    [2, 3],
  );
});

const CHOICES = [
  ['Warm-up\n400 m jog\nor\n2 rounds\n5 inchworms\nAMRAP 9\n7 burpees', ['burpee'], /5 inchworms/],
  ['Cindy or Mary', ['pull-up', 'push-up', 'air squat'], /Mary/],
  ['"Cindy" or "Mary"', ['pull-up', 'push-up', 'air squat'], /Mary/],
  ['"Dawn"\nAMRAP 9\n7 burpees\nor\n"Dusk"\nAMRAP 9\n7 thrusters', ['burpee'], /Dusk\W+AMRAP 9\n7 thrusters/],
  ['AMRAP 9\n7 burpees\nOR\n3 rounds for time\n400 m run', ['burpee'], /400 m run/],
  ['AMRAP 9\n4 pull-ups\nor\n8 ring rows\n7 burpees', ['pull-up', 'burpee'], /8 ring rows/],
];

for (const [text, first, other] of CHOICES)
  test(`the first choice is the work, and the other a note: ${JSON.stringify(text)}`, () => {
    assert.deepEqual(blocksOf(text).map(movements), [first]);
    assert.match(
      allBlocksOf(text)
        .map((block) => block.note)
        .join('\n'),
      other,
    );
  });

test('rows that lost their line breaks part after a rest and around "followed by"', () => {
  const [timed] = blocksOf('4 sets:30 seconds Max Dips15 second rest30 seconds Max Burpees15 seconds rest');
  assert.deepEqual([timed.workSec, timed.restSec, timed.rounds, movements(timed)], [30, 15, 8, ['dip', 'burpee']]);
  const parts = blocksOf('15-12-9 reps:Thrusters (40/30)Burpeesimmediately followed by9-6-3 reps:Deadlifts (80/55)');
  assert.deepEqual(parts.map(movements), [['thruster', 'burpee'], ['deadlift']]);
});
