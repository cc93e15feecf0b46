import { daysApart } from '@core/days';
import { i18n } from './index';

const STYLES = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
};
const NEAR_DAYS = { '-1': 'common.yesterday', 0: 'common.today', 1: 'common.tomorrow' };

// Making a formatter is slow, and a calendar asks for dozens of dates.
const formatters = {};

/** The month is always a word, so 1/2 is never read the wrong way round. */
export function formatDay(day, style = 'medium') {
  formatters[style] ??= new Intl.DateTimeFormat('en-GB', { ...STYLES[style], timeZone: 'UTC' });
  return formatters[style].format(new Date(`${day}T12:00:00Z`));
}

/** "Today", "Yesterday", "Tomorrow" or the date, with its year when that is another. */
export function nameOfDay(day, today) {
  const near = NEAR_DAYS[daysApart(today, day)];
  if (near) return i18n.t(near);
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'withYear');
}
