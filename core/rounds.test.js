import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FORMATS } from './records/formats.js';
import { clockGroups, linesOfRound, roundCount } from './rounds.js';
import { holds } from './testing/holds.js';

const PAIR = [{ movement: 'thruster' }, { movement: 'pull-up' }];

const inRounds = (block, count, field) =>
  Array.from({ length: count }, (_, index) =>
    linesOfRound({ lines: PAIR, ...block }, index)
      .map((line) => line[field])
      .join('+'),
  );

test('a scheme, a ladder and Death By give each round its reps', () => {
  assert.deepEqual(inRounds({ format: 'fortime', repScheme: [21, 15, 9] }, 3, 'reps'), ['21+21', '15+15', '9+9']);
  assert.deepEqual(inRounds({ format: 'amrap', ladder: { start: 3, step: -2 } }, 3, 'reps'), ['3+3', '1+1', '0+0']);
  assert.deepEqual(inRounds({ format: 'deathby' }, 2, 'reps'), ['1+1', '2+2']);
});

test('a run or a rest inside a scheme keeps its own amount', () => {
  const lines = [{ movement: 'run', distanceM: 400 }, { movement: 'rest' }];
  assert.deepEqual(linesOfRound({ format: 'fortime', repScheme: [21], lines }, 0), lines);
});

test('an alternating EMOM takes turns, and a Tabata finishes one movement before the next', () => {
  assert.deepEqual(inRounds({ format: 'emom', rotate: true }, 3, 'movement'), ['thruster', 'pull-up', 'thruster']);
  assert.deepEqual(inRounds({ format: 'tabata' }, 8, 'movement').slice(3, 5), ['thruster', 'pull-up']);
});

test('rounds are counted only where the coach set them', () => {
  const blocks = [
    { format: 'amrap' },
    { format: 'fortime', ladder: { start: 1, step: 1 } },
    { format: 'fortime' },
    { format: 'fortime', repScheme: [21, 15, 9] },
    { format: 'tabata' },
  ];
  assert.deepEqual(blocks.map(roundCount), [null, null, 1, 3, 8]);
});

test('every timed block is on exactly one clock, which only linked blocks share', () => {
  holds(fc.array(fc.record({ format: fc.constantFrom(...FORMATS), linked: fc.boolean() })), (blocks) => {
    const groups = clockGroups(blocks);
    assert.deepEqual(
      groups.flat(),
      blocks.filter(({ format }) => format !== 'note'),
    );
    assert.ok(groups.every(([, ...joined]) => joined.every(({ linked }) => linked)));
    assert.ok(groups.slice(1).every(([first]) => !first.linked));
  });
});
