import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { daysInWeek } from 'date-fns/constants';
import { formatDate } from './dates';

const HOURS_IN_DAY = 24;

/** Formats `now`, `12 min`, `3 h`, `2 d` or, after a week, the date. A future time gives `now`. */
export function formatRelativeTime(timestamp: string, now: Date): string {
  const date = new Date(timestamp);
  const ageMinutes = differenceInMinutes(now, date);
  const ageHours = differenceInHours(now, date);
  const ageDays = Math.floor(ageHours / HOURS_IN_DAY);
  if (ageMinutes < 1) {
    return 'now';
  }
  if (ageHours < 1) {
    return `${ageMinutes} min`;
  }
  if (ageDays < 1) {
    return `${ageHours} h`;
  }
  if (ageDays < daysInWeek) {
    return `${ageDays} d`;
  }
  return differenceInYears(now, date) < 1 ? format(date, 'd MMM') : formatDate(timestamp);
}
