import { createHash } from 'node:crypto';
import { addDays, formatISO } from 'date-fns';
import { v5 as createNamedUuid } from 'uuid';

/** Returns the same id for the same `key`, so an interrupted seed resumes without duplicates. */
export function deriveId(key: string): string {
  return createNamedUuid(key, createNamedUuid.URL);
}

/** Returns a repeatable pseudo-random integer from 0 to `count - 1`. */
export function deriveInteger(key: string, count: number): number {
  return createHash('sha256').update(key).digest().readUInt32BE() % count;
}

export function formatDateFromToday(dayCount: number): string {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}
