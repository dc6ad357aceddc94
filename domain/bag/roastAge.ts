import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseCalendarDate } from '../values/dates';
import { formatCount } from '../values/text';

/** Counts calendar days from `roastDate` to `date`. Null when `roastDate` is missing or later. */
export function getRoastAgeDays(roastDate: string | null, date: Date): number | null {
  if (roastDate === null) {
    return null;
  }
  const ageDays = differenceInCalendarDays(date, parseCalendarDate(roastDate));
  return ageDays < 0 ? null : ageDays;
}

/** Formats `12 days off roast`. */
export function formatRoastAge(roastDate: string | null, date: Date): string | null {
  const ageDays = getRoastAgeDays(roastDate, date);
  if (ageDays === null) {
    return null;
  }
  return ageDays === 0 ? 'Roast day' : `${formatCount(ageDays, 'day')} off roast`;
}
