// A day is a local calendar day, "YYYY-MM-DD", and a month is "YYYY-MM". Both sort as text. The arithmetic
// runs in UTC, where every day has 24 hours, so travel and daylight saving cannot move a record.
export const DAY_MS = 24 * 60 * 60 * 1000;

const utcOf = (day) => new Date(`${day}T00:00:00Z`);
const dayOfUtc = (ms) => new Date(ms).toISOString().slice(0, 10);

/** The device's calendar day at an instant (a Date, milliseconds or an ISO stamp). */
export function localDay(instant) {
  const date = new Date(instant);
  return dayOfUtc(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
}

/** Local noon of a day: the instant to hand to date pickers and formatters. */
export function noonOf(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const shiftDay = (day, count) => dayOfUtc(utcOf(day).getTime() + count * DAY_MS);

export const daysApart = (from, to) => Math.round((utcOf(to) - utcOf(from)) / DAY_MS);

/** 0 is Sunday. */
export const weekdayOf = (day) => utcOf(day).getUTCDay();

export const daysBetween = (from, to) =>
  Array.from({ length: Math.max(0, daysApart(from, to) + 1) }, (_, offset) => shiftDay(from, offset));

export const monthOf = (day) => day.slice(0, 7);

export function shiftMonth(month, count) {
  const [year, number] = month.split('-').map(Number);
  return monthOf(dayOfUtc(Date.UTC(year, number - 1 + count, 1)));
}

export function monthsBetween(from, to) {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(to); month = shiftMonth(month, 1)) months.push(month);
  return months;
}

export function weekRange(day, weekStart) {
  const from = shiftDay(day, -((weekdayOf(day) - weekStart + 7) % 7));
  return { from, to: shiftDay(from, 6) };
}

export function monthRange(day) {
  const month = monthOf(day);
  return { from: `${month}-01`, to: shiftDay(`${shiftMonth(month, 1)}-01`, -1) };
}
