import { format } from 'date-fns/format';
import type { Collection } from '../../services/api/generated';
import type { CoffeeFields } from '../bag/bag';
import { formatDate, parseCalendarDate } from '../values/dates';

/** Formats `Nyeri, Kenya`. Empty when the coffee has neither region nor country. */
export function formatOrigin({ originRegion, originCountry }: CoffeeFields): string {
  return [originRegion, originCountry].filter(Boolean).join(', ');
}

/** Formats `4.6` or `4.0`. */
export function formatAverageRating(averageRating: number): string {
  return averageRating.toFixed(1);
}

/** Formats `Until 28 Feb`. */
export function formatCollectionEnd({ endsOn }: Collection): string {
  return `Until ${format(parseCalendarDate(endsOn), 'd MMM')}`;
}

/** Formats `1 Dec 2026 – 28 Feb 2027`. */
export function formatCollectionDates({ startsOn, endsOn }: Collection): string {
  return `${formatDate(startsOn)} – ${formatDate(endsOn)}`;
}
