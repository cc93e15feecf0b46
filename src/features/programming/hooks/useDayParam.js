import { day } from '@core/records/fields';
import { useToday } from '@/shared/hooks/useToday';

/** The day named in a route's address, or today where it names none. */
export function useDayParam(param) {
  const today = useToday();
  return day.safeParse(param).data ?? today;
}
