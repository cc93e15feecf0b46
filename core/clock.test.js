import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatClock, parseClock } from './clock.js';
import { holds } from './testing/holds.js';

test('a time shows whole seconds, and hours only when it has some', () => {
  assert.deepEqual([-3, 0, 75.9, 3599, 3675].map(formatClock), ['0:00', '0:00', '1:15', '59:59', '1:01:15']);
});

test('every time reads back as it was written', () => {
  holds(fc.nat(36_000), (sec) => parseClock(formatClock(sec)).value === sec);
});

test("a coach's ':30' and '90:00' are times", () => {
  assert.deepEqual([' :30 ', '90:00'].map(parseClock), [{ value: 30 }, { value: 5400 }]);
});

test('an impossible time is refused, never carried over', () => {
  assert.deepEqual(
    ['12:75', '1:60:00', '12', '12:', '1::30', '-1:00'].map((text) => parseClock(text).reason),
    ['secondsOver59', 'minutesOver59', 'notATime', 'notATime', 'notATime', 'notATime'],
  );
});
