import { getCalendars, getLocales, Weekday } from 'expo-localization';

/** The unit and the first day of the week that the phone's region settings suggest. */
export const regionalPreferences = () => ({
  unit: getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg',
  weekStart: getCalendars()[0].firstWeekday === Weekday.SUNDAY ? 0 : 1,
});
