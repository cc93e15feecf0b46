import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumOf } from '../numbers.js';
import { toKg, UNITS, weightIn } from '../units.js';
import { barLoadsBetween, BARS, platesPerSide } from './plates.js';

test('85 kg is 20, 10 and 2.5 a side, and 135 lb is one 45', () => {
  assert.deepEqual(platesPerSide(85, 'kg', 20), { total: 85, plates: [20, 10, 2.5] });
  assert.deepEqual(platesPerSide(toKg(135, 'lb'), 'lb', 45), { total: 135, plates: [45] });
});

test('the bar alone needs no plates, and a lighter load has no answer', () => {
  assert.deepEqual(platesPerSide(20, 'kg', 20).plates, []);
  assert.equal(platesPerSide(15, 'kg', 20), null);
});

test('the bar and both sides always add up to the load', () => {
  const cases = fc.tuple(fc.double({ min: 21, max: 400, noNaN: true }), fc.constantFrom(...UNITS), fc.nat(2));
  fc.assert(
    fc.property(cases, ([kg, unit, barIndex]) => {
      const bar = BARS[unit][barIndex];
      const { total, plates } = platesPerSide(kg, unit, bar);
      assert.equal(bar + 2 * sumOf(plates), total);
      assert.ok(Math.abs(toKg(total, unit) - kg) <= 1.26);
    }),
    { seed: 1 },
  );
});

test('a range lists each load that plates can make', () => {
  assert.deepEqual(barLoadsBetween(84, 96, 'kg'), [85, 87.5, 90, 92.5, 95]);
  assert.deepEqual(
    barLoadsBetween(60, 65, 'lb').map((kg) => weightIn(kg, 'lb')),
    [130, 135, 140, 145],
  );
});
