import { createHash } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { v5 as deriveUuid } from 'uuid';

/** Returns the same id for the same `key`, so an interrupted seed resumes without duplicates. */
export function deriveId(key: string): string {
  return deriveUuid(key, deriveUuid.URL);
}

/** Returns a repeatable pseudo-random integer from 0 to `count - 1`. */
export function deriveInteger(key: string, count: number): number {
  return createHash('sha256').update(key).digest().readUInt32BE() % count;
}

export function formatDateFromToday(dayCount: number): string {
  return formatISO(addDays(new Date(), dayCount), { representation: 'date' });
}
