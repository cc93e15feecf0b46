import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holds } from './testing/holds.js';
import { BAR_STEP, formatWeight, formatWeightRange, fromKg, roundToBar, toKg, UNITS, weightIn } from './units.js';

const anyUnit = fc.constantFrom(...UNITS);

test('a weight reads back as it was entered, in either unit', () => {
  holds(fc.nat(8800), anyUnit, (quarters, unit) => weightIn(toKg(quarters / 4, unit), unit) === quarters / 4);
});

test('a converted weight shows to a tenth, and a range with equal ends as one weight', () => {
  assert.equal(formatWeight(toKg(95, 'lb'), 'kg'), '43.1 kg');
  assert.equal(formatWeight(61.25, 'kg'), '61.25 kg');
  assert.equal(formatWeightRange(84, 96, 'kg'), '84–96 kg');
  assert.equal(formatWeightRange(100, 100.01, 'lb'), '220.5 lb');
});

test('a load rounds to the nearest that plates can make', () => {
  holds(fc.nat(50_000), anyUnit, (hundredths, unit) => {
    const onBar = fromKg(roundToBar(hundredths / 100, unit), unit);
    assert.equal(onBar % BAR_STEP[unit], 0);
    assert.ok(Math.abs(onBar - fromKg(hundredths / 100, unit)) <= BAR_STEP[unit] / 2 + 1e-5);
  });
});

test('a load halfway between two rounds down', () => {
  assert.equal(roundToBar(83.75, 'kg'), 82.5);
  assert.equal(fromKg(roundToBar(toKg(137.5, 'lb'), 'lb'), 'lb'), 135);
});
