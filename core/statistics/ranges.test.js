import assert from 'node:assert/strict';
import { test } from 'node:test';
import { comparedRange, partsOfRange, rangeAround, shiftRange, totalsOf, workBetween, workIn } from './index.js';
import { lifted, logged } from './testing/logged.js';

const ZONES = ['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Australia/Lord_Howe'];
const [SUNDAY, MONDAY] = [0, 1];
const span = ({ from, to }) => `${from} ${to}`;

for (const zone of ZONES) {
  test(`the week's first day decides which week a Sunday is in, in ${zone}`, () => {
    process.env.TZ = zone;
    const days = ['2025-01-04', '2025-01-05', '2025-01-06'];
    const work = workIn(days.map((day) => logged(day, lifted('back squat', [100, 5]))));
    const weekOf = (day, weekStart) => totalsOf(workBetween(work, rangeAround(day, 'week', weekStart))).tonnageKg;
    assert.deepEqual([weekOf('2024-12-30', MONDAY), weekOf('2025-01-06', MONDAY)], [1000, 500]);
    assert.deepEqual([weekOf('2024-12-29', SUNDAY), weekOf('2025-01-05', SUNDAY)], [500, 1000]);
  });

  test(`a session stays on its own day whenever it ended, in ${zone}`, () => {
    process.env.TZ = zone;
    const late = { startedAt: '2025-03-31T06:50:00.000Z', endedAt: '2025-03-31T07:20:00.000Z' };
    const work = workIn([{ ...logged('2025-03-30', lifted('deadlift', [100, 5])), ...late }]);
    assert.equal(workBetween(work, rangeAround('2025-03-30', 'week', MONDAY)).length, 1);
    assert.equal(workBetween(work, rangeAround('2025-03-31', 'week', MONDAY)).length, 0);
  });
}

test('on a Wednesday this week is compared with last Monday to Wednesday', () => {
  const compared = comparedRange(rangeAround('2025-01-08', 'week', MONDAY), '2025-01-08');
  assert.deepEqual([span(compared), compared.partial], ['2024-12-30 2025-01-01', true]);
});

test('a finished range is compared with the whole of the one before', () => {
  const february = rangeAround('2025-02-10', 'month');
  assert.equal(span(comparedRange(february, '2025-06-01')), '2025-01-01 2025-01-31');
});

test('on the 30th of March, all of February is like for like', () => {
  const compared = comparedRange(rangeAround('2025-03-30', 'month'), '2025-03-30');
  assert.deepEqual([span(compared), compared.partial], ['2025-02-01 2025-02-28', false]);
});

test('months step over the end of a year and onto a leap day', () => {
  assert.equal(span(shiftRange(rangeAround('2023-12-31', 'month'), 2)), '2024-02-01 2024-02-29');
});

test("a month's weeks are cut to the month", () => {
  const weeks = partsOfRange(rangeAround('2025-06-10', 'month'), MONDAY).map(span);
  assert.deepEqual([weeks.length, weeks[0], weeks.at(-1)], [6, '2025-06-01 2025-06-01', '2025-06-30 2025-06-30']);
});
