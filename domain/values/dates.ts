import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { daysInWeek } from 'date-fns/constants';

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(calendarDate)` is UTC midnight, the previous day west of UTC. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Formats a calendar date or a timestamp as `28 Dec 2026`. */
export function formatDate(isoDate: string): string {
  return format(parseISO(isoDate), 'd MMM yyyy');
}

/** Formats `Today`, `Yesterday`, `Monday`, `Mon 4 Jan` or, in another year, `28 Dec 2026`. */
export function formatDay(timestamp: string, today: Date): string {
  const date = new Date(timestamp);
  const ageDays = differenceInCalendarDays(today, date);
  if (ageDays === 0) {
    return 'Today';
  }
  if (ageDays === 1) {
    return 'Yesterday';
  }
  if (ageDays > 1 && ageDays < daysInWeek) {
    return format(date, 'EEEE');
  }
  return isSameYear(date, today) ? format(date, 'EEE d MMM') : formatDate(timestamp);
}

/** Formats `7:20` or `7:20 AM`, according to the device's locale. */
export function formatTimeOfDay(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Formats `Today, 7:20`. */
export function formatDayAndTime(timestamp: string, today: Date): string {
  return `${formatDay(timestamp, today)}, ${formatTimeOfDay(timestamp)}`;
}
