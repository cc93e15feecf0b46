// The words that head a day of programming, and the dates that they suggest.
import { daysApart, shiftDay, weekdayOf, weekRange } from '../days.js';

/** From Sunday. English with its short forms, then Spanish, French, German, Italian, Portuguese, Dutch and Swedish. */
const WEEKDAYS = [
  'sunday sun domingo dimanche sonntag domenica zondag söndag',
  'monday mon lunes lundi montag lunedì lunedi segunda maandag måndag',
  'tuesday tue tues martes mardi dienstag martedì martedi terça dinsdag tisdag',
  'wednesday wed weds miércoles miercoles mercredi mittwoch mercoledì mercoledi quarta woensdag onsdag',
  'thursday thu thur thurs jueves jeudi donnerstag giovedì giovedi quinta donderdag torsdag',
  'friday fri viernes vendredi freitag venerdì venerdi sexta vrijdag fredag',
  'saturday sat sábado sabado samedi samstag sabato zaterdag lördag',
].map((names) => names.split(' '));
const MONTHS = 'january february march april may june july august september october november december'.split(' ');

const MONTH = `(${MONTHS.map((name) => `${name.slice(0, 3)}(?:${name.slice(3)})?`).join('|')}|sept)\\.?`;
const DATE = '(\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = '(?:,? (20\\d\\d))?';
const WEEKDAY = new RegExp(`^(${WEEKDAYS.flat().join('|')})(?:-feira)?(?![a-zà-ÿ'])\\.?`);
const DAY_NUMBER = /^(?:week ?\d+\W{0,3})?day ?(\d{1,2})\b/;
const MAY_BE_A_DAY = new RegExp(
  `^\\W*(?:${WEEKDAYS.flat().join('|')}|week|day|\\d+[-/.]\\d+[-/.]|(?:\\d+\\D{0,7})?${MONTH})`,
);
const GAP = /^[\s,:|/–—-]*/;

const monthNumber = (name) => MONTHS.findIndex((month) => month.startsWith(name.slice(0, 3))) + 1;
const bothOrders = (a, b, year) => [
  [year, b, a],
  [year, a, b],
];

// Each form gives its readings as [year, month, date]. "3/4" could be a fraction, so it needs a weekday before it.
const DATE_FORMS = [
  { pattern: /^(20\d\d)[-/.](\d\d?)[-/.](\d\d?)\b/, read: (year, month, date) => [[year, month, date]] },
  { pattern: /^(\d\d?)[-/.](\d\d?)[-/.](20\d\d)\b/, read: bothOrders },
  { pattern: /^(\d\d?)\.(\d\d?)\.(\d\d)\b(?!\.\d)/, read: bothOrders },
  {
    pattern: new RegExp(`^${MONTH} ${DATE}\\b${YEAR}`),
    read: (month, date, year) => [[year, monthNumber(month), date]],
  },
  {
    pattern: new RegExp(`^${DATE}\\.?(?: of)? ?${MONTH}(?![a-z])${YEAR}`),
    read: (date, month, year) => [[year, monthNumber(month), date]],
  },
  { pattern: /^(\d\d?)[/.](\d\d?)(?:[/.](\d\d))?\b(?![/.]\d)\.?/, read: bothOrders, afterWeekday: true },
  { pattern: /^(\d\d)(\d\d)(\d\d)\b/, read: (year, month, date) => [[year, month, date]], afterWeekday: true },
  { pattern: /^\d\d?(?:st|nd|rd|th)\b|^\d\d?$/, read: () => [], afterWeekday: true },
];

/** The day label that a line begins with, as `{ length, weekday, dayNumber, dates }`, or null. */
export function readDayLabel(line) {
  const text = line.toLowerCase();
  if (!MAY_BE_A_DAY.test(text)) return null;
  const label = { length: 0, weekday: null, dayNumber: null, dates: [] };
  const take = (pattern) => {
    const start = label.length + GAP.exec(text.slice(label.length))[0].length;
    const match = pattern.exec(text.slice(start));
    if (match) label.length = start + match[0].length;
    return match;
  };
  const takeWeekday = () => {
    const name = take(WEEKDAY)?.[1];
    if (name) label.weekday = WEEKDAYS.findIndex((names) => names.includes(name));
  };

  label.dayNumber = Number(take(DAY_NUMBER)?.[1]) || null;
  takeWeekday();
  for (const { pattern, read, afterWeekday } of DATE_FORMS) {
    const match = (!afterWeekday || label.weekday != null) && take(pattern);
    if (!match) continue;
    label.dates = read(...match.slice(1));
    break;
  }
  if (label.length > 0 && label.weekday == null) takeWeekday();
  return label.length > 0 ? label : null;
}

function realDay(year, month, date) {
  const utc = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, date));
  return utc.getUTCMonth() === month - 1 && utc.getUTCDate() === date ? utc.toISOString().slice(0, 10) : null;
}

/** Of a label's readings, the one nearest to a day, among those on the weekday that it names. */
function writtenDay({ dates, weekday }, near) {
  const thisYear = Number(near.slice(0, 4));
  return dates
    .flatMap(([year, month, date]) =>
      (year ? [Number(year)] : [thisYear - 1, thisYear, thisYear + 1]).map((each) => realDay(each, +month, +date)),
    )
    .filter((day) => day && (weekday == null || weekdayOf(day) === weekday))
    .sort((a, b) => Math.abs(daysApart(near, a)) - Math.abs(daysApart(near, b)))[0];
}

const onOrAfter = (day, weekday) => shiftDay(day, (weekday - weekdayOf(day) + 7) % 7);

/** Weekdays mean this week, unless most of them are already past: a week pasted on Saturday is next week's. */
function firstWeekday(labels, { today, weekStart }) {
  const { from } = weekRange(today, weekStart);
  const days = labels.filter((label) => label?.weekday != null).map((label) => onOrAfter(from, label.weekday));
  const past = days.filter((day) => day < today).length;
  return past * 2 > days.length ? shiftDay(days[0], 7) : days[0];
}

/** A day for each label, in order. A label that says nothing, or null, follows the one before it. */
export function suggestDates(dayLabels, { today, weekStart = 1 }) {
  const labels = dayLabels.map((text) => (text ? readDayLabel(text.trim()) : null));
  const days = [];
  labels.forEach((label, index) => {
    const previous = days.at(-1);
    const written = label && writtenDay(label, previous ?? today);
    const numberedGap = label?.dayNumber - labels[index - 1]?.dayNumber;
    if (written) days.push(written);
    else if (label?.weekday != null)
      days.push(previous ? onOrAfter(previous, label.weekday) : firstWeekday(labels, { today, weekStart }));
    else if (!previous) days.push(today);
    else days.push(shiftDay(previous, labels[index - 1]?.dayNumber && numberedGap > 0 ? numberedGap : 1));
  });
  return days;
}
