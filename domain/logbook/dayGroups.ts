import { isSameDay } from 'date-fns/isSameDay';
import type { BrewRecord } from '../records';
import { formatDay } from '../values/dates';

/**
 * Returns the day's heading when `brew` is the first row of a local calendar day, otherwise null.
 * A list calls it per rendered row, so grouping costs the same for any number of brews.
 */
export function getDayHeading(
  brew: BrewRecord,
  precedingBrew: BrewRecord | undefined,
  today: Date,
): string | null {
  if (precedingBrew !== undefined && isSameDay(precedingBrew.brewedAt, brew.brewedAt)) {
    return null;
  }
  return formatDay(brew.brewedAt, today);
}
