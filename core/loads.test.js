import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ownSide, resolveLoad } from './loads.js';
import { PCT_OF_BODY_WEIGHT, PCT_OF_TOP_SET } from './records/formats.js';
import { holds } from './testing/holds.js';
import { aMax } from './testing/sampleRecords.js';

const ATHLETE = { unit: 'kg', bodyWeightKg: 80, pairSide: 'first', movementMap: {}, maxes: [aMax('squat', 120)] };
const SQUAT = { movement: 'back squat', pctLow: 70, pctHigh: 80 };

test('70–80% of a 120 kg squat is 84–96 kg, and starts at 85 on the bar', () => {
  const { lowKg, highKg, kg, barHighKg } = resolveLoad(SQUAT, ATHLETE);
  assert.deepEqual([lowKg, highKg, kg, barHighKg], [84, 96, 85, 95]);
});

test("a percentage can be of another lift, body weight or today's top set", () => {
  const halfOf = (pctOf) => resolveLoad({ movement: 'deadlift', pctLow: 50, pctOf }, ATHLETE, { topSetKg: 150 }).kg;
  assert.deepEqual(['back squat', PCT_OF_BODY_WEIGHT, PCT_OF_TOP_SET].map(halfOf), [60, 40, 75]);
});

test('no weight is invented for a lift with no max, or for a line with no load', () => {
  const { kind, kg, of } = resolveLoad({ movement: 'deadlift', pctLow: 70 }, ATHLETE);
  assert.deepEqual([kind, kg, of], ['unknown', null, 'deadlift']);
  assert.equal(resolveLoad({ movement: 'burpee', reps: 10 }, ATHLETE), null);
});

test("each athlete gets their side of a pair, in the coach's unit", () => {
  const line = { movement: 'thruster', reps: 21, loadKg: 43, loadUnit: 'kg', alt: { loadKg: 30, reps: null } };
  const second = { ...ATHLETE, unit: 'lb', pairSide: 'second' };
  assert.equal(resolveLoad(line, ATHLETE).kg, 43);
  assert.deepEqual(resolveLoad(line, second), { kind: 'fixed', kg: 30, unit: 'kg' });
  assert.equal(ownSide(line, second).reps, 21);
});

test('a higher percentage never puts less on the bar', () => {
  const anyPct = fc.integer({ min: 1, max: 100 });
  holds(anyPct, fc.nat(20), fc.constantFrom('kg', 'lb'), (pctLow, more, unit) => {
    const { barLowKg, barHighKg } = resolveLoad({ ...SQUAT, pctLow, pctHigh: pctLow + more }, { ...ATHLETE, unit });
    return barLowKg <= barHighKg;
  });
});
