import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  daysApart,
  daysBetween,
  localDay,
  monthRange,
  monthsBetween,
  noonOf,
  shiftDay,
  weekdayOf,
  weekRange,
} from './days.js';
import { holds } from './testing/holds.js';

const ZONES = ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Australia/Lord_Howe', 'UTC'];
const anyDay = fc.nat(20_000).map((count) => shiftDay('2000-01-01', count));

test('a day stays the same day in every time zone, through daylight saving', () => {
  for (const zone of ZONES) {
    process.env.TZ = zone;
    holds(anyDay, fc.integer({ min: -800, max: 800 }), (day, count) => {
      assert.equal(localDay(noonOf(day)), day);
      assert.equal(daysApart(day, shiftDay(day, count)), count);
    });
  }
});

test("a 6 am class belongs to the athlete's day, not to Greenwich's", () => {
  process.env.TZ = 'Australia/Sydney';
  assert.equal(localDay('2025-01-05T19:00:00Z'), '2025-01-06');
});

test('a week is the seven days around a day, from the chosen weekday', () => {
  holds(anyDay, fc.constantFrom(0, 1), (day, weekStart) => {
    const { from, to } = weekRange(day, weekStart);
    assert.equal(weekdayOf(from), weekStart);
    assert.equal(daysBetween(from, to).length, 7);
    assert.ok(daysBetween(from, to).includes(day));
  });
});

test('months know leap years and the new year', () => {
  assert.deepEqual(monthRange('2024-02-10'), { from: '2024-02-01', to: '2024-02-29' });
  assert.deepEqual(monthRange('2025-12-31'), { from: '2025-12-01', to: '2025-12-31' });
  assert.deepEqual(monthsBetween('2024-11-30', '2025-01-01'), ['2024-11', '2024-12', '2025-01']);
});

test('a range that ends before it starts is empty', () => {
  assert.deepEqual([daysBetween('2025-03-02', '2025-02-01'), monthsBetween('2025-03-02', '2025-02-01')], [[], []]);
});
