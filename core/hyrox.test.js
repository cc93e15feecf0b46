import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DIVISIONS, hyroxBlock, isRunLeg } from './hyrox.js';
import { blockSchema } from './records/workout.js';

const loadsOf = (division) => hyroxBlock({ division }).lines.flatMap((line) => line.loadKg ?? []);

test('a race is a kilometre before each of the eight stations, in race order', () => {
  const { lines } = blockSchema.parse({ id: 'race', order: 0, ...hyroxBlock({ division: 'womenOpen' }) });
  assert.deepEqual(
    lines.map(isRunLeg),
    Array.from({ length: 16 }, (_, leg) => leg % 2 === 0),
  );
  assert.ok(lines.filter(isRunLeg).every((run) => run.distanceM === 1000));
  assert.deepEqual(
    lines
      .filter((line) => line.station)
      .map((line) => `${line.station} ${line.movement} ${line.distanceM ?? line.reps}`),
    [
      '1 ski erg 1000',
      '2 sled push 50',
      '3 sled pull 50',
      '4 burpee broad jump 80',
      '5 row 1000',
      '6 farmers carry 200',
      '7 sandbag lunge 100',
      '8 wall ball 100',
    ],
  );
});

test('each division has its own loads', () => {
  assert.deepEqual(Object.fromEntries(DIVISIONS.map((division) => [division, loadsOf(division)])), {
    womenOpen: [102, 78, 16, 10, 4],
    menOpen: [152, 103, 24, 20, 6],
    womenPro: [152, 103, 24, 20, 6],
    menPro: [202, 153, 32, 30, 9],
  });
});

test('a half keeps sixteen legs and the loads, at half the work', () => {
  const { lines } = hyroxBlock({ division: 'menPro', half: true });
  assert.equal(lines.length, 16);
  assert.deepEqual([lines[0].distanceM, lines[3].distanceM, lines[3].loadKg, lines[15].reps], [500, 25, 202, 50]);
});
