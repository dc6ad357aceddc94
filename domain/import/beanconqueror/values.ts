import type { JsonObject } from '../../json';
import type { NumberRange } from '../../limits';
import { readNumber, readNumberInRange, readObject, readText } from '../values';

/** Ends in the year 5138, which excludes timestamps in milliseconds. */
const UNIX_TIME_RANGE_SEC: NumberRange = { min: 1, max: 1e11 };

/** Beanconqueror stores 0 or the empty string for a value that was not entered. */
export function readEnteredValue(value: unknown): unknown {
  return readNumber(value) === 0 || readText(value) === '' ? null : value;
}

export function readTimeSec(record: JsonObject): number | null {
  return readNumberInRange(readObject(record.config).unix_timestamp, UNIX_TIME_RANGE_SEC);
}

export function toTimestamp(timeSec: number): string {
  return new Date(timeSec * 1000).toISOString();
}

/** Returns the option of the first pattern that matches `text`. */
export function findMatchingOption<Option>(
  text: string,
  patterns: readonly [Option, RegExp][],
): Option | null {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}
