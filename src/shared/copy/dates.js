import { daysApart, weekdayOf } from '@core/days';
import { i18n } from './index';

// Intl is slow to start and words a date differently on each OS, so dates are put together here.
const STYLES = {
  weekday: ({ weekday }) => weekday,
  weekdayShort: ({ weekday }) => brief(weekday),
  short: ({ date, month }) => `${date} ${brief(month)}`,
  medium: ({ weekday, date, month }) => `${brief(weekday)} ${date} ${brief(month)}`,
  withYear: ({ date, month, year }) => `${date} ${brief(month)} ${year}`,
  long: ({ weekday, date, month, year }) => `${weekday}, ${date} ${month} ${year}`,
  month: ({ month, year }) => `${month} ${year}`,
  monthShort: ({ month }) => brief(month),
};
const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS = 'January February March April May June July August September October November December'.split(' ');
const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

const brief = (name) => name.slice(0, 3);

/** The month is always a word, so 1/2 is never read the wrong way round. */
export function formatDay(day, style = 'medium') {
  const [year, month, date] = day.split('-').map(Number);
  return STYLES[style]({ year, date, month: MONTHS[month - 1], weekday: WEEKDAYS[weekdayOf(day)] });
}

/** "Today", "Yesterday", "Tomorrow" or the date, with its year when that is another. */
export function nameOfDay(day, today) {
  const near = NEAR_DAYS[daysApart(today, day)];
  if (near) return i18n.t(near);
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
}
